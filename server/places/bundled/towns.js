import { open } from "node:fs/promises";
import { nameKey, wordsOf } from "../words.js";
import { readList, TOWNS_FILE, ZIP_CODES_FILE } from "./packages.js";
import { readRegions } from "./regions.js";

// GeoNames' codes for historical, abandoned and destroyed places.
const GONE = new Set(["PPLH", "PPLQ", "PPLW"]);

// What people leave off "Newcastle upon Tyne", "Frankfurt am Main" or "Halle (Saale)".
const QUALIFIER = /[ -](upon|on|under|am|an|im|in|bei|ob|sur|sous|en|lès|nad|aan)[ -].*| ?[(/,].*/;

// Among a town's other names are airport codes, of which only initials such as "NYC" are ever typed.
function isAirportCode(alias, name) {
    if (!/^[A-Z]{2,4}$/.test(alias)) return false;
    const initials = wordsOf(name).map(([letter]) => letter);
    return initials.join("") !== alias.toLowerCase();
}

function keysOf(name, aliases = []) {
    const names = [
        name,
        name.replace(QUALIFIER, ""),
        ...aliases.filter((alias) => !isAirportCode(alias, name)),
    ];
    return [...new Set(names.map(nameKey))].filter(Boolean);
}

async function* rowsOf(file) {
    for await (const line of (await open(file)).readLines()) yield line.split("\t");
}

async function* townsWithPopulation() {
    for await (const row of rowsOf(TOWNS_FILE)) {
        const [, name, ascii, aliases, lat, lng, , kind, country, , region, county, , , population] = row;
        if (!name || GONE.has(kind)) continue;
        yield {
            name,
            aliases: [ascii, ...aliases.split(",")],
            lat,
            lng,
            population,
            codes: [country, region, county],
        };
    }
}

async function* newerTowns() {
    for (const { name, lat, lng, country, admin1, admin2 } of await readList("cities")) {
        yield { name, lat, lng, codes: [country, admin1, admin2] };
    }
}

async function* postalTowns() {
    for await (const [country, , name, , state, , county, , , lat, lng] of rowsOf(ZIP_CODES_FILE)) {
        // A ZIP code with no state is a military post office abroad.
        if (state) yield { name, lat, lng, codes: [country, state, county] };
    }
}

const bySpot = ({ name, lat, lng }) => `${nameKey(name)} ${Math.round(lat * 4)} ${Math.round(lng * 4)}`;

// A ZIP code's point may lie far from the centre of the town whose name it bears.
const byState = ({ name, codes: [, state] }) => `${nameKey(name)} ${state}`;

/** Every town and neighbourhood of the data packages, once. */
export async function* readBundledTowns() {
    const surroundingsOf = await readRegions();
    const seen = new Set();

    function admit(entry) {
        const { name, aliases, lat, lng, population = 0, codes } = entry;
        seen.add(bySpot(entry));
        if (codes[0] === "US") seen.add(byState(entry));
        return { name, keys: keysOf(name, aliases), lat, lng, population, ...surroundingsOf(...codes) };
    }

    for await (const entry of townsWithPopulation()) yield admit(entry);
    for await (const entry of newerTowns()) if (!seen.has(bySpot(entry))) yield admit(entry);
    for await (const entry of postalTowns()) if (!seen.has(byState(entry))) yield admit(entry);
}

/** The numbered districts of France's three largest cities are also their postcodes: Lyon 03 is 69003. */
export async function* readDistrictPostcodes() {
    for await (const { name, lat, lng, codes } of newerTowns()) {
        const [, town, district] = /^(Paris|Lyon|Marseille) (\d\d)\b/.exec(name) ?? [];
        const [country, , department] = codes;
        if (town)
            yield {
                lat: Number(lat),
                lng: Number(lng),
                postcode: `${department}0${district}`,
                town,
                country,
            };
    }
}
