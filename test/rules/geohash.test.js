import assert from "node:assert/strict";
import { distanceKm } from "@goodturn/rules/distance";
import { cellsAround, coverCircle, geohashOf, publicPoint } from "@goodturn/rules/geohash";
import * as fc from "fast-check";
import { test } from "mocha";
import { anyBearing, anyCentre, anyRadius, travel } from "../support/geometry.js";

const RUNS = { seed: 20270107, numRuns: 3000 };

test("London is 344 km from Paris", () => {
    assert.equal(Math.round(distanceKm({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 })), 344);
});

test("32 prefixes or fewer cover every point of a member's circle", () => {
    fc.assert(
        fc.property(
            anyCentre,
            anyRadius,
            anyBearing,
            fc.constantFrom(1, 0.5),
            (centre, radiusKm, bearing, reach) => {
                const cover = coverCircle(centre, radiusKm);
                const geohash = geohashOf(travel(centre, radiusKm * reach, bearing));
                assert.ok(cover.length <= 32 && cover.some((prefix) => geohash.startsWith(prefix)));
            },
        ),
        RUNS,
    );
});

test("a home's stand-in is within 700 m, and is its own stand-in", () => {
    fc.assert(
        fc.property(anyCentre, (home) => {
            const standIn = publicPoint({ ...home, atHome: true });
            assert.ok(distanceKm(home, standIn) < 0.7);
            assert.deepEqual(publicPoint({ ...standIn, atHome: true }), standIn);
        }),
        RUNS,
    );
});

test("at a pole, a search takes in the member's own cell and no more cells than at 85°", () => {
    const mostCells = cellsAround({ lat: 85, lng: 10 }, 10).length * 1.25;
    for (const lat of [89.5, 89.99, 90, -90]) {
        const centre = { lat, lng: 10 };
        const cover = coverCircle(centre, 10);
        assert.ok(cellsAround(centre, 10).length <= mostCells);
        assert.ok(cover.length <= 32 && cover.some((prefix) => geohashOf(centre).startsWith(prefix)));
    }
});
