import { isWithinRadius } from "@goodturn/rules/distance";
import { hasPassed } from "@goodturn/rules/time";
import { useMemo } from "react";
import { withQuery } from "../utils/paths";
import { typeOfFilter } from "../utils/postKinds";
import { useFeed } from "./useFeed";
import { useMember } from "./useMember";
import { useNow } from "./useNow";
import { useServerData } from "./useServerData";

/** Where the feed's posts are, newest first: all its pages, up to the map's limit. */
export function useMapPins(type) {
    const { lat, lng, radiusKm } = useMember();
    const feed = useFeed(type);
    const { data, error, isLoading, refresh } = useServerData(
        withQuery("/map/pins", { type: typeOfFilter(type) }),
    );

    // Until the pins have been read, the posts that the list holds stand in.
    const known = data?.items ?? feed.items;
    const now = useNow(known.map(({ expiresAt }) => expiresAt));
    const pins = useMemo(
        () =>
            known.filter(
                (pin) => !hasPassed(pin.expiresAt, now) && isWithinRadius({ lat, lng, radiusKm }, pin),
            ),
        [known, now, lat, lng, radiusKm],
    );

    return {
        pins,
        error,
        refresh,
        hasMore: (data ?? feed).hasMore,
        isLoading: isLoading && pins.length === 0,
    };
}
