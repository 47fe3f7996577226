import { createContext, use, useEffect, useState } from "react";
import { unstable_serialize as serialize, SWRConfig, useSWRConfig } from "swr";
import { useStore } from "zustand";
import { createAppStores } from "../stores/appStores";
import { unsubscribeAll } from "../utils/emitter";
import { EVERYTHING, isUnder } from "../utils/paths";

const StoresContext = createContext(null);

const SWR_OPTIONS = {
    dedupingInterval: 0,
    shouldRetryOnError: (error) => error.isTemporary,
    // The stores say when the app is back in front or back online, the same way on every platform.
    revalidateOnFocus: false,
    revalidateOnReconnect: false,
};

export const useStores = () => use(StoresContext);

/** The signed-in member's stores: `reads`, `drafts`, `feed`, `outbox` and `threads`. */
export const useAccount = () => useStore(useStores().session, ({ account }) => account);

/** Keeps SWR, whose keys are `[account.key, path]`, in step with the account. */
function FollowAccount() {
    const { key, reads } = useAccount();
    const { cache, mutate } = useSWRConfig();

    useEffect(() => {
        const whose = (isWanted) => (swrKey) => swrKey?.[0] === key && isWanted(swrKey[1]);
        const under = (paths) => whose((path) => isUnder(path, paths));
        const exactly = (wanted) => whose((path) => path === wanted);
        const holding = (isUnwanted) =>
            whose((path) => isUnwanted(path, cache.get(serialize([key, path])).data));

        function revise({ path, change }) {
            const { data, error, isValidating } = cache.get(serialize([key, path])) ?? {};
            // A read that is under way may be older than the change, and one that failed has missed others.
            if (isValidating || error) return false;
            if (!data) return true;
            const value = data.value && change(data.value);
            if (value) mutate([key, path], { value }, false);
            return Boolean(value);
        }

        return unsubscribeAll([
            reads.on("revised", revise),
            reads.on("stale", (paths) => mutate(under(paths))),
            reads.on("written", ({ path, record }) => mutate(exactly(path), { value: record }, false)),
            reads.on("unwanted", (isUnwanted) => mutate(holding(isUnwanted), undefined)),
            () => mutate(under(EVERYTHING), undefined, false),
        ]);
    }, [key, reads, cache, mutate]);
    return null;
}

export function StoresProvider({ services, children }) {
    const [stores] = useState(() => createAppStores(services));
    useEffect(() => stores.start(), [stores]);

    return (
        <StoresContext value={stores}>
            <SWRConfig value={SWR_OPTIONS}>
                <FollowAccount />
                {children}
            </SWRConfig>
        </StoresContext>
    );
}
