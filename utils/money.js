import { amount, currencyCode, decimalsOf, parseAmount, toDecimal } from "@goodturn/rules/money";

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

const problem = (message) => ({ type: "invalid", message });

/** A react-hook-form resolver that turns each typed amount into minor units of the typed currency. */
export function resolveValuation({ currency: typedCurrency, ...typedAmounts }) {
    const { data: currency, error } = currencyCode.safeParse(typedCurrency);
    if (error) return { values: {}, errors: { currency: problem(error.issues[0].message) } };

    const values = { currency };
    const errors = {};
    for (const [side, typed] of Object.entries(typedAmounts)) {
        values[side] = parseAmount(typed, currency);
        const message =
            values[side] === null
                ? `Write it like ${toDecimal(125000, currency)}.`
                : amount.safeParse(values[side]).error?.issues[0].message;
        if (message) errors[side] = problem(message);
    }
    return { values, errors };
}
