import * as fc from "fast-check";

// Each arbitrary here spoils one part of a valid example, so that the result is malformed by construction.

const kindOf = (value) => (Array.isArray(value) ? "array" : typeof value);

const OPERATORS = [
    { $ne: null },
    { $gt: "" },
    { toString: 1 },
    JSON.parse('{"__proto__":{"role":"moderator"}}'),
];

const ofAnotherType = (value) =>
    fc
        .oneof(fc.jsonValue({ maxDepth: 2 }), fc.constantFrom([value], { value }, 1e308, ...OPERATORS))
        .filter((other) => other !== null && kindOf(other) !== kindOf(value));

const withInserted = (text, ...characters) =>
    fc
        .tuple(fc.nat(text.length), fc.constantFrom(...characters))
        .map(([at, character]) => text.slice(0, at) + character + text.slice(at));

const overlong = (text) => fc.integer({ min: 2001, max: 8000 }).map((length) => text.padEnd(length, "x"));

const inOnePart = (record, spoil) =>
    fc
        .constantFrom(...Object.keys(record))
        .chain((key) =>
            spoil(record[key]).map((part) => Object.assign(structuredClone(record), { [key]: part })),
        );

const hasParts = (value) => typeof value === "object" && Object.keys(value ?? {}).length > 0;

const spoiltValue = (value) =>
    fc.oneof(
        ofAnotherType(value),
        ...(typeof value === "string" ? [withInserted(value, "\0", "\ud800"), overlong(value)] : []),
        ...(hasParts(value) ? [inOnePart(value, spoiltValue)] : []),
    );

const MARK = "<here>";

/** JSON text with something in one field's place that `JSON.stringify` could not, or should not, write. */
const spliced = (record, texts) =>
    fc
        .tuple(
            inOnePart(record, () => fc.constant(MARK)),
            texts,
        )
        .map(([marked, text]) => JSON.stringify(marked).replace(`"${MARK}"`, text));

const deepNesting = fc
    .tuple(fc.constantFrom(["[", "]"], ['{"a":', "}"]), fc.integer({ min: 50, max: 10_000 }))
    .map(([[open, close], depth]) => `${open.repeat(depth)}0${close.repeat(depth)}`);

const oversized = fc.integer({ min: 66_000, max: 200_000 }).map((length) => `"${"x".repeat(length)}"`);

/** The text of a request's body or of a frame. */
export function mangledJson(record) {
    const text = JSON.stringify(record);
    return fc.oneof(
        { weight: 10, arbitrary: inOnePart(record, spoiltValue).map((spoilt) => JSON.stringify(spoilt)) },
        ofAnotherType(record).map((other) => JSON.stringify(other)),
        fc.integer({ min: 1, max: text.length - 1 }).map((length) => text.slice(0, length)),
        spliced(record, deepNesting),
        spliced(record, oversized),
    );
}

const BAD_IDS = [
    "0",
    "-1",
    "null",
    "undefined",
    "%00",
    "%E0%A4%A",
    "%27%20OR%201=1--",
    "..%2F..",
    "__proto__",
];
const BAD_CURSORS = [
    "0",
    "1_1",
    "after_-1",
    "before_99999999999",
    `${"9".repeat(20)}_${"f".repeat(36)}`,
    "'",
];
const BAD_LIMITS = ["", "0", "-1", "101", "1.5", "1e99", "NaN", "ten"];
const BAD_HEADERS = [
    { "Content-Encoding": "gzip" },
    { "Content-Encoding": "rot13" },
    { "Content-Type": "application/json; charset=klingon" },
];

const spoiltParameter = (value) => fc.oneof(fc.constantFrom(...BAD_IDS, `${value}%00`), overlong(`${value}`));

function spoiltQueries(query) {
    const pairs = Object.entries(query);
    const withValue = (name, values) =>
        fc.constantFrom(...values).map((value) => ({ ...query, [name]: value }));
    return [
        inOnePart(query, (value) => fc.oneof(withInserted(`${value}`, "\0"), overlong(`${value}`))),
        // A name that is given twice arrives as an array.
        fc.constantFrom(...pairs).map((pair) => [...pairs, pair]),
        ...("limit" in query ? [withValue("cursor", BAD_CURSORS), withValue("limit", BAD_LIMITS)] : []),
    ];
}

const spoiltBodies = (body) => [
    { weight: 12, arbitrary: fc.record({ rawBody: mangledJson(body) }) },
    fc.constantFrom(...BAD_HEADERS.map((headers) => ({ headers })), {
        headers: { "Content-Type": "text/plain" },
        rawBody: "not JSON",
    }),
];

/** Changes to spread over a route's example, or null if it takes no input. */
export function mangledRequest({ params, query, body }) {
    const ways = [
        ...(params ? [fc.record({ params: inOnePart(params, spoiltParameter) })] : []),
        ...(query ? spoiltQueries(query).map((spoilt) => fc.record({ query: spoilt })) : []),
        ...(hasParts(body) ? spoiltBodies(body) : []),
    ];
    return ways.length > 0 ? fc.oneof(...ways) : null;
}
