import { coverCircle } from "@goodturn/rules/geohash";
import { POST_TYPES } from "@goodturn/rules/postFields";
import { createStore } from "zustand";
import { asApiError } from "../utils/apiError";
import { readList, readNextPage } from "../utils/pages";
import { withQuery } from "../utils/paths";
import { typeOfFilter } from "../utils/postKinds";

/** Names the feed among stale paths, where "/posts" would mean every post as well. */
export const FEED = "feed";

const FILTERS = ["all", ...POST_TYPES];

export const feedPath = (filter, area) =>
    withQuery("/posts", {
        geohash: coverCircle(area, area.radiusKm).join(","),
        type: typeOfFilter(filter),
        withinRadius: true,
    });

/** The nearby posts under each of Home's filters, as `{list, error, activity}`. */
export function createFeedStore({ api, reads }) {
    const keyOf = (filter) => `${FEED}/${filter}`;
    const store = createStore(() =>
        Object.fromEntries(FILTERS.map((filter) => [filter, { list: reads.known(keyOf(filter)) }])),
    );
    const update = (filter, changes) =>
        store.setState((feeds) => ({ [filter]: { ...feeds[filter], ...changes } }));
    const latestLoads = new Map();

    function load(filter, activity, reading) {
        function finish(outcome) {
            if (latestLoads.get(filter) !== loading) return;
            if (outcome.list) reads.saveList(keyOf(filter), outcome.list);
            update(filter, { ...outcome, activity: undefined });
        }
        const loading = reading.then(
            (list) => finish({ list, error: undefined }),
            (error) => finish({ error: asApiError(error) }),
        );
        latestLoads.set(filter, loading);
        update(filter, { activity });
        return loading;
    }

    reads.on("gone", (path) => {
        for (const [filter, { list }] of Object.entries(store.getState())) {
            const items = list?.items.filter(({ id }) => path !== `/posts/${id}`);
            if (items?.length < list?.items.length) update(filter, { list: { ...list, items } });
        }
    });

    const shown = (filter) => store.getState()[filter].list?.items;

    return {
        ...store,
        /** Brings every loaded post up to date, quietly. `area` is `{lat, lng, radiusKm}`. */
        revalidate: (filter, area) =>
            load(filter, "revalidating", readList(api, feedPath(filter, area), shown(filter))),
        /** Starts again from the first page. */
        refresh: (filter, area) =>
            load(filter, "refreshing", readList(api, feedPath(filter, area), shown(filter), 0)),
        async loadMore(filter) {
            if (store.getState()[filter].activity === "revalidating") await latestLoads.get(filter);
            const { list, activity } = store.getState()[filter];
            if (list?.nextCursor && !activity) await load(filter, "loadingMore", readNextPage(api, list));
        },
    };
}
