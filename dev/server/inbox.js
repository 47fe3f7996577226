import { once } from "node:events";
import express from "express";
import { letterPage, listPage } from "./inboxPages.js";

// A mail's frame inherits this, so nothing in a mail can run or call out.
const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'none'";

// Another site could point a name of its own at loopback, and read the codes.
const OWN_NAMES = ["localhost", "127.0.0.1"];

/** A page on loopback that shows what the mail catcher has caught. */
export async function startInbox({ port, mails }) {
    const inbox = express()
        .use((request, response, next) => {
            response.set({ "Content-Security-Policy": POLICY, "Cache-Control": "no-store" });
            return OWN_NAMES.includes(request.hostname) ? next() : response.sendStatus(403);
        })
        .get("/", (_request, response) => response.send(listPage(mails)))
        .get("/mail/:index", ({ params }, response) => {
            const mail = mails[Number(params.index)];
            return mail ? response.send(letterPage(mail)) : response.redirect("/");
        });

    const listener = inbox.listen(port, "127.0.0.1");
    await once(listener, "listening");
    return {
        port: listener.address().port,
        stop() {
            listener.close().closeAllConnections();
            return once(listener, "close");
        },
    };
}
