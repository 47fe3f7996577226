import assert from "node:assert/strict";
import { LOOKUPS_A_MINUTE } from "@goodturn/rules/places";
import { MINUTE } from "@goodturn/rules/time";
import * as fc from "fast-check";
import { test } from "mocha";
import { findPlaces } from "../../server/actions/places/geocode.js";
import { assertRefused } from "../support/caller.js";
import { importFile, loadSmallGazetteer } from "../support/gazetteer.js";
import { join, signIn } from "../support/members.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();
await loadSmallGazetteer(server);
await importFile(
    server,
    "places.csv",
    `country,postcode,town,number,street,lat,lng
    GB,BS7,Bristol,,,51.48,-2.58
    ,BS7 8AE,,,,51.47,-2.59
    US,55102,Saint Paul,,,44.93,-93.12
    US,4101,Portland,,,43.66,-70.26
    US,75011,Carrollton,,,32.95,-96.89
    DE,80331,München,22 A,Mühlenstraße,48.131,11.571
    DE,80331,München,22,Mühlenstraße,48.132,11.572
    ,,,100,N Harbor Street,45.53,-122.68
    ,,,100,N Harbor Street,43.65,-70.25
    ,,,1-3,East 5th Avenue,44.95,-93.09
    ,,,13,East 5th Avenue,44.951,-93.091`,
);
const newcomer = await signIn(server);

const lookUp = async (address, country) => (await newcomer.post("/geocode", { address, country })).items;

const BRISTOL = "Bristol, England, United Kingdom";
const SAINT_PAUL = "Saint Paul, Minnesota, United States";
const ZIP = "Saint Paul 55102, Minnesota, United States";

const READINGS = [
    ["a whole address with no commas or capitals", "12 park street bristol", "GB", BRISTOL],
    ["the hinted country first", "Bristol", "us", "Bristol, Connecticut, United States"],
    ["a named country over the hint", "Bristol, UK", "US", BRISTOL],
    ["the largest namesake with no hint", "Portland", undefined, "Portland, Oregon, United States"],
    ["a region's name", "Portland, Maine", "US", "Portland, Maine, United States"],
    ["a region's code", "portland me", "US", "Portland, Maine, United States"],
    ["St for Saint", "7 Broadway St. Paul", "US", SAINT_PAUL],
    ["another name, spelt without its accent", "Marienplatz 8, Muenchen", "DE", "Munich, Bavaria, Germany"],
    [
        "a street that is named after a larger town",
        "London Road Reading",
        "GB",
        "Reading, England, United Kingdom",
    ],
    [
        "a postcode that is also a ZIP code",
        "7 rue de Madrid 75011 PARIS",
        undefined,
        "Paris, Île-de-France, France",
    ],
    ["ZIP+4", "9 Elm St, St Paul, MN 55102-1234", "US", ZIP],
    ["ZIP+4 with no hyphen", "551021234", "US", ZIP],
    ["a house number that is also a ZIP code", "75011 Elm St, Saint Paul", "US", SAINT_PAUL],
    ["a ZIP code that a spreadsheet shortened", "04101", "US", "Portland 4101, Maine, United States"],
    [
        "a whole postcode over its first half",
        "Bristol BS7 8AE",
        "GB",
        "Bristol BS7 8AE, England, United Kingdom",
    ],
    ["an unknown postcode by its first half", "bs79zz", "GB", "Bristol BS7, England, United Kingdom"],
    [
        "a house with a letter",
        "Muehlenstr. 22a Munich",
        "DE",
        "Mühlenstraße 22 A, 80331 München, Bavaria, Germany",
    ],
    ["a house in short forms", "13 E Fifth Ave, St Paul", "US", `13 East 5th Avenue, ${SAINT_PAUL}`],
    ["a range of houses", "1-3 e 5th ave", "US", `1-3 East 5th Avenue, ${SAINT_PAUL}`],
    ["an unknown house by its street", "99 E 5th Ave, St Paul", "US", `East 5th Avenue, ${SAINT_PAUL}`],
    [
        "a house in a misspelt street",
        "100 North Harbour St, Portland ME",
        "US",
        "100 N Harbor Street, Portland, Maine, United States",
    ],
    ["the town when the street is another town's", "100 N Harbor St, St Paul", "US", SAINT_PAUL],
    [
        "the town when only the street's other half is known",
        "100 S Harbor St, Portland ME",
        "US",
        "Portland, Maine, United States",
    ],
];

