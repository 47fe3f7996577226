// What precedes the path in a web link, an Expo Go link, and one with the app's own scheme.
const BEFORE_PATH = /^(https?:\/\/[^/?#]+|exps?:\/\/[^/?#]+(\/--)?|[\w.+-]+:)\/*/;

/** The route that a link into the app leads to. */
export const routeOfLink = (url) => url.replace(BEFORE_PATH, "/");
