import { appLink } from "@goodturn/rules/links";
import { useServices } from "../context/ServicesContext";
import { showFailure } from "../utils/toast";

/** Gives a function that opens the share sheet with `{title, message}` and a link to the screen at `href`. */
export function useShareLink() {
    const { share, serverUrl } = useServices();
    return ({ href, ...words }) =>
        share({ ...words, url: appLink(serverUrl, href) }).catch(() =>
            showFailure("We couldn't share that", "Please try again."),
        );
}
