import { html } from "@remix-run/html-template";
import { DARK, LIGHT, TYPEFACES } from "../brand.js";

export const FONT_WEIGHTS = ["400", "700"];

const fontFace = (weight) =>
    `@font-face { font-family: Space Grotesk; font-weight: ${weight}; font-display: swap; src: url(/fonts/${weight}) }`;

const variables = (colours) =>
    Object.entries(colours)
        .map(([name, colour]) => `--${name}: ${colour};`)
        .join(" ");

const STYLES = `
    ${FONT_WEIGHTS.map(fontFace).join("\n")}
    :root { color-scheme: light dark; ${variables(LIGHT)} }
    @media (prefers-color-scheme: dark) { :root { ${variables(DARK)} } }
    * { box-sizing: border-box }
    body { max-width: 42rem; margin: 0 auto; padding: 1.5rem 1rem; background: var(--page); color: var(--ink);
        font: 1rem/1.5 ${TYPEFACES}; overflow-wrap: break-word }
    header, h1, .label, label, button, .button { font-weight: 700; text-transform: uppercase }
    header { margin: 0 0.5rem 1rem; font-size: 1.25rem }
    header span, .label, a { color: var(--accent) }
    main { padding: 1.5rem; border: 1px solid var(--line); border-radius: 2rem; background: var(--card) }
    footer { margin: 1rem 0.5rem }
    h1 { margin: 0.25rem 0 1.25rem; font-size: 1.875rem; line-height: 1.15 }
    h1::after { content: ""; display: block; width: 2.5rem; margin-top: 0.75rem; border-top: 4px solid var(--accent) }
    h2 { margin: 2rem 0 0.5rem; font-size: 1.25rem; line-height: 1.3 }
    ul { padding-left: 1.25rem }
    li { margin: 0.5rem 0 }
    .label, label { display: block; margin: 0; font-size: 0.75rem; letter-spacing: 0.12em }
    label { margin: 1rem 0 0.5rem }
    label, footer, .muted { color: var(--muted) }
    footer, .muted { font-size: 0.875rem }
    .error { color: var(--danger); font-weight: 700 }
    input, .panel { width: 100%; padding: 0.875rem 1rem; border: 2px solid var(--line); border-radius: 1rem;
        background: var(--page); color: inherit; font: inherit }
    button, .button { display: block; width: 100%; margin-top: 1rem; padding: 0.875rem; border: 2px solid transparent;
        border-radius: 1.5rem; background: ${LIGHT.accent}; color: white; font-family: inherit; font-size: 0.875rem;
        line-height: 1.5; letter-spacing: 0.12em; text-align: center; text-decoration: none; cursor: pointer }
    .secondary { border-color: var(--line); background: none; color: inherit }
    .danger { background: ${LIGHT.danger} }`;

/** A whole web page. `body` and `footer` are made with the `html` tag, which escapes what is put into it. */
export const webPage = ({ label, title, description, body, footer }) =>
    html`<!doctype html>
        <html lang="en">
            <head>
                <meta charset="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <title>${title} · Goodturn</title>
                <meta property="og:title" content="${title} · Goodturn" />
                ${description && html`<meta name="description" property="og:description" content="${description}" />`}
                <style>
                    ${html.raw`${STYLES}`}
                </style>
            </head>
            <body>
                <header>Good<span>turn</span></header>
                <main>
                    <p class="label">${label}</p>
                    <h1>${title}</h1>
                    ${body}
                </main>
                ${footer && html`<footer>${footer}</footer>`}
            </body>
        </html>`;
