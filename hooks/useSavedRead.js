import { useState } from "react";
import useSWR from "swr";
import { useStore } from "zustand";
import { useAccount, useStores } from "../context/StoresContext";
import { asApiError } from "../utils/apiError";

/** What `useServerData` and `usePagedList` share: the known copy at once, then what `read` brings. */
export function useSavedRead(path, read) {
    const { key, reads } = useAccount();
    const hasSession = useStore(useStores().session, ({ token }) => token !== null);

    const swr = useSWR(path && hasSession ? [key, path] : null, async () => {
        try {
            return { value: await read() };
        } catch (error) {
            if (!error.isGone) throw asApiError(error);
            // A refusal is an answer, and takes the old copy's place. SWR would keep that copy beside an error.
            reads.forget(path);
            return { refusal: error, refusedAt: Date.now() };
        }
    });

    // A refusal from an earlier visit is no answer to this one: the block or the hiding may have been lifted.
    const [earlierRefusal] = useState(swr.data?.refusedAt);
    const answer = earlierRefusal && swr.data?.refusedAt === earlierRefusal ? undefined : swr.data;
    const value = answer ? answer.value : path ? reads.known(path) : undefined;
    const error = answer?.refusal ?? swr.error;
    return { value, error, isLoading: Boolean(path) && value === undefined && !error, mutate: swr.mutate };
}
