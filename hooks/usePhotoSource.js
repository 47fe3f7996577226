import { useState } from "react";
import useSWR from "swr";
import { useAccount } from "../context/StoresContext";
import { useIsOffline } from "./useIsOffline";

/** An Image's `source` for a photo. Pass it `onError` too: what failed is tried again when the network returns. */
export function usePhotoSource(photo, size) {
    const { key, photos } = useAccount();
    const circumstances = [photo, size, useIsOffline()].join();
    const [failedIn, setFailedIn] = useState(null);
    if (failedIn && failedIn !== circumstances) setFailedIn(null);

    const { data, error } = useSWR(["photo", key, photo, size], () => photos.sourceOf(photo, size), {
        revalidateIfStale: false,
        shouldRetryOnError: true,
    });
    return {
        source: failedIn ? undefined : data,
        hasFailed: Boolean(failedIn || error),
        onError: () => setFailedIn(circumstances),
    };
}
