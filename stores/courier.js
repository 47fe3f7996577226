import { MINUTE, SECOND } from "@goodturn/rules/time";
import { asApiError } from "../utils/apiError";
import { unsubscribeAll } from "../utils/emitter";

const RETRIES_BEFORE_FAILING = 3;
const ACK_WAIT = 10 * SECOND;
const RETRY_STEP = 2 * SECOND;
// A photo past the daily limit must not keep the rest of its chat waiting for hours.
const LONGEST_HOLD_UP = 2 * MINUTE;

// Any other code is a verdict, which trying again would not change.
const PASSING_TROUBLE = ["no_ack", "server_error", "signed_out", "unavailable", "unexpected", "unreachable"];
const NO_ACK = { type: "error", code: "no_ack" };

/** Counts one more failure of a message, and returns how many it has had. */
const countFailure = (counts, id) => counts.set(id, (counts.get(id) ?? 0) + 1).get(id);

/**
 * Carries the outbox's messages to the server. Each chat has one message under way at a time,
 * which keeps its order whatever is lost. Time offline uses no retries.
 *
 * `prepare(message)` resolves with the body to send; it is where a photo is uploaded.
 */
export function createCourier({ chat, connectivity, outbox, prepare }) {
    const trips = new Map();
    const failedAttempts = new Map();
    const failedDials = new Map();
    let isLinked = false;
    let isOnline = true;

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
            trip.body = await prepare(trip.message);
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

    function giveUp(id, reason) {
        failedAttempts.delete(id);
        failedDials.delete(id);
        outbox.fail(id, reason);
    }

    function spendRetry(counts, { id }) {
        if (isOnline && countFailure(counts, id) > RETRIES_BEFORE_FAILING) giveUp(id);
    }

    function handleRefusal(trip, { code, message: reason, retryAfter = 1, missingPhotos }) {
        const retryIn = (delay) => waitFor(trip, delay, () => attempt(trip));
        if (code === "rate_limited" && retryAfter * SECOND <= LONGEST_HOLD_UP)
            return retryIn(retryAfter * SECOND);
        // An upload that was swept away is made again by the next attempt.
        if (!PASSING_TROUBLE.includes(code) && !missingPhotos) return giveUp(trip.message.id, reason);
        retryIn(RETRY_STEP * (1 + (failedAttempts.get(trip.message.id) ?? 0)));
        spendRetry(failedAttempts, trip.message);
    }

    function dispatch() {
        const waiting = isLinked ? outbox.waiting() : [];
        for (const trip of trips.values()) {
            if (!waiting.some(({ id }) => id === trip.message.id)) end(trip);
        }
        for (const message of waiting) {
            if (trips.has(message.conversationId)) continue;
            const trip = { message };
            trips.set(message.conversationId, trip);
            attempt(trip);
        }
    }

    function setLinked(value) {
        isLinked = value;
        dispatch();
    }

    function handleOpen() {
        failedDials.clear();
        setLinked(true);
    }

    // A link that drops fails the messages on it. One that will not open, as behind some proxies, fails them all.
    function handleClose() {
        const [counts, affected] = isLinked
            ? [failedAttempts, [...trips.values()].map(({ message }) => message)]
            : [failedDials, outbox.waiting()];
        setLinked(false);
        affected.forEach((message) => spendRetry(counts, message));
    }

    // The phone learns late that it is offline, so the failures that led up to it are forgiven too.
    function handleConnectivity(value) {
        isOnline = value;
        if (!isOnline) [failedAttempts, failedDials].forEach((counts) => counts.clear());
    }

    function handleFrame(frame) {
        const trip =
            frame.type === "error" && [...trips.values()].find(({ message }) => message.id === frame.id);
        if (trip) handleRefusal(trip, frame);
    }

    return {
        start: () =>
            unsubscribeAll([
                connectivity.onChange(handleConnectivity),
                chat.on("open", handleOpen),
                chat.on("close", handleClose),
                chat.on("frame", handleFrame),
                outbox.subscribe(dispatch),
                () => setLinked(false),
            ]),
    };
}
