import { pipeline } from "node:stream/promises";
import { stringify } from "csv-stringify/sync";
import { from as copyFrom } from "pg-copy-streams";

const ROWS_PER_CHUNK = 2000;

async function* chunksOf(records, rowOf) {
    const batch = [];
    const flush = () => stringify(batch.splice(0), { quoted_string: true });
    for await (const record of records) {
        if (batch.push(rowOf(record)) === ROWS_PER_CHUNK) yield flush();
    }
    yield flush();
}

/** Streams records into `target`, a table and its columns, many times faster than INSERT. */
export const copyRows = (transaction, target, records, rowOf) =>
    pipeline(
        chunksOf(records, rowOf),
        transaction.connection.query(copyFrom(`COPY ${target} FROM STDIN (FORMAT csv)`)),
    );
