import { isSameHash, keyedHash } from "../hashes.js";

const signatureOf = (context, { memberId, toggle }) =>
    keyedHash(context, "unsubscribe", `${memberId} ${toggle}`);

/** Needs no session, and can do nothing but turn this one toggle off. */
export const unsubscribeUrl = (context, { memberId, toggle }) =>
    `${context.settings.PUBLIC_URL}/unsubscribe/${memberId}/${toggle}/${signatureOf(context, { memberId, toggle })}`;

export const isGenuineLink = (context, link) => isSameHash(link.signature, signatureOf(context, link));

/** Turns the link's toggle off, and says whether the link was genuine. */
export async function unsubscribe(context, link) {
    if (!isGenuineLink(context, link)) return false;
    const { db, events } = context;
    await db.sequelize.query(
        "UPDATE members SET notify_prefs = notify_prefs || jsonb_build_object($toggle::text, false) WHERE id = $memberId",
        { bind: link },
    );
    events.send([link.memberId], { type: "member" });
    return true;
}
