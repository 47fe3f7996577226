import { readFileSync } from "node:fs";
import { load } from "js-yaml";
import { arrangeMatches } from "../../server/trades/arrange.js";
import { readSwap } from "../../server/trades/fit.js";

const ONE_STREET = { lat: 0, lng: 0, radiusKm: 1 };

const swapOf = (id, texts) => ({ id, authorId: id, ...ONE_STREET, ...readSwap(texts) });

/**
 * Scores a JSON or YAML list of `{want, offer}` with all of its offers posted in one street.
 * `offer` is null for a want that none of them fits, and `want` may be a list.
 */
export function scorePhrasings(file) {
    const pairs = load(readFileSync(file, "utf8"));
    const offerTexts = new Set(pairs.flatMap(({ offer }) => offer ?? []));
    const offers = [...offerTexts].map((offerText) => swapOf(offerText, { offerText }));

    const results = pairs.flatMap(({ want, offer }) =>
        [want].flat().map((wantText) => {
            const [best] = arrangeMatches(swapOf("own", { wantText }), offers);
            return { want: wantText, offer, suggested: best?.supplier.id ?? null };
        }),
    );
    const answerable = results.filter(({ offer }) => offer);
    const unanswerable = results.filter(({ offer }) => !offer);

    return {
        offerCount: offers.length,
        rightFirst: {
            count: answerable.filter(({ offer, suggested }) => suggested === offer).length,
            of: answerable.length,
        },
        wronglySuggested: {
            count: unanswerable.filter(({ suggested }) => suggested).length,
            of: unanswerable.length,
        },
        mistakes: results.filter(({ offer, suggested }) => suggested !== offer),
    };
}
