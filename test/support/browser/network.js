import { WEB_EXPORT } from "./webExport.js";

function serveFromDisk(route) {
    const request = route.request();
    const path = request.isNavigationRequest() ? "/index.html" : new URL(request.url()).pathname;
    const isPartOfApp = /^\/(index\.html|_expo|assets)\b/.test(path);
    return isPartOfApp ? route.fulfill({ path: WEB_EXPORT + decodeURIComponent(path) }) : route.fallback();
}

async function setOffline(page, isOffline) {
    await page.context().setOffline(isOffline);
    // NetInfo listens for this event, which Chromium's headless shell does not send.
    await page.evaluate(() => navigator.connection.dispatchEvent(new Event("change")));
}

/** Cuts a phone's network. The app can still be restarted with `page.reload()`, as an installed one can. */
export async function goOffline(page) {
    // Chromium takes a page that came from disk for a public one, which needs leave to reach localhost.
    await page.context().grantPermissions(["local-network-access"]);
    await page.route("**", serveFromDisk);
    await setOffline(page, true);
}

export async function goOnline(page) {
    await setOffline(page, false);
    await page.unroute("**", serveFromDisk);
}

/** Makes each of the server's replies and frames wait for `delay()`. The app's own files are on the phone. */
export async function delayReplies(page, delay) {
    await page.route("**", async (route) => {
        if (["fetch", "xhr"].includes(route.request().resourceType())) await delay();
        await route.fallback();
    });
    await page.routeWebSocket("**/ws", (socket) =>
        socket.connectToServer().onMessage((frame) => delay().then(() => socket.send(frame))),
    );
}
