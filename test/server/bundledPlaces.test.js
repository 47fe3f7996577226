import assert from "node:assert/strict";
import { mock } from "node:test";
import { distanceKm } from "@goodturn/rules/distance";
import { test } from "mocha";
import { loadBundledPlaces } from "../../server/actions/places/loadBundledPlaces.js";
import { join } from "../support/members.js";
import { serverForFile } from "../support/serverForFile.js";
import { TYPED_ADDRESSES } from "../support/typedAddresses.js";

const server = await serverForFile();
const log = { info: mock.fn() };
await Promise.all([1, 2, 3].map(() => loadBundledPlaces({ db: server.db, log })));
const member = await join(server);

test("servers that start together load the bundled data once", async () => {
    assert.equal(log.info.mock.callCount(), 1);
    const [[{ towns }]] = await server.db.sequelize.query("SELECT count(*)::int AS towns FROM towns");
    assert.ok(towns > 200_000 && towns < 300_000, `${towns} towns`);
});

for (const [country, address, lat, lng] of TYPED_ADDRESSES) {
    test(`finds ${address}`, async () => {
        const [best] = (await member.post("/geocode", { address, country })).items;
        assert.ok(best && distanceKm(best, { lat, lng }) < 6, best?.label);
    });
}

test("a street, a state or nonsense by itself matches none of the world's towns", async () => {
    for (const address of [
        "zzqx 999",
        "123 Main Street",
        "Oxford Street",
        "5 ter, rue Verte",
        "Ohio",
        "no such place",
    ]) {
        assert.deepEqual((await member.post("/geocode", { address, country: "US" })).items, [], address);
    }
});

test("a point in a city is labelled with its neighbourhood", async () => {
    assert.equal((await member.update({ lat: 52.498, lng: 13.405 })).areaLabel, "Kreuzberg");
});

test("a rural ZIP code's point is drawn towards the small town typed with it, and a city's is not", async () => {
    const find = async (address) => (await member.post("/geocode", { address, country: "US" })).items[0];
    const [town, zipCode, both] = await Promise.all(["Ocoee, FL", "34761", "Ocoee, FL 34761"].map(find));
    assert.ok(distanceKm(town, zipCode) > 0.5 && distanceKm(both, zipCode) === 0);

    const [village, rural, together] = await Promise.all(
        ["Decorah, IA", "52101", "Decorah, IA 52101"].map(find),
    );
    assert.equal((distanceKm(together, village) / distanceKm(rural, village)).toFixed(2), "0.50");
});
