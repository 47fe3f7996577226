import { changeGazetteer, replaceTowns, storePlaces } from "../../db/gazetteer.js";
import { BUNDLED_EDITION, ZIP_CODES_FILE } from "../../places/bundled/packages.js";
import { readBundledTowns, readDistrictPostcodes } from "../../places/bundled/towns.js";
import { readTable } from "../../places/files/table.js";

/** Fills the gazetteer from the data packages, unless this or another process already has. */
export const loadBundledPlaces = ({ db, log }) =>
    changeGazetteer(db, async (writer) => {
        const [loaded] = await writer.sql("SELECT edition FROM gazetteer_edition");
        if (loaded?.edition === BUNDLED_EDITION) return;

        log.info("Loading the world's towns. This happens once.");
        await replaceTowns(writer, readBundledTowns());
        await storePlaces(writer, [readTable(ZIP_CODES_FILE), readDistrictPostcodes()]);
        await writer.sql("DELETE FROM gazetteer_edition");
        await writer.sql("INSERT INTO gazetteer_edition VALUES ($1)", [BUNDLED_EDITION]);
    });
