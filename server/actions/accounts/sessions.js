import { randomBytes } from "node:crypto";
import { DAY, later } from "@goodturn/rules/time";
import { LIVE_SESSION } from "../../db/queries/sessions.js";
import { signedOut } from "../../errors.js";
import { plainHash } from "../hashes.js";
import { lockStayingAccount } from "./lockAccount.js";

const IDLE_LIFETIME = 180 * DAY;
const RENEWAL_STEP = DAY;

export async function openSession(context, accountId) {
    const { db, clock } = context;
    const token = randomBytes(32).toString("base64url");
    const createdAt = clock.now();
    const expiresAt = later(createdAt, IDLE_LIFETIME);
    await db.transaction(async (transaction) => {
        await lockStayingAccount(context, accountId, transaction);
        await db.Session.create(
            { accountId, tokenHash: plainHash(token), createdAt, expiresAt },
            { transaction },
        );
    });
    return { token };
}

/** Who holds this token: `{session, member}`, where the member is null until they have a profile. */
export async function authenticate({ db, clock }, token) {
    const now = clock.now();
    const [row] = token ? await db.run(LIVE_SESSION, { tokenHash: plainHash(token), now }) : [];
    if (!row || row.status === "deleting") throw signedOut();

    const { sessionId: id, accountId, expiresAt, ...member } = row;
    const renewedUntil = later(now, IDLE_LIFETIME);
    if (renewedUntil - expiresAt > RENEWAL_STEP) {
        await db.Session.update({ expiresAt: renewedUntil }, { where: { id } });
    }
    return { session: { id, accountId }, member: member.id ? member : null };
}

export async function signOut({ db, events }, session) {
    await db.Session.destroy({ where: { id: session.id } });
    events.signOut({ memberId: session.accountId, sessionId: session.id });
}

/** Signs out for a phone that no longer holds the token. Its digest can end the session, and do nothing else. */
export async function revokeSession(context, { tokenDigest }) {
    const tokenHash = Buffer.from(tokenDigest, "hex").toString("base64url");
    const session = await context.db.Session.findOne({ where: { tokenHash } });
    if (session) await signOut(context, session);
}

export async function signOutEverywhere({ db, events }, accountId, transaction) {
    await db.Session.destroy({ where: { accountId }, transaction });
    events.signOut({ memberId: accountId }, transaction);
}
