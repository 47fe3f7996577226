import { appLink } from "@goodturn/rules/links";
import { useServices } from "../context/ServicesContext";
import { showToast } from "../utils/toast";

const FAILED = {
    title: "We couldn't share that",
    message: "Please try again.",
    tone: "red",
    icon: "alert-circle",
};

/** Gives a function that opens the share sheet with `{title, message}` and a link to the screen at `href`. */
export function useShareLink() {
    const { share, serverUrl } = useServices();
    return ({ href, ...words }) =>
        share({ ...words, url: appLink(serverUrl, href) }).catch(() => showToast(FAILED));
}
