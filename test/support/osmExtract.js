import { deflateSync } from "node:zlib";
import { Blob as OsmBlob, BlobHeader } from "osm-pbf-parser-node/proto/fileformat.js";
import { PrimitiveBlock } from "osm-pbf-parser-node/proto/osmformat.js";
import Pbf from "pbf";

function encode(message, value) {
    const pbf = new Pbf();
    message.write(value, pbf);
    return Buffer.from(pbf.finish());
}

/** The bytes of a PBF file with these elements, whose `tags` are plain objects. */
export function osmExtract({ nodes, ways, relations }) {
    const strings = [""];
    const indexOf = (text) => strings.push(text) - 1;
    const tagged = ({ tags = {}, ...element }) => ({
        ...element,
        keys: Object.keys(tags).map(indexOf),
        vals: Object.values(tags).map(indexOf),
    });
    const steps = (ids) => ids.map((id, index) => id - (ids[index - 1] ?? 0));

    const primitivegroup = [
        {
            nodes: nodes.map(({ lat, lng, ...node }) =>
                tagged({ ...node, lat: Math.round(lat * 1e7), lon: Math.round(lng * 1e7) }),
            ),
        },
        { ways: ways.map((way) => tagged({ ...way, refs: steps(way.refs) })) },
        {
            relations: relations.map(({ outer, ...relation }) =>
                tagged({ ...relation, memids: [outer], types: [1], roles_sid: [indexOf("outer")] }),
            ),
        },
    ];
    const block = encode(PrimitiveBlock, {
        primitivegroup,
        stringtable: { s: strings.map((text) => Buffer.from(text)) },
    });
    const blob = encode(OsmBlob, { zlib_data: deflateSync(block) });
    const header = encode(BlobHeader, { type: "OSMData", datasize: blob.length });
    return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}
