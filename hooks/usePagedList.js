import { useEffect, useRef, useState } from "react";
import { useServices } from "../context/ServicesContext";
import { useAccount } from "../context/StoresContext";
import { asApiError } from "../utils/apiError";
import { readList, readNextPage, withPage } from "../utils/pages";
import { useSavedRead } from "./useSavedRead";

const NO_ITEMS = [];

/** Reads a path that answers `{items, nextCursor}`, the way that `useServerData` reads a record. */
export function usePagedList(path) {
    const { api } = useServices();
    const { reads } = useAccount();
    const [paging, setPaging] = useState({});
    const shown = useRef(undefined);
    const latestRead = useRef(undefined);

    async function saved(reading) {
        const fresh = await reading;
        reads.saveList(path, fresh);
        return fresh;
    }

    const {
        value: list,
        error,
        isLoading,
        mutate,
    } = useSavedRead(path, () => {
        latestRead.current = saved(
            readList(api, path, shown.current?.path === path ? shown.current.items : []),
        );
        return latestRead.current;
    });

    useEffect(() => {
        shown.current = list;
    }, [list]);

    async function refresh() {
        setPaging({});
        await mutate();
    }

    async function readMore() {
        // A page is added to the freshest list, and read again if that is replaced in the meantime.
        const basis = latestRead.current;
        const fresh = await basis?.catch(() => undefined);
        const current = fresh?.path === path ? fresh : list;
        if (!current.nextCursor) return;
        const longer = await readNextPage(api, current);
        if (latestRead.current !== basis) return shown.current?.path === path ? readMore() : undefined;
        // Rows that a frame has revised since they were read stay as they are.
        const adding = mutate((answer) => ({ value: withPage(answer?.value ?? current, longer) }), {
            revalidate: false,
        });
        latestRead.current = saved(adding.then(({ value }) => value));
        await latestRead.current;
    }

    async function loadMore() {
        if (!list?.nextCursor || paging.isBusy) return;
        setPaging({ isBusy: true });
        await readMore().then(
            () => setPaging({}),
            (failure) => setPaging({ error: asApiError(failure), list }),
        );
    }

    return {
        items: list?.items ?? NO_ITEMS,
        error: error ?? (paging.list === list ? paging.error : undefined),
        hasMore: Boolean(list?.nextCursor),
        isApproximate: Boolean(list?.isApproximate),
        isLoading,
        isLoadingMore: Boolean(paging.isBusy),
        refresh,
        loadMore,
    };
}

/** A paged read as the props of a List. */
export const listPropsOf = ({ items, error, isLoading, hasMore, refresh, loadMore }) => ({
    items,
    error,
    isLoading,
    hasMore,
    onRefresh: refresh,
    onLoadMore: loadMore,
});
