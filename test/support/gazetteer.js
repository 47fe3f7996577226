import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { importPlaces } from "../../server/actions/places/importPlaces.js";
import { changeGazetteer, replaceTowns } from "../../server/db/gazetteer.js";
import { nameKey } from "../../server/places/words.js";

// Each has its names, its region's names, country, population and point.
const TOWNS = [
    ["Bristol", "England", "GB", 617_000, 51.4552, -2.5967],
    ["Clifton", "England", "GB", 13_000, 51.4627, -2.6199],
    ["Clifton", "England", "GB", 22_000, 52.9035, -1.1786],
    ["London", "England", "GB", 8_960_000, 51.5085, -0.1257],
    ["Reading", "England", "GB", 244_000, 51.4563, -0.9711],
    ["Bristol", "Connecticut,CT", "US", 60_000, 41.6718, -72.9493],
    ["Saint Paul", "Minnesota,MN", "US", 285_000, 44.9444, -93.0933],
    ["Portland", "Oregon,OR", "US", 652_000, 45.5235, -122.6762],
    ["Portland", "Maine,ME", "US", 67_000, 43.6574, -70.2589],
    ["Munich,München", "Bavaria", "DE", 1_260_000, 48.1374, 11.5755],
    ["Paris", "Île-de-France", "FR", 2_138_000, 48.8534, 2.3488],
    ["Madrid", "Madrid", "ES", 3_255_000, 40.4165, -3.7026],
].map(([names, regions, country, population, lat, lng]) => ({
    name: names.split(",")[0],
    keys: names.split(",").map(nameKey),
    county: "",
    region: regions.split(",")[0],
    regionKeys: regions.split(",").map(nameKey),
    country,
    population,
    lat,
    lng,
}));

export const BRISTOL_CENTRE = { lat: TOWNS[0].lat, lng: TOWNS[0].lng };

/** A dozen towns, in place of the quarter of a million that take seconds to load. */
export const loadSmallGazetteer = ({ db }) => changeGazetteer(db, (writer) => replaceTowns(writer, TOWNS));

/** Calls `work` with the path of a file that has this name and content, and then removes the file. */
export async function withFile(name, content, work) {
    const folder = await mkdtemp(path.join(tmpdir(), "goodturn-places-"));
    try {
        await writeFile(path.join(folder, name), content);
        return await work(path.join(folder, name));
    } finally {
        await rm(folder, { recursive: true });
    }
}

export const importFile = (server, name, content) =>
    withFile(name, content, (file) => importPlaces(server.context, file, () => {}));
