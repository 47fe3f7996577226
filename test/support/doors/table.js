import { readdir } from "node:fs/promises";

const folder = new URL("rows/", import.meta.url);
const subjects = await Promise.all(
    (await readdir(folder)).sort().map((file) => import(new URL(file, folder))),
);

/**
 * At least one row for every route and frame, from each file in rows/. A row has:
 * - `route`, as "METHOD /path/:id", or `frame`, a frame's type;
 * - `by`, the member of the scene who may make the call, which is the responder unless it says otherwise;
 * - `example(scene)`, a call that succeeds: `{params, query, body}` (a body may be FormData) or a frame's fields.
 *   It may be async, to add what it needs to the scene. Give optional fields too, so that they get mangled;
 * - `outcomes`, what everyone else gets (see outcomes.js).
 */
export const DOORS = subjects
    .flatMap((subject) => subject.default)
    .map((row) => ({
        name: row.route ?? `frame ${row.frame}`,
        by: "responder",
        example: () => ({}),
        ...row,
    }));
