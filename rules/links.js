export const APP_SCHEME = "goodturn";

/** On the server's address, the paths beneath this one belong to the app's screens and not to the API. */
export const APP_LINK_PREFIX = "/open";

/** A link that opens one of the app's screens, or a web page where the app is not installed. */
export const appLink = (serverUrl, href = "/") => `${serverUrl}${APP_LINK_PREFIX}${href}`;
