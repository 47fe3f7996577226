import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { notFound } from "../errors.js";
import { FONT_WEIGHTS } from "../presenters/pages/webPage.js";

const { resolve } = createRequire(import.meta.url);

const FONTS = new Map(
    FONT_WEIGHTS.map((weight) => [
        weight,
        readFileSync(resolve(`@fontsource/space-grotesk/files/space-grotesk-latin-${weight}-normal.woff2`)),
    ]),
);

/** The web pages' typeface comes from this server, so that reading one tells no third party. */
export const fontRoutes = [
    {
        method: "GET",
        path: "/fonts/:weight",
        access: "anyone",
        handle(_context, { params }) {
            if (!FONTS.has(params.weight)) throw notFound("font");
            return FONTS.get(params.weight);
        },
        reply: (response, font) => response.set("Cache-Control", "max-age=2592000").type("woff2").send(font),
    },
];
