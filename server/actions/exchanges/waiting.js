import { PAGE_SIZE } from "@goodturn/rules/fields";
import { WAITING_FOR_MEMBER } from "../../db/queries/exchanges.js";

/** What cannot go on until the member answers. Whatever lapses soonest comes first. */
export async function listWaiting({ db, clock }, member) {
    const items = await db.run(WAITING_FOR_MEMBER, {
        memberId: member.id,
        now: clock.now(),
        limit: PAGE_SIZE.max,
    });
    return { items, nextCursor: null };
}
