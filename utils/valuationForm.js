import { amount, currencyCode } from "@goodturn/rules/money";
import { readAmount } from "@goodturn/rules/typedAmounts";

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
