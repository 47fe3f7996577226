import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises";
import pg from "pg";

const CHANNEL = "goodturn_events";
const RECONNECT_MILLISECONDS = 500;
const MAX_UNSENT_EVENTS = 10_000;

// A NOTIFY payload must be under 8,000 bytes, and a code point takes up to four.
const PAYLOAD_PIECES = /.{1,1950}/gsu;

/** One statement's notifications arrive together and in order, so a batch can span several. */
function toPayloads(origin, batch) {
    const pieces = JSON.stringify(batch).match(PAYLOAD_PIECES);
    return pieces.map((piece, index) => `${origin} ${pieces.length - index - 1} ${piece}`);
}

function batchReader(ownOrigin, onBatch) {
    let text = "";
    return ({ payload }) => {
        if (payload.startsWith(ownOrigin)) return;
        const [, piecesToCome, piece] = payload.match(/^\S+ (\d+) (.*)$/s);
        text += piece;
        if (piecesToCome !== "0") return;
        onBatch(JSON.parse(text));
        text = "";
    };
}

/**
 * Carries events to members' sockets in every server process: at once in this one, and through batched
 * NOTIFYs to the others. An event given a transaction leaves only after its commit. A crash can lose an
 * event but never what it tells of, so "gap" is raised whenever some may have been missed.
 */
export async function createEventBus({ url, log }) {
    const origin = randomUUID();
    const emitter = new EventEmitter();
    const deliver = (event) => emitter.emit("event", event);
    let client = null;
    let unsent = [];
    let flushing = null;
    let isClosed = false;

    async function connect() {
        const candidate = new pg.Client({
            connectionString: url,
            keepAlive: true,
            connectionTimeoutMillis: 5000,
        });
        candidate.on("error", (err) => log.warn({ err }, "The event bus lost its connection"));
        candidate.on(
            "notification",
            batchReader(origin, (batch) => batch.forEach(deliver)),
        );
        await candidate.connect();
        await candidate.query(`SET synchronous_commit = off; LISTEN ${CHANNEL}`);
        if (isClosed) return candidate.end();
        client = candidate.once("end", reconnect);
    }

    async function reconnect() {
        client = null;
        while (!client && !isClosed) {
            await connect().catch(() => sleep(RECONNECT_MILLISECONDS));
        }
        emitter.emit("gap");
        flushing ??= flush();
    }

    async function flush() {
        await nextTurn();
        while (client && unsent.length > 0) {
            const batch = unsent;
            unsent = [];
            try {
                await client.query("SELECT pg_notify($1, unnest($2::text[]))", [
                    CHANNEL,
                    toPayloads(origin, batch),
                ]);
            } catch (err) {
                log.warn({ err }, "Events are waiting for the database");
                unsent = isClosed ? [] : [...batch, ...unsent];
                await sleep(RECONNECT_MILLISECONDS);
            }
        }
        flushing = null;
    }

    function publish(event, transaction) {
        if (transaction) return transaction.afterCommit(() => publish(event));
        deliver(event);
        if (unsent.length < MAX_UNSENT_EVENTS) unsent.push(event);
        flushing ??= flush();
    }

    await connect();

    return {
        send: (memberIds, frame, transaction) => publish({ memberIds, frame }, transaction),
        /** Closes the sockets of one session, or with no `sessionId` all of the member's. */
        signOut: ({ memberId, sessionId }, transaction) =>
            publish({ memberIds: [memberId], signOut: { sessionId } }, transaction),
        on: (name, handler) => emitter.on(name, handler),
        async close() {
            isClosed = true;
            await flushing;
            await client?.end();
        },
    };
}
