import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import * as fc from "fast-check";
import { test } from "mocha";
import { classify } from "../../server/trades/classify.js";
import { fitOf, readSwap } from "../../server/trades/fit.js";
import { TRADES } from "../../server/trades/vocabulary.js";
import { scorePhrasings } from "../support/phrasings.js";

const BATCHES = new URL("../phrasings/", import.meta.url);

const tradesIn = (text, side) => classify(text, side).trades.map(({ id }) => id);
const fits = (offerText, wantText) => fitOf(readSwap({ offerText }), readSwap({ wantText })) > 0;

test("the vocabulary has over 100 labelled trades, and covers only trades that it has", () => {
    assert.ok(TRADES.size > 100);
    for (const [id, { label, covers }] of TRADES) {
        assert.ok(label, id);
        assert.deepEqual(
            covers.filter((other) => !TRADES.has(other)),
            [],
            id,
        );
    }
});

const READINGS = [
    ["want", "a website for my café", ["web-design"]],
    ["want", "headshots for my plumbing firm", ["photography"]],
    ["want", "book a table", []],
    ["want", "books", ["bookkeeping"]],
    ["want", "I run a bakery and need a logo", ["graphic-design"]],
    ["want", "photograph my cakes", ["photography"]],
    ["want", "wedding cake photography", ["photography"]],
    ["want", "a cleaner for my shop windows", ["window-cleaning"]],
    ["want", "a website for my café and someone to do my books", ["web-design", "bookkeeping"]],
    ["want", "a logo, not a website", ["graphic-design"]],
    ["want", "something is scratching in the walls", ["pest-control"]],
    ["want", "A PLUMER", ["plumbing"]],
    ["want", "bike hire", []],
    ["offer", "Carpet and window cleaning", ["carpet-cleaning", "window-cleaning"]],
    ["offer", "Painting and furniture assembly", ["decorating", "flat-pack"]],
    ["offer", "Websites for plumbers, electricians and dog groomers", ["web-design"]],
    ["offer", "Tiling, no plumbing", ["tiling"]],
];

for (const [side, text, expected] of READINGS) {
    test(`the ${side} “${text}” reads as ${expected.join(" and ") || "no trade"}`, () => {
        assert.deepEqual(tradesIn(text, side), expected);
    });
}

const FITS = [
    ["French lessons", "Learn French", true],
    ["French lessons", "Spanish lessons", false],
    ["Music lessons", "Piano lessons", true],
    ["Wedding photography", "Photography lessons", false],
    ["Chartered accountant", "Payroll", true],
    ["Payroll", "Chartered accountant", false],
    ["Kiln repairs", "My kiln is broken", true],
    ["Kiln hire", "My kiln is broken", false],
    ["Reliable weekly service for local shops", "Reliable weekly service for my shop", false],
];

for (const [offer, want, expected] of FITS) {
    test(`“${offer}” ${expected ? "fits" : "does not fit"} “${want}”`, () => {
        assert.equal(fits(offer, want), expected);
    });
}

test("any text can be read", () => {
    const piece = fc.oneof(
        fc.string({ unit: "grapheme", maxLength: 4 }),
        fc.constantFrom(
            ..."for at my a the and , . not to fix tap shop lessons constructor french".split(" "),
        ),
    );
    fc.assert(
        fc.property(fc.array(piece, { maxLength: 12 }), (pieces) => {
            const { offerKeys, wantKeys } = readSwap({
                offerText: pieces.join(" "),
                wantText: pieces.join(" "),
            });
            for (const key of [...offerKeys, ...wantKeys]) assert.equal(key.split(":").length, 3);
        }),
        { seed: 7, numRuns: 3000 },
    );
});

for (const batch of readdirSync(new URL("tuned/", BATCHES))) {
    test(`the phrasings of ${batch} get the right offer first, and few wrong ones`, () => {
        const { rightFirst, wronglySuggested } = scorePhrasings(new URL(`tuned/${batch}`, BATCHES));
        assert.ok(rightFirst.count >= 0.9 * rightFirst.of, JSON.stringify(rightFirst));
        assert.ok(wronglySuggested.count <= 0.05 * wronglySuggested.of, JSON.stringify(wronglySuggested));
    });
}
