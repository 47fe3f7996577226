import { PAGE_SIZE } from "@goodturn/rules/fields";
import { LEAVER_MESSAGE } from "@goodturn/rules/messages";
import { createStore } from "zustand";
import { asApiError } from "../utils/apiError";
import { isUnder, withQuery } from "../utils/paths";

// `syncedSeq` is the number up to which nothing is missing. It is null until a page has been read.
// A thread `isCurrent` once its latest page has been read since the chat was opened.
const UNKNOWN_THREAD = { messages: [], syncedSeq: null, hasOlder: false };

const pathOf = (conversationId) => `/conversations/${conversationId}/messages`;

const erased = (message) => ({ ...message, ...LEAVER_MESSAGE });

/** Both sets in the server's order, once each. A message that has not changed keeps its identity. */
function merge(known, arrived) {
    const byId = new Map(known.map((message) => [message.id, message]));
    for (const message of arrived) {
        const held = byId.get(message.id);
        if (held?.body !== message.body || held.sentAt !== message.sentAt) byId.set(message.id, message);
    }
    return [...byId.values()].sort((a, b) => a.seq - b.seq);
}

const advance = (syncedSeq, messages) =>
    syncedSeq === null
        ? null
        : messages.reduce((last, { seq }) => (seq === last + 1 ? seq : last), syncedSeq);

/** Each chat's confirmed messages, by conversation id. `onConfirmed` hears of every one that arrives. */
export function createThreadStore({ api, reads, onConfirmed }) {
    const store = createStore(() => ({}));
    const watched = [];
    const lines = new Map();

    const threadOf = (id) => store.getState()[id] ?? reads.known(pathOf(id)) ?? UNKNOWN_THREAD;
    const update = (id, changes) => store.setState({ [id]: { ...threadOf(id), ...changes } });
    const readPage = (id, query) =>
        api.request("GET", withQuery(pathOf(id), { ...query, limit: PAGE_SIZE.max }));

    function absorb(id, arrived, changes) {
        const thread = { ...threadOf(id), ...changes };
        const messages = merge(thread.messages, arrived);
        const syncedSeq = advance(thread.syncedSeq, messages);
        update(id, { ...changes, messages, syncedSeq });
        reads.saveRecord(pathOf(id), {
            messages: messages.slice(-PAGE_SIZE.max),
            syncedSeq,
            hasOlder: thread.hasOlder || messages.length > PAGE_SIZE.max,
        });
        arrived.forEach(onConfirmed);
    }

    // Replaces what was held, since messages change when their sender's data is deleted.
    async function readLatest(id) {
        const { items, nextCursor } = await readPage(id);
        absorb(id, items, {
            messages: threadOf(id).messages.filter(({ seq }) => seq >= (items[0]?.seq ?? 0)),
            syncedSeq: items.at(-1)?.seq ?? 0,
            olderCursor: nextCursor,
            hasOlder: Boolean(nextCursor),
            isCurrent: true,
        });
    }

    async function readMissed(id) {
        if (!threadOf(id).isCurrent) return readLatest(id);
        let page;
        do {
            page = await readPage(id, { after: threadOf(id).syncedSeq });
            const syncedSeq = Math.max(threadOf(id).syncedSeq, page.items.at(-1)?.seq ?? 0);
            absorb(id, page.items, { syncedSeq });
        } while (page.nextCursor);
    }

    async function readOlder(id) {
        if (!threadOf(id).isCurrent) await readLatest(id);
        const cursor = threadOf(id).olderCursor;
        if (!cursor) return;
        const { items, nextCursor } = await readPage(id, { cursor });
        absorb(id, items, { olderCursor: nextCursor, hasOlder: Boolean(nextCursor) });
    }

    /** A chat's reads take turns, and one that is already waiting for its turn is not added again. */
    function inTurn(id, read) {
        if (!lines.has(id)) lines.set(id, { waiting: new Set(), last: Promise.resolve() });
        const line = lines.get(id);
        if (line.waiting.has(read)) return line.last;
        line.waiting.add(read);
        line.last = line.last.then(async () => {
            line.waiting.delete(read);
            try {
                await read(id);
                update(id, { error: undefined });
            } catch (error) {
                if (error.isGone) reads.forget(`/conversations/${id}`);
                update(id, { error: asApiError(error) });
            }
        });
        return line.last;
    }

    const forWatched = (read) => () => new Set(watched).forEach((id) => inTurn(id, read));

    reads.on("gone", (path) => {
        const goneIds = Object.keys(store.getState()).filter((id) => isUnder(pathOf(id), [path]));
        goneIds.forEach((id) => store.setState({ [id]: UNKNOWN_THREAD }));
    });

    // A deleted member's words leave the phone even if their chat is never opened again.
    reads.on("listed", ({ path, items }) => {
        if (path !== "/conversations") return;
        for (const { id, memberIds } of items.filter(({ otherMember }) => otherMember === null)) {
            const theirs = threadOf(id).messages.filter(
                ({ senderId }) => senderId && !memberIds.includes(senderId),
            );
            if (theirs.length > 0) absorb(id, theirs.map(erased));
        }
    });

    return {
        ...store,
        threadOf,
        catchUp: forWatched(readMissed),
        reloadWatched: forWatched(readLatest),
        loadOlder: (id) => inTurn(id, readOlder),

        /** Keeps a chat complete until the returned function is called. */
        watch(id) {
            watched.push(id);
            update(id, { isCurrent: false });
            inTurn(id, readMissed);
            return () => void watched.splice(watched.indexOf(id), 1);
        },

        receive({ id: messageId, conversationId: id, senderId, kind, body, sentAt, seq }) {
            absorb(id, [
                { id: messageId, conversationId: id, senderId, kind, body, sentAt, seq, status: "sent" },
            ]);
            if (watched.includes(id) && threadOf(id).syncedSeq < seq) inTurn(id, readMissed);
        },
    };
}
