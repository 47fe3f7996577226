import { APP_SCHEME } from "@goodturn/rules/links";
import { html } from "@remix-run/html-template";

const PURPOSE = "Swap services, share surplus and ask for help among the businesses near you.";

const INVITATION = {
    label: "For local businesses",
    title: "Join your neighbours",
    note: "Sign in with your e-mail address and say where your business is.",
};

const POST = {
    label: "From a neighbour",
    title: "See this post in the app",
    note: "Posts are shown only to members. Join or sign in, and this one opens.",
};

const ANY_SCREEN = {
    label: "Waiting for you",
    title: "Continue in the app",
    note: "Open this link on the phone where you use Goodturn.",
};

const WORDS_BY_SCREEN = new Map([
    ["", INVITATION],
    ["post", POST],
]);

export const openAppButton = (href, label, look = "") =>
    html`<a class="button ${look}" href="${APP_SCHEME}://${href}">${label}</a>`;

const storeButton = (url, label) => url && html`<a class="button secondary" href="${url}">${label}</a>`;

/** What a link into the app shows in a browser. It reads nothing, so it can give nothing away. */
export function openAppPage({ APP_STORE_URL, PLAY_STORE_URL, CONTACT_EMAIL }, segments = []) {
    const { note, ...words } = WORDS_BY_SCREEN.get(segments[0] ?? "") ?? ANY_SCREEN;
    return {
        ...words,
        description: PURPOSE,
        body: html`<p><strong>${PURPOSE}</strong></p>
            <p>${note}</p>
            ${openAppButton(`/${segments.map(encodeURIComponent).join("/")}`, "Open Goodturn")}
            ${storeButton(APP_STORE_URL, "Get it for iPhone")}
            ${storeButton(PLAY_STORE_URL, "Get it for Android")}`,
        footer: html`Need a hand getting the app? Write to
            <a href="mailto:${CONTACT_EMAIL}">${CONTACT_EMAIL}</a>.`,
    };
}
