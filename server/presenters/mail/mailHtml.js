import { html } from "@remix-run/html-template";
import { DARK, LIGHT, TYPEFACES } from "../brand.js";

// Many mail programs drop style sheets, so the light look is inline and the classes only add the dark one.
const CAPITALS = "font-weight:700;letter-spacing:1.5px;text-transform:uppercase";
const PANEL = `margin:16px 0 0;padding:14px 16px;border-radius:16px;border:1px solid ${LIGHT.line};background:${LIGHT.page}`;

const STYLES = {
    body: `margin:0;padding:0;background:${LIGHT.page}`,
    frame: "max-width:560px;table-layout:fixed",
    column: `padding:24px 16px;font:16px/24px ${TYPEFACES};color:${LIGHT.ink};overflow-wrap:break-word`,
    wordmark: `margin:0 8px 16px;font-size:20px;${CAPITALS};letter-spacing:0`,
    accent: `color:${LIGHT.accent}`,
    card: `padding:24px;border-radius:28px;border:1px solid ${LIGHT.line};background:${LIGHT.card}`,
    label: `margin:0;font-size:12px;${CAPITALS};color:${LIGHT.accent}`,
    heading: "margin:6px 0 14px;font-size:24px;line-height:30px",
    rule: `width:40px;border-top:4px solid ${LIGHT.accent}`,
    lead: "margin:16px 0 0;font-size:18px;font-weight:700",
    paragraph: "margin:12px 0 0;white-space:pre-line",
    code: `${PANEL};font-size:34px;line-height:48px;font-weight:700;letter-spacing:8px;text-align:center`,
    facts: `${PANEL};padding-top:4px`,
    factName: `margin:10px 0 0;font-size:12px;${CAPITALS};color:${LIGHT.muted}`,
    link: `font-weight:700;text-decoration:none;color:${LIGHT.accent}`,
    detail: `margin:0;font-size:14px;line-height:20px;color:${LIGHT.muted}`,
    button: `display:block;margin:24px 0 0;padding:14px;border-radius:24px;background:${LIGHT.accent};color:#ffffff;font-size:14px;${CAPITALS};text-align:center;text-decoration:none`,
    footnote: `margin:16px 8px 0;font-size:14px;line-height:20px;color:${LIGHT.muted}`,
};

const DARK_STYLES = `@media (prefers-color-scheme: dark) {
    .page, .panel { background: ${DARK.page} !important; color: ${DARK.ink} !important }
    .card { background: ${DARK.card} !important }
    .card, .panel { border-color: ${DARK.line} !important }
    .muted { color: ${DARK.muted} !important }
    .accent { color: ${DARK.accent} !important }
}`;

const paragraph = (text) => html`<p style="${STYLES.paragraph}">${text}</p>`;

const fact = ([name, value]) =>
    html`<p class="muted" style="${STYLES.factName}">${name}</p>
        <div>${value}</div>`;

const linkPanel = ({ label, detail, url }) =>
    html`<div class="panel" style="${PANEL}">
        <a class="accent" href="${url}" style="${STYLES.link}">${label}</a>
        <p class="muted" style="${STYLES.detail}">${detail}</p>
    </div>`;

const card = ({ label, heading, lead, code, paragraphs, facts, links, button }) =>
    html`<div class="card" style="${STYLES.card}">
        <p class="accent" style="${STYLES.label}">${label}</p>
        <h1 style="${STYLES.heading}">${heading}</h1>
        <div style="${STYLES.rule}"></div>
        ${lead && html`<p style="${STYLES.lead}">${lead}</p>`}
        ${code && html`<p class="panel" style="${STYLES.code}">${code}</p>`} ${paragraphs.map(paragraph)}
        ${facts.length > 0 ? html`<div class="panel" style="${STYLES.facts}">${facts.map(fact)}</div>` : null}
        ${links.map(linkPanel)}
        ${button && html`<a href="${button.url}" style="${STYLES.button}">${button.label}</a>`}
    </div>`;

const footer = ({ footnote, unsubscribeUrl }) =>
    html`<p class="muted" style="${STYLES.footnote}">
        ${footnote}
        ${unsubscribeUrl && html`<a href="${unsubscribeUrl}" style="color:inherit">Unsubscribe</a>`}
    </p>`;

export const mailHtml = (mail) =>
    html`<!doctype html>
        <html lang="en">
            <head>
                <meta charset="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <meta name="color-scheme" content="light dark" />
                <title>${mail.heading}</title>
                <style>
                    ${DARK_STYLES}
                </style>
            </head>
            <body class="page" style="${STYLES.body}">
                <table
                    role="presentation"
                    align="center"
                    width="100%"
                    cellspacing="0"
                    style="${STYLES.frame}"
                >
                    <tr>
                        <td class="page" style="${STYLES.column}">
                            <p style="${STYLES.wordmark}">
                                Good<span class="accent" style="${STYLES.accent}">turn</span>
                            </p>
                            ${card(mail)} ${footer(mail)}
                        </td>
                    </tr>
                </table>
            </body>
        </html>`;
