import express from "express";
import { tryPort } from "../../../dev/server/ports.js";
import { startTestServer } from "../testServer.js";
import { WEB_EXPORT } from "./webExport.js";

// The policy is for the server's own pages. The app is no page of the server's on a phone.
const withoutPolicy = (response) => response.removeHeader("Content-Security-Policy");

function openAppOnNavigation(request, response, next) {
    if (request.hostname !== "localhost" || request.get("Sec-Fetch-Mode") !== "navigate") return next();
    withoutPolicy(response);
    response.sendFile("index.html", { root: WEB_EXPORT });
}

/** A test server that also serves the app. A browser finds the app at `appUrl`, and the server's own pages at `url`. */
export async function startAppServer() {
    // Passkeys and links in mail need the address before the server starts.
    const port = await tryPort(0);
    const appUrl = `http://localhost:${port}`;
    const server = await startTestServer({
        settings: { PORT: port, PUBLIC_URL: appUrl },
        transport: {
            admits: () => true,
            middleware: [
                express.static(WEB_EXPORT, { index: false, setHeaders: withoutPolicy }),
                openAppOnNavigation,
            ],
        },
    });
    return Object.assign(server, { appUrl });
}
