import { wordsOf } from "../words.js";

/** The headings that each field goes by, the most telling first. */
const HEADINGS = {
    lat: "latitude lat breitengrad latitud y",
    lng: "longitude lng lon long langengrad longitud x",
    postcode: "postcode postalcode zipcode zip zip5 pcds pcd plz postleitzahl codepostal codigopostal",
    number: "housenumber houseno streetnumber hausnummer numero number",
    street: "street streetname road strasse rue",
    address: "address streetaddress fulladdress addressline1 address1 adresse",
    town: "town city placename locality suburb place ort stadt ville commune",
    region: "region state province",
    country: "countrycode country",
};

const MAX_TEXT_LENGTH = 200;

/** Where each field stands among these headings, whatever their case, spacing or note in brackets. */
export function columnsAmong(headings) {
    const keys = headings.map((heading) => wordsOf(heading.replace(/[([].*/, "")).join(""));
    const columnOf = (names) =>
        names
            .split(" ")
            .map((name) => keys.indexOf(name))
            .find((at) => at >= 0);
    const columns = Object.entries(HEADINGS).map(([field, names]) => [field, columnOf(names)]);
    return Object.fromEntries(columns.filter(([, at]) => at !== undefined));
}

function coordinate(text, name, bound) {
    const plain = text.replace(",", ".").replace("−", "-");
    if (/^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i.test(plain) && Math.abs(plain) <= bound) return Number(plain);
    throw new Error(
        `the ${name} "${text.slice(0, 40)}" is not a number of degrees from -${bound} to ${bound}.`,
    );
}

const HOUSE_NUMBER = String.raw`\d+[a-z]?(?:[-/]\d+[a-z]?)?`;
const NUMBER_FIRST = new RegExp(String.raw`^(?<number>${HOUSE_NUMBER}),? (?<street>[^,]+)`, "i");
const NUMBER_LAST = new RegExp(
    String.raw`^(?<street>[^,]+?),? (?<number>${HOUSE_NUMBER}(?: [a-z])?)(?:,|$)`,
    "i",
);

/** The street and number of a whole address, such as "The Mill, 12 High Street, Leeds". */
function splitAddress(address) {
    const parts = address.split(/, ?/);
    const tails = parts
        .map((_, from) => parts.slice(from).join(", "))
        .slice(0, Math.max(1, parts.length - 1));
    const match = tails.map((tail) => NUMBER_FIRST.exec(tail) ?? NUMBER_LAST.exec(tail)).find(Boolean);
    return match?.groups ?? { street: parts[0] };
}

export function tidy(value) {
    const text = String(value ?? "")
        .replace(/[\s\p{Cc}]+/gu, " ")
        .trim();
    if (text.length > MAX_TEXT_LENGTH) throw new Error(`a value is over ${MAX_TEXT_LENGTH} characters long.`);
    return text;
}

export const countryCode = (text) => (/^[a-z]{2}$/i.test(text) ? text.toUpperCase().replace("UK", "GB") : "");

/** One row as a record for the gazetteer. Its point is left out where the row gives none. */
export function recordOf(cells, columns, line) {
    // A column of numbers with a gap in it is often saved as "10969.0".
    const field = (name) =>
        name in columns ? tidy(cells[columns[name]]).replace(/^(\d+)[.,]00?$/, "$1") : "";
    try {
        const [lat, lng, number] = [field("lat"), field("lng"), field("number")];
        const street = field("street") || field("address");
        return {
            ...((lat || lng) && {
                lat: coordinate(lat, "latitude", 90),
                lng: coordinate(lng, "longitude", 180),
            }),
            ...(street &&
                ("number" in columns && "street" in columns ? { number, street } : splitAddress(street))),
            postcode: field("postcode").toUpperCase(),
            town: field("town"),
            region: field("region"),
            country: countryCode(field("country")),
        };
    } catch (error) {
        throw new Error(`On line ${line}, ${error.message}`);
    }
}
