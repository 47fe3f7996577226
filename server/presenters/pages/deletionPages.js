import { DELETION_TERMS, PUBLIC_PAGES } from "@goodturn/rules/account";
import { html } from "@remix-run/html-template";
import { DELETION_SUMMARY, PAGE_LINKS } from "./policyPages.js";

const { path, title } = PUBLIC_PAGES.deletion;

export const CONFIRMATION_PATH = `${path}/confirm`;

const FRAME = { label: "Your data", footer: PAGE_LINKS };

const problemLine = (problem) => problem && html`<p class="error" role="alert">${problem}</p>`;

export const addressPage = ({ email = "", problem } = {}) => ({
    ...FRAME,
    title,
    body: html`<p>
            You don't need the app for this. We'll e-mail you a code to check that the account is yours.
        </p>
        <form method="post" action="${path}">
            <label for="email">E-mail address</label>
            <input id="email" name="email" type="email" autocomplete="email" value="${email}" required />
            ${problemLine(problem)}
            <button>Send code</button>
        </form>
        <h2>What happens</h2>
        ${DELETION_SUMMARY}`,
});

export const codePage = ({ email = "", problem }) => ({
    ...FRAME,
    title: "Confirm it's you",
    body: html`<p>We sent a code to <strong>${email}</strong>. Deleting your account can't be undone.</p>
        <form method="post" action="${CONFIRMATION_PATH}">
            <input name="email" type="hidden" value="${email}" />
            <label for="code">Code</label>
            <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
            ${problemLine(problem)}
            <button class="danger">Delete my account</button>
        </form>
        <a class="button secondary" href="${path}">Start again</a>`,
});

export const REQUESTED_PAGE = {
    ...FRAME,
    title: "Your account is being deleted",
    body: html`<p>${DELETION_TERMS.removed}</p>`,
};

export const NO_ACCOUNT_PAGE = {
    ...FRAME,
    title: "There is nothing to delete",
    body: html`<p>No Goodturn account has this address.</p>
        <a class="button secondary" href="${path}">Try another address</a>`,
};
