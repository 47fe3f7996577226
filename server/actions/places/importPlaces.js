import { access } from "node:fs/promises";
import { changeGazetteer, storePlaces } from "../../db/gazetteer.js";
import { locateOutlines } from "../../db/outlines.js";
import { readGeoJsonLines } from "../../places/files/geoJsonLines.js";
import { readOsmExtract } from "../../places/files/osmExtract.js";
import { readTable } from "../../places/files/table.js";

const ROWS_PER_REPORT = 100_000;

const counted = (count, one, many) => `${count.toLocaleString("en")} ${count === 1 ? one : many}`;

function readBatches(file, writer, report) {
    if (/\.pbf$/i.test(file)) {
        return readOsmExtract(file, {
            report,
            locateOutlines: (...parts) => locateOutlines(writer, ...parts),
        });
    }
    return [/\.(geo|nd)?jsonl?(\.gz)?$/i.test(file) ? readGeoJsonLines(file) : readTable(file)];
}

function kindOf({ lat, lng, number, street, postcode }) {
    // Files mark an unknown point as 0, 0, which lies in the ocean.
    if (!lat && !lng) return "pointless";
    if (street) return "addresses";
    return postcode && !number ? "postcodes" : "nameless";
}

function summaryOf({ addresses, postcodes, pointless, nameless }) {
    const sentences = [
        `Imported ${counted(addresses, "address", "addresses")} and ${counted(postcodes, "postcode", "postcodes")}.`,
        pointless > 0 && `Left out ${counted(pointless, "row", "rows")} with no point.`,
        nameless > 0 && `Left out ${counted(nameless, "row", "rows")} with no street or postcode of its own.`,
    ];
    return sentences.filter(Boolean).join(" ");
}

/** Adds a file of postcodes or addresses to the gazetteer: all of it or, after any fault, none. */
export async function importPlaces({ db }, file, report) {
    const tally = { rows: 0, addresses: 0, postcodes: 0, pointless: 0, nameless: 0 };

    async function* usable(records) {
        for await (const record of records) {
            const kind = kindOf(record);
            tally[kind] += 1;
            if ((tally.rows += 1) % ROWS_PER_REPORT === 0)
                report(`Read ${counted(tally.rows, "row", "rows")}`);
            if (kind === "addresses" || kind === "postcodes") yield record;
        }
    }

    async function* usableBatches(writer) {
        for await (const records of readBatches(file, writer, report)) yield usable(records);
        if (tally.addresses + tally.postcodes === 0) {
            throw new Error("No row has both a point and a postcode or street.");
        }
        report(`Saving ${counted(tally.addresses + tally.postcodes, "row", "rows")}`);
    }

    try {
        await access(file);
        await changeGazetteer(db, (writer) => storePlaces(writer, usableBatches(writer)));
    } catch (cause) {
        throw new Error(`Nothing was imported from ${file}. ${cause.message}`, { cause });
    }
    return summaryOf(tally);
}
