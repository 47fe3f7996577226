import { useStore } from "zustand";
import { useStores } from "../context/StoresContext";

/**
 * The session's `status`, whether the last one `hasLapsed` or `wasDeleted`, whether it `offersPasskey`, and
 * the actions of stores/session.js.
 * Those that reach the server reject with an `ApiError`, so run them through `useAction`.
 */
export function useSession() {
    const { session } = useStores();
    const status = useStore(session, (state) => state.status);
    const hasLapsed = useStore(session, (state) => state.hasLapsed);
    const wasDeleted = useStore(session, (state) => state.wasDeleted);
    const offersPasskey = useStore(session, (state) => state.offersPasskey);
    return { status, hasLapsed, wasDeleted, offersPasskey, ...session.actions };
}
