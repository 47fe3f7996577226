import { useIsFocused } from "expo-router";
import { useAccount } from "../context/StoresContext";
import { useServerData } from "./useServerData";

const PATH = "/conversations/unread";

/** Unread messages across every chat. It rests while covered, as an open chat changes it twice a message. */
export function useUnreadCount() {
    const { reads } = useAccount();
    const { data } = useServerData(useIsFocused() ? PATH : null);
    return (data ?? reads.known(PATH))?.count ?? 0;
}
