import { SECOND } from "@goodturn/rules/time";
import { asApiError } from "../utils/apiError";
import { unsubscribeAll } from "../utils/emitter";

export const RETRIES_BEFORE_FAILING = 3;
export const DELIVERY_TIMING = { ack: 10 * SECOND, retry: 2 * SECOND, rateLimitUnit: SECOND };

const PASSING_TROUBLE = ["unavailable", "internal", "unreachable", "unexpected", "no_ack"];
const NO_ACK = { type: "error", code: "no_ack" };

/**
 * Carries the outbox's messages to the server. Each chat has one message under way at a time,
 * which keeps its order whatever is lost. Nothing is tried, and no retry used, while the link is down.
 *
 * `prepare(message)` resolves with the body to send; it is where a photo is uploaded.
 */
export function createCourier({ chat, outbox, prepare, timing = DELIVERY_TIMING }) {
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
        waitFor(trip, timing.ack, () => {
            handleRefusal(trip, NO_ACK);
            chat.wake();
        });
        chat.send({ type: "message", id, conversationId, kind, body: trip.body });
    }

    function handleRefusal(trip, { code, message, retryAfter = 1 }) {
        const retryIn = (delay) => waitFor(trip, delay, () => attempt(trip));
        if (code === "rate_limited") retryIn(retryAfter * timing.rateLimitUnit);
        else if (!PASSING_TROUBLE.includes(code)) outbox.fail(trip.message.id, message);
        else if (trip.retries === RETRIES_BEFORE_FAILING) outbox.fail(trip.message.id);
        else retryIn(timing.retry * ++trip.retries);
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
