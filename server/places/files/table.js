import { pipeline } from "node:stream";
import { parse } from "csv-parse";
import { parse as parseAll } from "csv-parse/sync";
import { columnsAmong, recordOf } from "./fields.js";
import { readLines, readText } from "./text.js";

const DELIMITERS = ["\t", ";", ",", "|"];
const LINES_SEARCHED = 30;

// GeoNames' postal files have twelve columns, no header and no quoting.
const GEONAMES_ROW = /^[A-Z]{2}(\t[^\t]*){8}(\t[-+\d.,eE]+){2}(\t|$)/;
const GEONAMES_LAYOUT = {
    columns: { country: 0, postcode: 1, town: 2, region: 3, lat: 9, lng: 10 },
    width: 12,
    format: { delimiter: "\t", quote: false },
};

const NO_HEADER =
    `None of its first ${LINES_SEARCHED} lines is a header with "latitude" and "longitude" columns, ` +
    "divided by commas, semicolons or tabs. Only a GeoNames postal file, as downloaded, needs none.";

const isHeader = (columns) => "lat" in columns && "lng" in columns;

function layoutFromHeader(line, lineNumber) {
    for (const delimiter of DELIMITERS) {
        const format = { delimiter, relax_quotes: true, trim: true };
        const [headings = []] = parseAll(line, { ...format, skip_records_with_error: true });
        const columns = columnsAmong(headings);
        if (!isHeader(columns)) continue;
        if (!["postcode", "street", "address"].some((field) => field in columns)) {
            throw new Error(
                `Its header, on line ${lineNumber}, has no "postcode", "street" or "address" column.`,
            );
        }
        return {
            columns,
            headings,
            width: headings.length,
            format: { ...format, from_line: lineNumber + 1 },
        };
    }
    return null;
}

async function findLayout(file) {
    let lineNumber = 0;
    for await (const line of readLines(file)) {
        if ((lineNumber += 1) > LINES_SEARCHED) break;
        const layout = GEONAMES_ROW.test(line) ? GEONAMES_LAYOUT : layoutFromHeader(line, lineNumber);
        if (layout) return layout;
    }
    throw new Error(NO_HEADER);
}

/** The records of a GeoNames postal file, or of any table whose header names its columns. */
export async function* readTable(file) {
    const { columns, headings, width, format } = await findLayout(file);
    const parser = parse({
        ...format,
        record_delimiter: ["\r\n", "\n", "\r"],
        relax_column_count: true,
        skip_records_with_empty_values: true,
        on_record: (cells, { lines }) => ({ cells, line: lines }),
    });

    // A failure destroys the parser, so it surfaces in the loop.
    for await (const { cells, line } of pipeline(readText(file), parser, () => {})) {
        // Files that were joined together repeat their header.
        if (headings && cells[columns.lat] === headings[columns.lat]) continue;
        if (cells.slice(width).some(Boolean)) {
            throw new Error(
                `Line ${line} has more values than the header. Put a value that holds the separator in quotes.`,
            );
        }
        yield recordOf(cells, columns, line);
    }
}
