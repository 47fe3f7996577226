import { webPage } from "../presenters/pages/webPage.js";

/** The `reply` of a route whose `handle` returns the parts of a web page, and perhaps a `status`. */
export const replyWithPage = (response, { status = 200, ...page }) =>
    response
        .status(status)
        .type("html")
        .send(String(webPage(page)));
