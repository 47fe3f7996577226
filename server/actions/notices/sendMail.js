import { setMaxListeners } from "node:events";
import { MAILS_A_DAY } from "@goodturn/rules/notices";
import { DAY, later, MINUTE, SECOND } from "@goodturn/rules/time";
import { CLAIM_DUE_MAIL } from "../../db/queries/notices.js";
import { refundAllowance, tryToSpend } from "../allowances.js";
import { loadScenes, prepareMail } from "./prepareMail.js";

const BATCH_SIZE = 32;

// Sending stops before the claim runs out, so only a dead worker's mail is ever claimed twice.
const SENDING_TIME = 90 * SECOND;
export const CLAIM_TIME = 2 * MINUTE;

const SHORTEST_WAIT = 5 * SECOND;
const LONGEST_WAIT = 15 * MINUTE;
const DEFERRAL_PATIENCE = 3 * DAY;

/** When to try again after each of the mailer's failures, if at all. */
const NEXT_TRY = {
    unreachable: (now) => later(now, SHORTEST_WAIT),
    deferred: (now, age) =>
        age > DEFERRAL_PATIENCE ? null : later(now, Math.min(SHORTEST_WAIT + age / 4, LONGEST_WAIT)),
    refused: () => null,
};

/** In the outcome, `mailDueAt` is null once the mail is done with. */
async function attempt(context, scene, signal) {
    const { clock, mailer, log } = context;
    const message = await prepareMail(context, scene);
    if (!message || !(await tryToSpend(context, MAILS_A_DAY, scene.memberId))) return { mailDueAt: null };

    const { failure, error } = await mailer.sendBulk({ ...message, signal });
    if (!failure) return { mailDueAt: null, isSent: true };

    log.warn({ err: error, kind: scene.kind, failure }, "A mail was not taken");
    await refundAllowance(context, MAILS_A_DAY, scene.memberId);
    const now = clock.now();
    return { failure, mailDueAt: NEXT_TRY[failure](now, now - scene.createdAt) };
}

/** Each mail is recorded on its own, so that no fault in the rest of the batch can send it twice. */
async function deliver(context, scene, signal) {
    try {
        const outcome = await attempt(context, scene, signal);
        await context.db.Notice.update({ mailDueAt: outcome.mailDueAt }, { where: { id: scene.id } });
        return outcome;
    } catch (err) {
        context.log.error({ err, kind: scene.kind }, "A mail will be tried again when its claim runs out");
        return {};
    }
}

/**
 * Sends one batch of the mail that is due, and queues itself again for the next. The rows say what is left,
 * not the job: the queue holds a killed worker's job for four hours, and the next tick must not wait for it.
 */
export async function sendDueMail(context) {
    const { db, clock, jobs } = context;
    const now = clock.now();
    const signal = AbortSignal.timeout(SENDING_TIME);
    const claimed = await db.run(CLAIM_DUE_MAIL, {
        now,
        claimedUntil: later(now, CLAIM_TIME),
        limit: BATCH_SIZE,
    });
    if (claimed.length === 0) return;

    setMaxListeners(0, signal);
    const ids = claimed.map(({ id }) => id);
    const scenes = await loadScenes(context, ids);
    const outcomes = await Promise.all(scenes.map((scene) => deliver(context, scene, signal)));

    const isRelayDown =
        outcomes.some(({ failure }) => failure === "unreachable") && !outcomes.some(({ isSent }) => isSent);
    if (claimed.length === BATCH_SIZE && !isRelayDown)
        await jobs.add({ name: "send-mail", key: "send-mail" });
}
