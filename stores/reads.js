import { createEmitter } from "../utils/emitter";
import { headOf } from "../utils/pages";
import { isUnder } from "../utils/paths";

const post = (record) => (record && !record.isDeleted ? [[`/posts/${record.id}`, record]] : []);
const response = (record) => (record ? [[`/responses/${record.id}`, record], ...post(record.post)] : []);
const conversation = (record) => [[`/conversations/${record.id}`, record], ...response(record.response)];
const match = ({ posts }) => posts.flatMap(post);

/** For each kind of list, the `[path, record]` pairs in one of its rows. These open with no wait. */
const RECORDS_IN_ROWS = [
    [/\/posts(\?|$)/, post],
    [/\/responses(\?|$)/, response],
    [/^\/conversations(\?|$)/, conversation],
    [/^\/members\/me\/matches/, (row) => [...post(row.post), ...row.matches.flatMap(match)]],
    [/\/matches(\?|$)/, match],
    [/^\/businesses/, (card) => [[`/members/${card.id}`, card]]],
    [/\/rings(\?|$)/, (ring) => [[`/rings/${ring.id}`, ring]]],
];

const recordsInRow = (listPath, row) => RECORDS_IN_ROWS.find(([kind]) => kind.test(listPath))?.[1](row) ?? [];

const isSearch = (path) => /[?&]q=/.test(path);

const isList = (data) => Boolean(data?.path && data.items);

/** What the phone already knows of the server's data, and word of when that has changed. */
export function createReads(copies) {
    const events = createEmitter();
    const glimpsed = new Map();

    function glimpse({ path: listPath, items }) {
        for (const [path, record] of items.flatMap((row) => recordsInRow(listPath, row))) {
            // A row can have fewer fields than the record's own reply.
            glimpsed.set(path, copies.read(path) ? { ...copies.read(path), ...record } : record);
        }
    }

    function saveRecord(path, record) {
        glimpsed.delete(path);
        copies.save(path, record);
    }

    const recordEntries = () => [...glimpsed, ...copies.entries().filter(([, data]) => !isList(data))];

    function dropRows(isUnwanted) {
        for (const [key, list] of copies.entries().filter(([, data]) => isList(data))) {
            const items = list.items.filter((row) => !isUnwanted(list.path, row));
            if (items.length < list.items.length) copies.save(key, { ...list, items });
        }
    }

    /** Drops a record that is no longer this member's to see, all beneath it, and its rows in lists. */
    function forget(path) {
        glimpsed.delete(path);
        for (const [key] of copies.entries()) if (isUnder(key, [path]) || key === path) copies.drop(key);
        dropRows((listPath, row) => recordsInRow(listPath, row)[0]?.[0] === path);
        events.emit("gone", path);
    }

    for (const [key, data] of copies.entries()) {
        if (isList(data)) glimpse(data);
        else glimpsed.delete(key);
    }

    return {
        known: (path) => glimpsed.get(path) ?? copies.read(path),
        records: () => recordEntries().map(([, record]) => record),
        saveRecord,

        saveList(key, list) {
            glimpse(list);
            // A copy for each keystroke would push the feed and the chats off the phone.
            if (!isSearch(key)) copies.save(key, headOf(list));
            events.emit("listed", list);
        },

        /** Takes in the reply to a write, so that the next screen has it before it asks. */
        learn(method, path, reply) {
            if (!reply?.id) return;
            if (method === "POST") glimpse({ path, items: [reply] });
            else if (path.endsWith(`/${reply.id}`)) {
                saveRecord(path, reply);
                events.emit("written", { path, record: reply });
            }
        },

        /**
         * Replaces what is known of a path with `change(data)`, which gives null if it cannot tell.
         * Says whether that brought every screen up to date.
         */
        revise(path, change) {
            const [row, copy] = [glimpsed.get(path), copies.read(path)].map((data) => data && change(data));
            if (row) glimpsed.set(path, row);
            if (copy) copies.save(path, copy);
            return events.emit("revised", { path, change }).every(Boolean);
        },

        forget,

        /** Drops each record, and each row of a list, for which `isUnwanted(path, data)` holds. */
        forgetWhere(isUnwanted) {
            for (const [path, record] of recordEntries()) if (isUnwanted(path, record)) forget(path);
            dropRows(isUnwanted);
            events.emit("unwanted", isUnwanted);
        },

        forgetAll: () => copies.entries().forEach(([key]) => copies.drop(key)),

        /** Refreshes whatever is on screen from under these paths. The rest is read again when next shown. */
        markStale: (paths) => Promise.allSettled(events.emit("stale", paths)),

        on: events.on,
    };
}