for (const [what, address, country, label] of READINGS) {
    test(`reads ${what}`, async () => assert.equal((await lookUp(address, country))[0]?.label, label));
}

test("forgives a letter that is added, dropped, changed or swapped", async () => {
    for (const town of ["Brisstol", "Bristl", "Vristol", "Brsitol"]) {
        assert.equal((await lookUp(`4 Mill Lane, ${town}`, "GB"))[0]?.label, BRISTOL, town);
    }
});

test("a neighbourhood is found within the town that is named with it", async () => {
    assert.equal((await lookUp("Clifton", "GB"))[0].lat, 52.9035);
    assert.equal((await lookUp("Clifton, Bristol", "GB"))[0].lat, 51.4627);
});

test("candidates come best first, each with its precision, and the data is credited", async () => {
    const { items, credit } = await newcomer.post("/geocode", { address: "Bristol" });
    assert.deepEqual(items, [
        { lat: 51.4552, lng: -2.5967, label: BRISTOL, precision: "town" },
        { lat: 41.6718, lng: -72.9493, label: "Bristol, Connecticut, United States", precision: "town" },
    ]);
    assert.match(credit, /GeoNames/);

    const finer = await Promise.all(
        ["80331", "Mühlenstraße", "Mühlenstraße 22"].map((text) => lookUp(text, "DE")),
    );
    assert.deepEqual(
        finer.map(([{ precision }]) => precision),
        ["postcode", "street", "address"],
    );
    assert.match((await newcomer.post("/geocode", { address: "Mühlenstraße" })).credit, /OpenStreetMap/);
});

test("no point is made up for an address that names no known place", async () => {
    for (const address of ["zzqx 999", "12 London Road", "rue de Madrid", "75011", "?!", "%_'; --"]) {
        assert.deepEqual(await lookUp(address, "FR"), [], address);
    }
});

test("whatever is typed, every answer is one of the gazetteer's own points", async () => {
    const [rows] = await server.db.sequelize.query(
        ["towns", "postcodes", "addresses"].map((table) => `SELECT lat, lng FROM ${table}`).join(" UNION "),
    );
    const words = READINGS.flatMap(([, address]) => address.split(" "));
    const word = fc.oneof(
        fc.constantFrom(...words),
        fc.constantFrom(...words),
        fc.string({ unit: "grapheme" }),
    );
    await fc.assert(
        fc.asyncProperty(fc.array(word, { maxLength: 30 }), async (typed) => {
            for (const { lat, lng } of await findPlaces(server.context, { address: typed.join(" ") })) {
                assert.ok(rows.some((row) => row.lat === lat && row.lng === lng));
            }
        }),
        { seed: 4, numRuns: 100 },
    );
});

test("lookups are limited for each account", async () => {
    const member = await join(server);
    const now = server.clock.now();
    const { name, max } = LOOKUPS_A_MINUTE;
    await server.db.Allowance.create({
        subject: member.id,
        name,
        uses: Array(max - 1).fill(now),
        expiresAt: now,
    });

    await member.post("/geocode", { address: "Bristol" });
    await assertRefused(member.request("POST", "/geocode", { address: "Bristol" }), 429, "rate_limited");
    assert.equal((await lookUp("Bristol")).length, 2);
    server.clock.advance(MINUTE);
    await member.post("/geocode", { address: "Bristol" });
});
