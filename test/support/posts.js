import { DAY, HOUR, later } from "@goodturn/rules/time";

export const swapPost = (fields) => ({
    type: "swap",
    title: "Coffee for bookkeeping",
    description: "Our receipts are in a shoebox and the year ends soon.",
    offerText: "A month of morning coffee",
    wantText: "Someone to do my books",
    ...fields,
});

export const itemPost = (fields) => ({
    type: "share",
    title: "Six café chairs",
    description: "Solid beech, a little scuffed. Collect from the back door.",
    itemKind: "item",
    quantity: "6",
    ...fields,
});

export const foodPost = (now, fields) =>
    itemPost({
        title: "Today's sourdough",
        description: "Baked this morning, and ours to give before we close.",
        itemKind: "food",
        quantity: "8 loaves",
        bestBefore: later(now, 2 * HOUR).toISOString(),
        ...fields,
    });

export const helpPost = (now, fields) => ({
    type: "help",
    title: "Help moving a counter",
    description: "It needs three people and about twenty minutes.",
    urgency: "normal",
    neededBy: later(now, 2 * DAY).toISOString(),
    ...fields,
});

export const idsOf = (records) => records.map(({ id }) => id);
