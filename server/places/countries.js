import iso3166 from "iso-3166-2";
import { nameKey } from "./words.js";

const EVERYDAY_NAMES = {
    AE: ["UAE"],
    CZ: ["Czech Republic"],
    GB: ["UK", "Great Britain", "Britain"],
    NL: ["Holland", "The Netherlands"],
    TR: ["Turkey"],
    US: ["USA", "United States of America"],
};

const NUMBER_FIRST = new Set("AU CA FR GB IE IN LU MC MY NZ PH SG US ZA".split(" "));
const POSTCODE_LAST = new Set("AU CA GB IE IN NZ SG US ZA".split(" "));

const namesIn = (language) => new Intl.DisplayNames([language, "en"], { type: "region" });
const english = namesIn("en");

function oncePerCountry(work) {
    const results = new Map([["", []]]);
    return (country) => results.get(country) ?? results.set(country, work(country)).get(country);
}

export const countryName = (country) => country && english.of(country);

/** The keys of a country's code, and of its names in English and in its own language. */
export const countryKeys = oncePerCountry((country) => {
    const { language } = new Intl.Locale("und", { region: country }).maximize();
    const names = [country, english.of(country), namesIn(language).of(country)];
    return [...names, ...(EVERYDAY_NAMES[country] ?? [])].map(nameKey);
});

/** The `{key, code}` of each of a country's states or provinces, from ISO 3166-2. */
export const subdivisionsOf = oncePerCountry((country) =>
    Object.entries(iso3166.data[country]?.sub ?? {}).map(([code, { name }]) => ({
        key: nameKey(name),
        code: code.slice(3),
    })),
);

/** The street's line and the town's line of an address, each in its country's order. */
export function addressLines({ number, street, postcode, town, country }) {
    const line = (parts, isInOrder) => (isInOrder ? parts : parts.toReversed()).filter(Boolean).join(" ");
    return [
        line([number, street], NUMBER_FIRST.has(country)),
        line([town, postcode], POSTCODE_LAST.has(country)),
    ];
}
