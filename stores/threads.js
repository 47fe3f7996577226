import { PAGE_SIZE } from "@goodturn/rules/fields";
import { createStore } from "zustand";
import { asApiError } from "../utils/apiError";
import { isUnder, withQuery } from "../utils/paths";

// `syncedSeq` is the number up to which nothing is missing. It is null until a page has been read.
const UNREAD_THREAD = { messages: [], syncedSeq: null, hasOlder: false };

const pathOf = (conversationId) => `/conversations/${conversationId}/messages`;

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
    const syncs = new Map();

    const threadOf = (id) => store.getState()[id] ?? reads.known(pathOf(id)) ?? UNREAD_THREAD;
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
        let page;
        do {
            page = await readPage(id, { after: threadOf(id).syncedSeq });
            const syncedSeq = Math.max(threadOf(id).syncedSeq, page.items.at(-1)?.seq ?? 0);
            absorb(id, page.items, { syncedSeq });
        } while (page.nextCursor);
    }

    async function reporting(id, reading) {
        try {
            await reading;
            update(id, { error: undefined });
        } catch (error) {
            if (error.isGone) reads.forget(`/conversations/${id}`);
            update(id, { error: asApiError(error) });
        }
    }

    /** One read at a time for each chat. A call that comes during one leads to one more. */
    async function sync(id) {
        const isRunning = syncs.has(id);
        syncs.set(id, "wanted");
        if (isRunning) return;
        while (syncs.get(id) === "wanted") {
            syncs.set(id, "running");
            await reporting(id, threadOf(id).isCurrent ? readMissed(id) : readLatest(id));
        }
        syncs.delete(id);
    }

    function reload(id) {
        update(id, { isCurrent: false });
        return sync(id);
    }

    reads.on("gone", (path) => {
        const goneIds = Object.keys(store.getState()).filter((id) => isUnder(pathOf(id), [path]));
        goneIds.forEach((id) => store.setState({ [id]: UNREAD_THREAD }));
    });

    return {
        ...store,
        threadOf,
        sync,
        catchUp: () => new Set(watched).forEach((id) => sync(id)),
        reloadWatched: () => new Set(watched).forEach((id) => reload(id)),

        /** Keeps a chat complete until the returned function is called. */
        watch(id) {
            watched.push(id);
            reload(id);
            return () => void watched.splice(watched.indexOf(id), 1);
        },

        receive({ id: messageId, conversationId: id, senderId, kind, body, sentAt, seq }) {
            absorb(id, [
                { id: messageId, conversationId: id, senderId, kind, body, sentAt, seq, status: "sent" },
            ]);
            if (watched.includes(id) && threadOf(id).syncedSeq < seq) sync(id);
        },

        async loadOlder(id) {
            const { olderCursor: cursor, isLoadingOlder } = threadOf(id);
            if (!cursor || isLoadingOlder) return;
            update(id, { isLoadingOlder: true });
            const reading = readPage(id, { cursor }).then(({ items, nextCursor }) => {
                if (threadOf(id).olderCursor !== cursor) return;
                absorb(id, items, { olderCursor: nextCursor, hasOlder: Boolean(nextCursor) });
            });
            await reporting(id, reading);
            update(id, { isLoadingOlder: false });
        },
    };
}
