import { amount, currencyCode, decimalsOf, toDecimal } from "@goodturn/rules/money";
import { readAmount } from "@goodturn/rules/typedAmounts";

/** "£120.50", to the last minor unit, though the phone's locale may be used to fewer. */
export function formatMoney(minorUnits, currency) {
    const digits = decimalsOf(currency);
    const style = {
        style: "currency",
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
    };
    return Number(toDecimal(minorUnits, currency)).toLocaleString(undefined, style);
}

const invalid = (message) => ({ type: "invalid", message });

/** A react-hook-form resolver that turns each typed amount into minor units of the typed currency. */
export function resolveValuation({ currency: typedCurrency, ...typedAmounts }) {
    const { data: currency, error } = currencyCode.safeParse(typedCurrency);
    if (error) return { values: {}, errors: { currency: invalid(error.issues[0].message) } };

    const values = { currency };
    const errors = {};
    for (const [side, typed] of Object.entries(typedAmounts)) {
        const { minorUnits, problem } = readAmount(typed, currency);
        const message = problem ?? amount.safeParse(minorUnits).error?.issues[0].message;
        if (message) errors[side] = invalid(message);
        else values[side] = minorUnits;
    }
    return { values, errors };
}
