import { columnsAmong, recordOf } from "./fields.js";
import { readLines } from "./text.js";

function featureOn(text, line) {
    const problem = `Line ${line} is not a whole GeoJSON feature. The file needs one feature on each line.`;
    let feature;
    try {
        feature = JSON.parse(text);
    } catch (cause) {
        throw new Error(problem, { cause });
    }
    if (feature?.type !== "Feature") throw new Error(problem);
    return feature;
}

/** The records of a file with one GeoJSON point on each line, as OpenAddresses publishes them. */
export async function* readGeoJsonLines(file) {
    let line = 0;
    let layout = {};
    for await (const text of readLines(file)) {
        line += 1;
        if (text.trim() === "") continue;
        const { properties, geometry } = featureOn(text, line);
        const [longitude, latitude] = (geometry?.type === "Point" && geometry.coordinates) || [];
        const row = { ...properties, latitude, longitude };

        const headings = Object.keys(row);
        if (layout.name !== headings.join())
            layout = { name: headings.join(), columns: columnsAmong(headings) };
        yield recordOf(Object.values(row), layout.columns, line);
    }
}
