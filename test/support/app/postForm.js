import { choose, fill } from "./gestures";

export const SWAP_INPUTS = {
    Title: "Coffee for bookkeeping",
    Description: "Our receipts are in a shoebox.",
    "I offer": "A month of coffee",
    "I want": "Someone to do my books",
};

export async function fillAll(inputs) {
    for (const [label, text] of Object.entries(inputs)) await fill(label, text);
}

/** Chooses a type, and fills in what every type asks for. */
export async function startPost(type) {
    await choose(type);
    await fillAll({ Title: "Before we close", Description: "Come to the back door." });
}
