import { useStore } from "zustand";
import { useStores } from "../context/StoresContext";

/**
 * The session's `status`, whether the last one `hasLapsed`, and `requestCode(email)`,
 * `verifyCode(email, code)`, `signInWith(token)`, `saveProfile(changes)`, `signOut()` and `countUnsent()`.
 * Those that reach the server reject with an `ApiError`, so run them through `useAction`.
 */
export function useSession() {
    const { session } = useStores();
    const status = useStore(session, (state) => state.status);
    const hasLapsed = useStore(session, (state) => state.hasLapsed);
    return { status, hasLapsed, ...session.actions };
}
