import assert from "node:assert/strict";
import { Readable } from "node:stream";
import { gzipSync } from "node:zlib";
import { beforeEach, test } from "mocha";
import { findPlaces } from "../../server/actions/places/geocode.js";
import { readTable } from "../../server/places/files/table.js";
import { runEntry } from "../support/commands.js";
import { importFile, withFile } from "../support/gazetteer.js";
import { osmExtract } from "../support/osmExtract.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();
const sql = async (text) => (await server.db.sequelize.query(text))[0];
beforeEach(() => sql("DELETE FROM postcodes; DELETE FROM addresses"));

const stored = () =>
    Promise.all(["postcodes", "addresses"].map((table) => sql(`SELECT * FROM ${table} row ORDER BY row`)));

async function found(address) {
    const [best] = await findPlaces(server.context, { address });
    return best && [best.precision, best.lat, best.lng];
}

const CLEAN = "postcode,town,lat,lng\n8001,Zürich,47.3721,8.5422\n3011,Bern,46.948,7.4474\n";
const WITH_SEMICOLONS = CLEAN.replaceAll(",", ";");

const AS_PEOPLE_SAVE_IT = {
    "semicolons and decimal commas": WITH_SEMICOLONS.replaceAll(".", ","),
    "quoted decimal commas": CLEAN.replace(/(\d+)\.(\d+)/g, '"$1,$2"'),
    tabs: CLEAN.replaceAll(",", "\t"),
    "tabs and an empty column": CLEAN.replaceAll(",", "\t\t"),
    "a byte-order mark and Windows line ends": `\uFEFF${CLEAN.replaceAll("\n", "\r\n")}`,
    "other headings": CLEAN.replace(/.*/, "Postal Code, CITY ,Latitude (WGS84),LON"),
    "empty rows": `\n${CLEAN.replaceAll("\n", "\n,,,\n\n")}`,
    "a title above the header": `Our "best" postcodes, 2027;;;\n;;;\n${WITH_SEMICOLONS}`,
    "a repeated header": CLEAN + CLEAN,
};

for (const [how, content] of Object.entries(AS_PEOPLE_SAVE_IT)) {
    test(`a table with ${how} imports like a clean one`, async () => {
        await importFile(server, "saved.csv", content);
        assert.deepEqual(await sql("SELECT postcode, town, lat, lng FROM postcodes ORDER BY key"), [
            { postcode: "3011", town: "Bern", lat: 46.948, lng: 7.4474 },
            { postcode: "8001", town: "Zürich", lat: 47.3721, lng: 8.5422 },
        ]);
    });
}

test("a packed GeoNames postal file imports, quotes and all", async () => {
    const row = ["LU", "L-1111", '"Ville" Haute', "Luxembourg", "LU", "", "", "", "", "49.61", "6.13", ""];
    await importFile(server, "LU.txt.gz", gzipSync(`${row.join("\t")}\n`));
    assert.deepEqual(await found("1111"), ["postcode", 49.61, 6.13]);
});

test("OpenAddresses files give houses, their streets and their postcodes", async () => {
    const houses = [1, 2, 3].map(
        (number) => `13.${number},52.5,${number},Feldweg,,Altdorf,,,1011${number},,a1`,
    );
    await importFile(
        server,
        "city.csv",
        ["LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH", ...houses].join("\n"),
    );
    assert.deepEqual(await found("Feldweg 2, Altdorf"), ["address", 52.5, 13.2]);
    assert.deepEqual(await found("10113"), ["postcode", 52.5, 13.3]);

    const feature = (geometry) =>
        JSON.stringify({ type: "Feature", properties: { number: 7, street: "Elm Rd" }, geometry });
    const lines = [feature({ type: "Point", coordinates: [-104.7, 39.8] }), "", feature(null)];
    const summary = await importFile(server, "county.geojson", lines.join("\n"));
    assert.equal(summary, "Imported 1 address and 0 postcodes. Left out 1 row with no point.");
    assert.deepEqual(await found("7 Elm Road"), ["address", 39.8, -104.7]);
    assert.deepEqual(await found("Elm Road"), ["street", 39.8, -104.7]);
});

test("a column of whole addresses is split into houses and streets", async () => {
    const rows = ['1,"The Mill, 12a High Street, Leeds",53.8,-1.5', '2,"Am Markt 4, Bremen",53,8.8'];
    await importFile(server, "shops.csv", ["Number,Address,Latitude,Longitude", ...rows].join("\n"));
    assert.deepEqual(await found("12A High St"), ["address", 53.8, -1.5]);
    assert.deepEqual(await found("Am Markt 4"), ["address", 53, 8.8]);
});

