import { withoutLinkPrefix } from "../utils/links";

/** The router asks this of every link that the phone hands to the app, on a cold start too. */
export const redirectSystemPath = ({ path }) => withoutLinkPrefix(path);
