import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { ADD_SENDER, REMOVE_DEAD_SENDERS, REMOVE_SENDER, STAY_PRESENT } from "../db/queries/presence.js";

const CHANNEL = "goodturn_events";
const RECONNECT_MILLISECONDS = 500;
const ROLL_CALL_MILLISECONDS = 1000;
// After this long without a word, each end takes the other for dead.
const SILENCE_MILLISECONDS = 30_000;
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
 * NOTIFYs to the others. An event given a transaction leaves only after its commit. A fault can lose an
 * event but never what it tells of, so "gap" is raised whenever some may have been missed: here after a
 * reconnection, and everywhere once a process has dropped events or ended without passing on its last.
 */
export async function createEventBus({ url, log }) {
    const origin = randomUUID();
    const emitter = new EventEmitter();
    const deliver = (event) => emitter.emit(event.isGap ? "gap" : "event", event);
    let client = null;
    const unsent = [];
    let flushing = null;
    let isClosed = false;
    let owesGap = false;
    let isRollCallDue = false;

    async function connect() {
        const candidate = new pg.Client({
            connectionString: url,
            keepAlive: true,
            connectionTimeoutMillis: 5000,
            query_timeout: SILENCE_MILLISECONDS,
        });
        candidate.on("error", (err) => log.warn({ err }, "The event bus lost its connection"));
        candidate.on(
            "notification",
            batchReader(origin, (batch) => batch.forEach(deliver)),
        );
        await candidate.connect();
        try {
            await candidate.query(`SET idle_session_timeout = ${SILENCE_MILLISECONDS}`);
            await candidate.query(STAY_PRESENT, [origin]);
            await candidate.query(ADD_SENDER, [origin]);
            await candidate.query(`SET synchronous_commit = off; LISTEN ${CHANNEL}`);
            await callRoll(candidate);
        } catch (error) {
            await candidate.end();
            throw error;
        }
        if (isClosed) return candidate.end();
        client = candidate.once("end", reconnect);
        flushing ??= flush();
    }

    async function callRoll(connection) {
        isRollCallDue = false;
        const { rowCount: deadSenders } = await connection.query(REMOVE_DEAD_SENDERS, [origin]);
        if (deadSenders === 0 && !owesGap) return;
        owesGap = false;
        publish({ isGap: true });
    }

    async function reconnect() {
        client = null;
        while (!client && !isClosed) {
            await connect().catch(() => sleep(RECONNECT_MILLISECONDS));
        }
        emitter.emit("gap");
    }

    function passOn(connection) {
        const payloads = toPayloads(origin, unsent.splice(0));
        return connection.query("SELECT pg_notify($1, unnest($2::text[]))", [CHANNEL, payloads]);
    }

    async function flush() {
        await nextTurn();
        while (client && (isRollCallDue || unsent.length > 0)) {
            const connection = client;
            try {
                await (isRollCallDue ? callRoll(connection) : passOn(connection));
            } catch (err) {
                // They may have gone out all the same, so sending them again could double them.
                log.warn({ err }, "Events may not have reached the other processes");
                owesGap = true;
                await connection.end();
            }
        }
        flushing = null;
    }

    function publish(event, transaction) {
        if (transaction) return transaction.afterCommit(() => publish(event));
        deliver(event);
        if (unsent.length < MAX_UNSENT_EVENTS) unsent.push(event);
        else owesGap = true;
        flushing ??= flush();
    }

    await connect();
    const rollCalls = setInterval(() => {
        isRollCallDue = true;
        flushing ??= flush();
    }, ROLL_CALL_MILLISECONDS).unref();

    return {
        send: (memberIds, frame, transaction) => publish({ memberIds, frame }, transaction),
        /** Closes the sockets of one session, or with no `sessionId` all of the member's. */
        signOut: ({ memberId, sessionId }, transaction) =>
            publish({ memberIds: [memberId], signOut: { sessionId } }, transaction),
        /** For when something may have been stored without its event being sent. */
        reportGap: () => void (owesGap = true),
        on: (name, handler) => emitter.on(name, handler),
        async close() {
            isClosed = true;
            clearInterval(rollCalls);
            await flushing;
            // A row left behind has the others raise the gap.
            if (!owesGap) await client?.query(REMOVE_SENDER, [origin]).catch(() => {});
            await client?.end();
        },
    };
}
