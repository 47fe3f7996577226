import { SECOND } from "@goodturn/rules/time";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useAccount } from "../context/StoresContext";
import { useSession } from "./useSession";

const PAUSE_AFTER_FAILURE = 5 * SECOND;

/** One chat's messages, oldest first: those that the server has, then those still in the outbox. */
export function useThread(conversationId) {
    const { threads, outbox } = useAccount();
    const isSignedIn = useSession().status === "signedIn";
    const thread = useStore(threads, (all) => all[conversationId] ?? threads.threadOf(conversationId));
    const queued = useStore(outbox, ({ messages }) => messages);

    useEffect(
        () => (isSignedIn ? threads.watch(conversationId) : undefined),
        [threads, conversationId, isSignedIn],
    );

    // A catch-up can fail while the link stays up, and then no reconnect would come to repeat it.
    useEffect(() => {
        if (!thread.error?.isTemporary) return;
        const timer = setTimeout(threads.catchUp, PAUSE_AFTER_FAILURE);
        return () => clearTimeout(timer);
    }, [threads, thread.error]);

    const messages = useMemo(() => {
        const confirmedIds = new Set(thread.messages.map(({ id }) => id));
        const unsent = queued.filter(
            (each) => each.conversationId === conversationId && !confirmedIds.has(each.id),
        );
        return [...thread.messages, ...unsent];
    }, [thread.messages, queued, conversationId]);

    return {
        messages,
        syncedSeq: thread.syncedSeq,
        error: thread.error,
        isLoaded: thread.syncedSeq !== null,
        hasOlder: thread.hasOlder,
        loadOlder: () => threads.loadOlder(conversationId),
    };
}
