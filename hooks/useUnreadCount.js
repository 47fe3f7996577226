import { useServerData } from "./useServerData";

/** Unread messages across every chat. */
export const useUnreadCount = () => useServerData("/conversations/unread").data?.count ?? 0;
