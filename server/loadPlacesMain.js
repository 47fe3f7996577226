// The process that loadPlacesApart starts.
import { loadBundledPlaces } from "./actions/places/loadBundledPlaces.js";
import { openDatabase } from "./db/database.js";
import { createLog } from "./log.js";

const db = await openDatabase(process.env.DATABASE_URL);
await loadBundledPlaces({ db, log: createLog() });
await db.close();
