import { SECOND } from "@goodturn/rules/time";
import { asApiError } from "../utils/apiError";
import { unsubscribeAll } from "../utils/emitter";

const RETRIES_BEFORE_FAILING = 3;
const ACK_WAIT = 10 * SECOND;
const RETRY_STEP = 2 * SECOND;

// Any other code is a verdict, which trying again would not change.
const PASSING_TROUBLE = ["no_ack", "server_error", "signed_out", "unavailable", "unexpected", "unreachable"];
const NO_ACK = { type: "error", code: "no_ack" };

/**
 * Carries the outbox's messages to the server. Each chat has one message under way at a time,
 * which keeps its order whatever is lost. Nothing is tried, and no retry used, while the link is down.
 *
 * `prepare(message)` resolves with the body to send; it is where a photo is uploaded.
 */
export function createCourier({ chat, outbox, prepare }) {
    const trips = new Map();
    let isLinked = false;

    const isCurrent = (trip) => trips.get(trip.message.conversationId) === trip;

    function waitFor(trip, delay, then) {
        clearTimeout(trip.timer);
        trip.timer = setTimeout(then, delay);
    }

    function end(trip) {
        clearTimeout(trip.timer);
        trips.delete(trip.message.conversationId);
    }

    async function attempt(trip) {
        const { id, conversationId, kind } = trip.message;
        try {
            trip.body ??= await prepare(trip.message);
        } catch (error) {
            return isCurrent(trip) && handleRefusal(trip, asApiError(error));
        }
        if (!isCurrent(trip)) return;
        waitFor(trip, ACK_WAIT, () => {
            handleRefusal(trip, NO_ACK);
            chat.wake();
        });
        chat.send({ type: "message", id, conversationId, kind, body: trip.body });
    }

    function handleRefusal(trip, { code, message, retryAfter = 1 }) {
        const retryIn = (delay) => waitFor(trip, delay, () => attempt(trip));
        if (code === "rate_limited") retryIn(retryAfter * SECOND);
        else if (!PASSING_TROUBLE.includes(code)) outbox.fail(trip.message.id, message);
        else if (trip.retries === RETRIES_BEFORE_FAILING) outbox.fail(trip.message.id);
        else retryIn(RETRY_STEP * ++trip.retries);
    }

    function dispatch() {
        const waiting = isLinked ? outbox.waiting() : [];
        for (const trip of trips.values()) {
            if (!waiting.some(({ id }) => id === trip.message.id)) end(trip);
        }
        for (const message of waiting) {
            if (trips.has(message.conversationId)) continue;
            const trip = { message, retries: 0 };
            trips.set(message.conversationId, trip);
            attempt(trip);
        }
    }

    function setLinked(value) {
        isLinked = value;
        dispatch();
    }

    function handleFrame(frame) {
        const trip =
            frame.type === "error" && [...trips.values()].find(({ message }) => message.id === frame.id);
        if (trip) handleRefusal(trip, frame);
    }

    return {
        start: () =>
            unsubscribeAll([
                chat.on("open", () => setLinked(true)),
                chat.on("close", () => setLinked(false)),
                chat.on("frame", handleFrame),
                outbox.subscribe(dispatch),
                () => setLinked(false),
            ]),
    };
}
