import { APP_LINK_PREFIX } from "@goodturn/rules/links";

// What precedes the path in a web link, an Expo Go link, and one with the app's own scheme.
const BEFORE_PATH = /^(https?:\/\/[^/?#]+|exps?:\/\/[^/?#]+(\/--)?|[\w.+-]+:)\/*/;

const PREFIXED = new RegExp(`^(https?://[^/?#]+)?${APP_LINK_PREFIX}(/|(?=[?#]|$))`);

/** Links in mail and shared links carry a prefix that keeps them apart from the API. No route has it. */
export const withoutLinkPrefix = (url) => url.replace(PREFIXED, "$1/");

/** The route that a link into the app leads to. */
export const routeOfLink = (url) => withoutLinkPrefix(url).replace(BEFORE_PATH, "/");
