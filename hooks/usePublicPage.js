import { useServices } from "../context/ServicesContext";
import { showFailure } from "../utils/toast";

/** Gives a function that opens one of the rules' `PUBLIC_PAGES` in the phone's browser. */
export function usePublicPage() {
    const { openUrl, serverUrl } = useServices();
    return ({ path }) =>
        openUrl(serverUrl + path).catch(() => showFailure("We couldn't open a browser", serverUrl + path));
}
