import { DAY, later } from "@goodturn/rules/time";
import { DIGEST_READERS_BY_ZONE } from "../../db/queries/neighbourhood.js";
import { recordNotices } from "./record.js";

const DIGEST_TIME = { weekday: "Monday", hour: 8 };
const DIGEST_LIFETIME = 3 * DAY;

/** The local date, from the digest's hour until the end of its day. Otherwise null. */
function digestDateIn(timeZone, now) {
    const local = (parts) => now.toLocaleString("en-GB", { ...parts, timeZone });
    const isDue =
        local({ weekday: "long" }) === DIGEST_TIME.weekday &&
        Number(local({ hour: "numeric", hourCycle: "h23" })) >= DIGEST_TIME.hour;
    return isDue ? local({ dateStyle: "short" }) : null;
}

/** Records this week's digest for each reader whose Monday morning has come. Its posts are picked on sending. */
export async function noticeDigests(context) {
    const { db, clock } = context;
    const now = clock.now();
    for (const { timeZone, memberIds } of await db.run(DIGEST_READERS_BY_ZONE, {})) {
        const onceKey = digestDateIn(timeZone, now);
        if (!onceKey) continue;
        const expiresAt = later(now, DIGEST_LIFETIME);
        const notices = memberIds.map((memberId) => ({ kind: "digest", memberId, onceKey, expiresAt }));
        await db.transaction((transaction) => recordNotices(context, notices, transaction));
    }
}
