import { NOTIFY_TOGGLES } from "@goodturn/rules/notices";
import { html } from "@remix-run/html-template";
import { openAppButton } from "./openAppPage.js";

const label = "E-mail settings";

const SETTINGS_BUTTON = openAppButton("/screens/notifications", "Open settings in the app", "secondary");

const toggleSummary = (toggle) =>
    html`<p class="panel">
        <strong>${NOTIFY_TOGGLES[toggle].label}</strong><br /><span class="muted"
            >${NOTIFY_TOGGLES[toggle].detail}</span
        >
    </p>`;

export const confirmUnsubscribePage = (toggle) => ({
    label,
    title: "Turn this one off?",
    body: html`${toggleSummary(toggle)}
        <p>Your other e-mails from Goodturn stay as they are.</p>
        <form method="post"><button>Unsubscribe</button></form>
        ${SETTINGS_BUTTON}`,
});

export const unsubscribedPage = (toggle) => ({
    label,
    title: "You're unsubscribed",
    body: html`${toggleSummary(toggle)}
        <p>We won't e-mail you about this again. You can turn it back on in the app.</p>
        ${SETTINGS_BUTTON}`,
});

export const BROKEN_LINK_PAGE = {
    status: 404,
    label,
    title: "This link doesn't work",
    body: html`<p>
            Part of it may be missing. You can change your e-mails in the app, under Profile and then
            Notifications.
        </p>
        ${SETTINGS_BUTTON}`,
};