const house = (number) => ({ "addr:housenumber": number, "addr:street": "Dorfstrasse" });
const EXTRACT = osmExtract({
    nodes: [
        { id: 1, lat: 47.1, lng: 9.5, tags: house("1") },
        { id: 2, lat: 47.2, lng: 9.5 },
        { id: 9_000_000_003, lat: 47.2002, lng: 9.5004 },
    ],
    ways: [
        { id: 1, refs: [2, 9_000_000_003, 2], tags: house("3;5") },
        { id: 2, refs: [404, 405], tags: house("7") },
        { id: 3, refs: [2, 404] },
    ],
    relations: [{ id: 1, outer: 3, tags: house("9") }],
});

test("an OpenStreetMap extract gives the addresses of points, outlines and buildings with courtyards", async () => {
    const summary = await importFile(server, "village.osm.pbf", EXTRACT);
    assert.equal(summary, "Imported 4 addresses and 0 postcodes. Left out 1 row with no point.");
    assert.deepEqual(await found("Dorfstrasse 1"), ["address", 47.1, 9.5]);
    assert.deepEqual(await found("Dorfstrasse 5"), ["address", 47.2001, 9.5002]);
    assert.deepEqual(await found("Dorfstrasse 9"), ["address", 47.2, 9.5]);
});

test("importing again changes nothing, and a corrected file moves the point", async () => {
    const importBoth = () =>
        Promise.all([importFile(server, "a.csv", CLEAN), importFile(server, "a.pbf", EXTRACT)]);
    await importBoth();
    const once = await stored();
    await importBoth();
    assert.deepEqual(await stored(), once);

    await importFile(server, "a.csv", CLEAN.replace("46.948", "46.95"));
    assert.deepEqual(await found("3011"), ["postcode", 46.95, 7.4474]);
});

const MOVED = CLEAN.replace("46.948", "46.95");
const HALF_PACKED = gzipSync(MOVED).subarray(0, 60);
const FAULTS = [
    ["no coordinates", "a.csv", "postcode,town\n8001,Zürich", /header with "latitude" and "longitude"/],
    ["nothing to look up", "a.csv", "name,lat,lng\nShop,1,2", /line 1, has no "postcode"/],
    ["no rows", "a.csv", "postcode,lat,lng\n", /No row has both/],
    ["a word for a number", "a.csv", `${MOVED}4051,Basel,north,7.6`, /line 4, the latitude "north"/],
    ["metres for degrees", "a.csv", "postcode,x,y\n8001,683200,247900", /line 2, the latitude "247900"/],
    ["decimal commas between commas", "a.csv", MOVED.replaceAll(".", ","), /Line 2 has more values/],
    ["an open quote", "a.csv", `${MOVED}"4051,Basel,47.5,7.6`, /Quote Not Closed/],
    ["another encoding", "a.csv", Buffer.from(MOVED, "latin1"), /not UTF-8/],
    ["half of its packing", "a.csv.gz", HALF_PACKED, /unexpected end of file/],
    [
        "features over several lines",
        "a.geojson",
        '{\n"type": "FeatureCollection"}',
        /Line 1 .* one feature on each line/,
    ],
    ["half of an extract", "a.pbf", EXTRACT.subarray(0, 100), /cut short/],
    ["text for an extract", "a.pbf", "\0\0\0\u0002no extract", /not an OpenStreetMap extract/],
];

for (const [fault, name, content, cause] of FAULTS) {
    test(`a file with ${fault} changes nothing, and the message names the cause`, async () => {
        await importFile(server, "good.csv", CLEAN);
        const before = await stored();
        await assert.rejects(importFile(server, name, content), cause);
        assert.deepEqual(await stored(), before);
    });
}

test("a fault in unpacking is never uncaught, however it races with a reader that stops early", () =>
    withFile("a.csv.gz", HALF_PACKED, async (file) => {
        for (let turn = 0; turn < 200; turn++) {
            const records = Readable.from(readTable(file));
            await assert.rejects(records.toArray(), /unexpected end of file/);
        }
    }));

test("the command shows its progress and its result, and fails on a missing file", async () => {
    const run = (file) =>
        runEntry("admin/main.js", { DATABASE_URL: server.databaseUrl }, "import-places", file);
    assert.deepEqual(await withFile("a.csv", CLEAN, run), {
        code: 0,
        output: "Saving 2 rows\nImported 0 addresses and 2 postcodes.",
    });
    const { code, output } = await run("absent.csv");
    assert.equal(code, 1);
    assert.match(output, /^Nothing was imported from absent.csv.*no such file/);
});
