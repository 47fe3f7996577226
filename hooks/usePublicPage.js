import { useServices } from "../context/ServicesContext";
import { showToast } from "../utils/toast";

/** Gives a function that opens one of the rules' `PUBLIC_PAGES` in the phone's browser. */
export function usePublicPage() {
    const { openUrl, serverUrl } = useServices();
    return ({ path }) =>
        openUrl(serverUrl + path).catch(() =>
            showToast({
                title: "We couldn't open a browser",
                message: serverUrl + path,
                tone: "red",
                icon: "alert-circle",
            }),
        );
}
