import { POST_LIFETIME } from "@goodturn/rules/postLife";
import { hasPassed, later } from "@goodturn/rules/time";
import { useEffect } from "react";
import { usePagedList } from "./usePagedList";
import { useNow } from "./useNow";

/** The member's posts or responses as list `rows`: `{id, heading}`, then that state's `{id, record, now}`. */
export function useActivity(path, byState) {
    const list = usePagedList(path);
    const { items, error, hasMore, loadMore } = list;
    const now = useNow(items.map((record) => (record.post ?? record).expiresAt));

    // Pages come newest first, so the groups at the top are whole only once no live post can be left out.
    const mayMissLive =
        hasMore &&
        !error &&
        items.length > 0 &&
        !hasPassed(later(items.at(-1).createdAt, POST_LIFETIME), now);
    useEffect(() => {
        if (mayMissLive) loadMore();
    }, [mayMissLive, loadMore]);

    const rows = byState(items, now).flatMap(({ label, items: records }) => [
        { id: label, heading: label },
        ...records.map((record) => ({ id: record.id, record, now })),
    ]);
    return { ...list, rows };
}
