import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_AMOUNT, parseAmount, toDecimal } from "@goodturn/rules/money";
import * as fc from "fast-check";

test("an amount is read with a comma or a point, in its currency's own decimals", () => {
    const amounts = {
        "12.5 GBP": 1250,
        "12,50 EUR": 1250,
        "19.99 USD": 1999,
        ".5 USD": 50,
        "500 JPY": 500,
        "1,25 KWD": 1250,
    };
    for (const [typed, amount] of Object.entries(amounts))
        assert.equal(parseAmount(...typed.split(" ")), amount);
});

test("what could be misread is refused", () => {
    for (const typed of ["1,250", "1.250,00", "1 250", "-5", "1e3", "£5", ".", ""]) {
        assert.equal(parseAmount(typed, "GBP"), null, typed);
    }
    assert.equal(parseAmount("5.5", "JPY"), null);
});

test("every amount survives being written and read", () => {
    const money = [fc.integer({ min: 0, max: MAX_AMOUNT }), fc.constantFrom("JPY", "GBP", "KWD", "CLF")];
    fc.assert(
        fc.property(
            ...money,
            (amount, currency) => parseAmount(toDecimal(amount, currency), currency) === amount,
        ),
        { seed: 1 },
    );
});
