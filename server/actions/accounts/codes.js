import { randomInt } from "node:crypto";
import { CODES_A_DAY, CODES_AN_HOUR } from "@goodturn/rules/rateLimits";
import { refusal } from "@goodturn/rules/refusals";
import { CODE_DIGITS, CODE_LIFETIME, MAX_WRONG_TRIES } from "@goodturn/rules/signIn";
import { hasPassed, later } from "@goodturn/rules/time";
import { Refusal } from "../../errors.js";
import { signInMail } from "../../presenters/mail/signInMail.js";
import { refundAllowance, spendAllowance } from "../allowances.js";
import { hashOfEmail, keyedHash } from "../hashes.js";

// The longer wait comes first, so that Retry-After is true when both limits are reached.
const CODE_LIMITS = [CODES_A_DAY, CODES_AN_HOUR];

const MAIL_FAILED = refusal("unavailable", "We couldn't send your code. Please try again in a moment.");
const WRONG_CODE = refusal(
    "wrong_code",
    "That code is wrong or has expired. Check it, or ask for a new one.",
);

const hashOfCode = (context, email, code) => keyedHash(context, "sign-in code", `${email} ${code}`);

/** Mails a code while the member waits. It is never queued, so an outage cannot deliver a stale one. */
export async function sendCode(context, { email }) {
    const { db, clock, mailer } = context;
    const emailHash = hashOfEmail(context, email);
    await db.transaction(async (transaction) => {
        for (const limit of CODE_LIMITS) await spendAllowance(context, limit, emailHash, transaction);
    });

    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
    try {
        await mailer.send({ to: email, ...signInMail(code) });
    } catch (cause) {
        for (const limit of CODE_LIMITS) await refundAllowance(context, limit, emailHash);
        throw new Refusal(MAIL_FAILED, { cause });
    }

    await db.SignInCode.upsert({
        emailHash,
        codeHash: hashOfCode(context, email, code),
        wrongTries: 0,
        expiresAt: later(clock.now(), CODE_LIFETIME),
    });
}

/** Uses up the address's code, or refuses. */
export async function redeemCode(context, { email, code }) {
    const { db, clock } = context;
    // The refusal comes after the commit, which keeps the count of wrong tries.
    const isRight = await db.transaction(async (transaction) => {
        const sent = await db.SignInCode.findByPk(hashOfEmail(context, email), { lock: true, transaction });
        if (!sent || sent.wrongTries >= MAX_WRONG_TRIES || hasPassed(sent.expiresAt, clock.now()))
            return false;

        const matches = sent.codeHash === hashOfCode(context, email, code);
        await (matches ? sent.destroy({ transaction }) : sent.increment("wrongTries", { transaction }));
        return matches;
    });
    if (!isRight) throw new Refusal({ ...WRONG_CODE, fields: { code: WRONG_CODE.message } });
}
