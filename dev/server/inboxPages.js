import { html } from "@remix-run/html-template";
import { codeIn } from "./mailCatcher.js";

// prettier-ignore
const STYLE = html`<style>
    :root { color-scheme: light dark; --line: light-dark(#e2e8f0, #1e293b); --blue: light-dark(#2563eb, #60a5fa); }
    body { max-width: 44rem; margin: 2rem auto; padding: 0 1rem; font: 16px/1.5 system-ui, sans-serif; }
    h1 { line-height: 1.2; overflow-wrap: anywhere; }
    a, h1 span { color: var(--blue); }
    small { display: block; font-size: 14px; color: light-dark(#64748b, #94a3b8); }
    ol { padding: 0; }
    li, iframe, pre { box-sizing: border-box; margin: 12px 0; border: 2px solid var(--line); border-radius: 16px; }
    li { display: flex; align-items: center; gap: 1rem; padding: 12px 16px; }
    li:hover { border-color: var(--blue); }
    li a { flex: 1; color: inherit; text-decoration: none; overflow-wrap: anywhere; }
    code { font-size: 24px; font-weight: 700; letter-spacing: 2px; color: var(--blue); user-select: all; }
    iframe { width: 100%; height: 65vh; background: white; }
    pre { padding: 16px; font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
</style>`;

const page = ({ title, head, body }) =>
    String(
        html`<!doctype html>
            <html lang="en">
                <head>
                    <meta charset="utf-8" />
                    <meta name="viewport" content="width=device-width, initial-scale=1" />
                    <title>${title}</title>
                    ${STYLE} ${head}
                </head>
                <body>
                    <main>${body}</main>
                </body>
            </html>`,
    );

const envelope = ({ recipient, date }) =>
    html`<small>To ${recipient} at ${date.toLocaleTimeString("en-GB")}</small>`;

const row = (mail, index) =>
    html`<li>
        <a href="/mail/${index}"><strong>${mail.subject}</strong>${envelope(mail)}</a>
        <code>${codeIn(mail) ?? ""}</code>
    </li>`;

const NO_MAIL = html`<li>No mail yet. Ask for a sign-in code in the app, and it will appear here.</li>`;

export const listPage = (mails) =>
    page({
        title: "Goodturn inbox",
        head: html`<meta http-equiv="refresh" content="4" />`,
        body: html`<h1>LOCAL <span>INBOX</span></h1>
            <ol>
                ${mails.length > 0 ? mails.map(row).reverse() : NO_MAIL}
            </ol>`,
    });

const frame = (markup) =>
    html`<iframe
        title="The mail as HTML"
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcdoc="${`<base target="_blank">${markup}`}"
    ></iframe>`;

const attachment = ({ filename = "attachment", content }) =>
    html`<p><a download="${filename}" href="data:;base64,${content.toString("base64")}">${filename}</a></p>`;

export const letterPage = (mail) =>
    page({
        title: mail.subject,
        head: null,
        body: html`<a href="/">All mail</a>
            <h1>${mail.subject}</h1>
            ${envelope(mail)} ${mail.html ? frame(mail.html) : null}
            <pre>${mail.text ?? ""}</pre>
            ${mail.attachments.map(attachment)}`,
    });
