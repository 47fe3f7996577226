import assert from "node:assert/strict";
import { decimalsOf, MAX_AMOUNT, toDecimal } from "@goodturn/rules/money";
import { readAmount, writeAmount } from "@goodturn/rules/typedAmounts";
import * as fc from "fast-check";
import { test } from "mocha";

const LOCALES = ["en-GB", "en-IN", "de-DE", "de-CH", "fr-FR", "da-DK", "pt-BR", "ja-JP", "ar-KW", "fa-IR"];

const anyLocale = fc.constantFrom(...LOCALES);
const anyMoney = [
    fc.integer({ min: 0, max: MAX_AMOUNT }),
    fc.constantFrom("JPY", "GBP", "DKK", "KWD", "CLF"),
];

function printed(amount, currency, locale, style) {
    const digits = decimalsOf(currency);
    const options = { style, currency, minimumFractionDigits: 0, maximumFractionDigits: digits };
    return Number(toDecimal(amount, currency)).toLocaleString(locale, options);
}

test("an amount is read as people type it", () => {
    for (const [locale, currency, typed, minorUnits] of [
        ["en-GB", "GBP", "£1,200", 120000],
        ["en-GB", "GBP", " 1 200.5 gbp", 120050],
        ["en-GB", "EUR", "19,99", 1999],
        ["en-GB", "EUR", "1.250,00€", 125000],
        ["en-GB", "USD", "$.5", 50],
        ["en-GB", "JPY", "¥1,200", 1200],
        ["en-GB", "KWD", "1.250", 1250],
        ["en-IN", "INR", "₹1,20,000", 12000000],
        ["de-DE", "EUR", "1.200,- €", 120000],
        ["de-CH", "CHF", "CHF 1’200.50", 120050],
    ]) {
        assert.deepEqual(readAmount(typed, currency, locale), { minorUnits }, typed);
    }
});

test("what could be misread is refused, with its cause", () => {
    for (const [locale, currency, typings, cause] of [
        ["en-GB", "GBP", ["1.200", "£1.200"], /"\." could mark thousands or decimals\. If you mean 1200/],
        ["de-DE", "EUR", ["1,200"], /"," could mark thousands or decimals/],
        ["en-GB", "GBP", ["$5", "50p", "1.2k", "-5", "5-", "(5)"], /isn't a sign of GBP/],
        ["en-GB", "GBP", ["0.125", "1200,500", "1,2000"], /GBP has 2 decimal places/],
        ["en-GB", "JPY", ["5.5"], /JPY has no decimal places/],
        ["da-DK", "DKK", ["kr.50"], /Is that 50 or 0\.50/],
        ["en-GB", "GBP", ["", "£", "1e3", "50-60", "12 50", "1,20,0", "1.2.3"], /one amount, like 1250\.00/],
    ]) {
        for (const typed of typings)
            assert.match(readAmount(typed, currency, locale).problem ?? typed, cause);
    }
});

test("every amount is read back from its field, and as its locale prints it", () => {
    const survives = (amount, currency, locale) =>
        [writeAmount(amount, currency, locale), printed(amount, currency, locale, "currency")].every(
            (text) => readAmount(text, currency, locale).minorUnits === amount,
        );
    fc.assert(fc.property(...anyMoney, anyLocale, survives), { seed: 1 });
});

test("pounds written another locale's way are read rightly or refused", () => {
    const isNeverWrong = (amount, writer, reader) =>
        [amount, undefined].includes(readAmount(printed(amount, "GBP", writer), "GBP", reader).minorUnits);
    const roundSums = fc.nat(999_999).map((pounds) => pounds * 100);
    fc.assert(fc.property(fc.oneof(anyMoney[0], roundSums), anyLocale, anyLocale, isNeverWrong), { seed: 1 });
});
