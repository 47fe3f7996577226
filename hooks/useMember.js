import { useState } from "react";
import { useStore } from "zustand";
import { useStores } from "../context/StoresContext";

/** The member's own record, or null before there is one. A screen sliding away after sign-out keeps its last. */
export function useMember() {
    const { session } = useStores();
    const member = useStore(session, (state) => state.member);
    const isSignedOut = useStore(session, (state) => state.status === "signedOut");
    const [lastMember, setLastMember] = useState(member);
    if (!isSignedOut && member !== lastMember) setLastMember(member);
    return isSignedOut ? lastMember : member;
}
