import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { BUNDLED_EDITION } from "./places/bundled/packages.js";

// Reading the data makes mostly garbage, which V8 would let pile up on a machine with memory to spare.
const LOADER = ["--max-old-space-size=192", join(import.meta.dirname, "loadPlacesMain.js")];

/** Loads the bundled places in a process of their own, so that the server keeps none of the memory it takes. */
export async function loadPlacesApart({ db, settings: { DATABASE_URL } }) {
    const [[loaded]] = await db.sequelize.query("SELECT edition FROM gazetteer_edition");
    if (loaded?.edition === BUNDLED_EDITION) return;

    const env = { ...process.env, DATABASE_URL };
    const [code] = await once(spawn(process.execPath, LOADER, { env, stdio: "inherit" }), "exit");
    if (code !== 0) throw new Error("The world's towns could not be loaded.");
}
