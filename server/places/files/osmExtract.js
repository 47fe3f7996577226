import { createReadStream } from "node:fs";
import { OSMTransform } from "osm-pbf-parser-node";
import { countryCode, tidy } from "./fields.js";

const TAGS = ["housenumber", "street", "place", "postcode", "city", "country"].map((name) => `addr:${name}`);

async function* readBlocks(file) {
    // The parser throws from inside its stream, which a pipe would turn into a crash.
    const parser = new OSMTransform({ withTags: { node: TAGS, way: TAGS, relation: TAGS } });
    try {
        for await (const bytes of createReadStream(file)) {
            parser.write(bytes);
            for (let block = parser.read(); block; block = parser.read()) yield block;
        }
        yield* parser.end();
    } catch (cause) {
        throw new Error("It is cut short, or is not an OpenStreetMap extract in PBF format.", { cause });
    }
}

async function* readElements(file, isWanted) {
    for await (const block of readBlocks(file)) yield* block.filter(isWanted);
}

const hasAddress = ({ tags }) => tags?.["addr:housenumber"] !== undefined;

/** A building with several doors lists their numbers, as in "31;33". */
function recordsOf(tags, point) {
    const [numbers, street, place, postcode, town, country] = TAGS.map((tag) =>
        tidy(tags[tag]?.slice(0, 200)),
    );
    const shared = { ...point, street: street || place, postcode, town, country: countryCode(country) };
    return numbers.split(/ ?[;,] ?/).map((number) => ({ ...shared, number }));
}

/** Says for sure when an id was never added, in 32 MB however many were. */
function createIdFilter() {
    const bits = new Uint8Array(2 ** 25);
    const byteOf = (id) => Math.floor(Math.abs(id) / 8) % bits.length;
    const maskOf = (id) => 1 << (Math.abs(id) % 8);
    return {
        add: (id) => (bits[byteOf(id)] |= maskOf(id)),
        mayHold: (id) => (bits[byteOf(id)] & maskOf(id)) !== 0,
    };
}

/**
 * An OpenStreetMap extract's addresses, in batches. Most belong to outlines, which name their corners only by
 * id. So the file is read three times, and `locateOutlines` joins the two outside this process.
 */
export async function* readOsmExtract(file, { locateOutlines, report }) {
    const cornerIds = createIdFilter();
    const tagsByOuterWay = new Map();

    report("Looking for buildings with courtyards");
    for await (const { members, tags } of readElements(
        file,
        (it) => it.type === "relation" && hasAddress(it),
    )) {
        const outer = members.find(({ type, role }) => type === "way" && role !== "inner");
        if (outer) tagsByOuterWay.set(outer.ref, tags);
    }

    async function* outlines() {
        report("Looking for addresses");
        const isWanted = (it) =>
            (it.type === "way" && tagsByOuterWay.has(it.id)) || (it.type !== "relation" && hasAddress(it));
        for await (const element of readElements(file, isWanted)) {
            const corners = element.refs ?? [element.id];
            corners.forEach(cornerIds.add);
            yield { corners, details: hasAddress(element) ? element.tags : tagsByOuterWay.get(element.id) };
        }
    }

    async function* corners() {
        report("Looking for their points");
        const isWanted = ({ type, id }) => type === "node" && cornerIds.mayHold(id);
        for await (const { id, lat, lon } of readElements(file, isWanted)) yield { id, lat, lng: lon };
    }

    for await (const located of locateOutlines(outlines(), corners())) {
        yield located.flatMap(({ details, lat, lng }) =>
            recordsOf(details, lat === null ? {} : { lat, lng }),
        );
    }
}
