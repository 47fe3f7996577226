import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { withQuery } from "../utils/paths";
import { useAction } from "./useAction";
import { useIsOffline } from "./useIsOffline";
import { usePagedList } from "./usePagedList";

/** The member's notices. Showing them marks them read, but they keep `isNew` until the screen is closed. */
export function useUpdates() {
    const { locale } = new Intl.DateTimeFormat().resolvedOptions();
    const list = usePagedList(withQuery("/notices", { locale }));
    const isFocused = useIsFocused();
    const isOffline = useIsOffline();
    const [newIds, setNewIds] = useState([]);
    const marking = useAction((send, newestId) => send("POST", "/notices/read", { newestId }), {
        changes: ["/notices"],
    });

    const unreadIds = list.items.filter(({ isRead }) => !isRead).map(({ id }) => id);
    const arrivals = unreadIds.filter((id) => !newIds.includes(id));
    if (arrivals.length > 0) setNewIds([...newIds, ...arrivals]);

    const [newestUnreadId] = unreadIds;
    const markRead = useEffectEvent((id) => marking.run(id));
    useEffect(() => {
        if (newestUnreadId && isFocused && !isOffline) markRead(newestUnreadId);
    }, [newestUnreadId, isFocused, isOffline]);

    return { ...list, items: list.items.map((item) => ({ ...item, isNew: newIds.includes(item.id) })) };
}
