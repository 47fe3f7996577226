import { useLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { routeOfLink } from "../utils/links";

const ON_THE_WAY_IN = /^\/(welcome|setup|screens\/sign-in)?([?#]|$)/;

/** Holds a link that arrives before the member is let in, and follows it once they are. */
export function useLinkAfterSignIn(status) {
    const url = useLinkingURL();
    const link = useRef({ url: null, isWaiting: false });

    useEffect(() => {
        if (!url || status === "restoring") return;
        if (url !== link.current.url) link.current = { url, isWaiting: status !== "signedIn" };
        if (status !== "signedIn" || !link.current.isWaiting) return;

        link.current.isWaiting = false;
        const route = routeOfLink(url);
        if (!ON_THE_WAY_IN.test(route)) router.push(route);
    }, [url, status]);
}
