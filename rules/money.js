import currencies from "currency-codes/data.js";
import * as z from "zod";

// An amount is a whole number of its currency's minor units: pence, cents, or whole yen.

// Small enough that 90,000 of them add up exactly in a JavaScript number.
export const MAX_AMOUNT = 99_999_999_999;

const DECIMALS = new Map(currencies.map(({ code, digits }) => [code, digits]));

export const decimalsOf = (currency) => DECIMALS.get(currency);

const CURRENCY_MESSAGE = "Use a currency's code, such as GBP, EUR or USD.";

export const currencyCode = z
    .string(CURRENCY_MESSAGE)
    .trim()
    .toUpperCase()
    .refine((code) => DECIMALS.has(code), CURRENCY_MESSAGE);

export const amount = z
    .int("Give a whole number of the currency's smallest unit.")
    .min(0, "A value can't be negative.")
    .max(MAX_AMOUNT, "That value is too large.");

/** "12.50", made without dividing. */
export function toDecimal(minorUnits, currency) {
    const decimals = decimalsOf(currency);
    const digits = String(minorUnits).padStart(decimals + 1, "0");
    return decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}
