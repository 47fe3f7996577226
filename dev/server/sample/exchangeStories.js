import { later } from "@goodturn/rules/time";
import { confirmHandover, proposeHandover } from "../../../server/actions/exchanges/handovers.js";
import { writeReference } from "../../../server/actions/exchanges/references.js";
import { confirmValuation, proposeValuation } from "../../../server/actions/exchanges/valuations.js";
import { food, item, spanOf, swap } from "./script.js";

/** A deed that calls one of the exchange's actions with `inputOf(detail, exchangeSoFar, now)`. */
const deed =
    (action, inputOf) =>
    async (context, { member }, story, detail) => {
        const input = inputOf(detail, story.exchange, context.clock.now());
        story.exchange = await action(context, member, story.response.id, input);
    };

const proposesTime = deed(proposeHandover, ([span, place], _exchange, now) => ({
    startsAt: new Date(later(now, spanOf(span)).setHours(15, 0, 0, 0)).toISOString(),
    place,
}));
const confirmsTime = deed(confirmHandover, (_detail, { handover }) => ({ proposalId: handover.id }));
const proposesValue = deed(proposeValuation, ([given, received]) => ({ currency: "GBP", given, received }));
const agreesValue = deed(confirmValuation, (_detail, { valuation }) => ({ proposalId: valuation.id }));
const vouches = deed(writeReference, (sentence) => ({ wouldDealAgain: true, sentence }));

// prettier-ignore
export const EXCHANGE_STORIES = [
    [
        ["15d", "maya", "publishes", swap({
            title: "Team lunches for loyalty cards",
            description: "We're down to our last dozen stamp cards, and they still show the old opening hours.",
            offerText: "Lunch for three, on four Fridays",
            wantText: "A thousand loyalty cards, printed",
        })],
        ["14d", "ines", "responds", "A thousand cards on recycled board, in two colours"],
        ["13d 20h", "maya", "accepts"],
        ["13d", "ines", proposesValue, [13500, 14400]],
        ["12d 20h", "maya", agreesValue],
        ["3d 2h", "ines", "completes"],
        ["3d", "maya", "completes"],
        ["2d 23h", "maya", vouches, "Ready a day early, and she caught my spelling of cappuccino."],
        ["2d 20h", "ines", vouches, "Generous plates, and she never once made us feel like a tab."],
    ],
    [
        ["1d 1h", "maya", "publishes", food({
            title: "Closing-time pastries",
            description: "Whatever is left in the cabinet: mostly croissants, and a few almond slices.",
            quantity: "14 pastries",
            allergens: ["gluten", "eggs", "milk", "nuts"],
            pickupNote: "Side door. Bring a box if you have one.",
            lasts: "4h",
        })],
        ["1d", "noor", "responds", "Our volunteers would love these."],
        ["23h 50m", "maya", "accepts"],
        ["23h", "noor", "completes"],
        ["22h 50m", "maya", "completes"],
        ["22h", "noor", vouches, "Boxed, labelled and waiting by the door."],
    ],
    [
        ["3d", "winston", "publishes", item({
            title: "Oak offcuts, good for serving boards",
            description: "Planed on both sides and untreated. Too small for shelves and too good to burn.",
            quantity: "A crate",
        })],
        ["2d", "maya", "responds", "Just the thing for our cheese plates."],
        ["1d 20h", "winston", "accepts"],
        ["4h", "winston", proposesTime, ["2d 4h", "The yard behind the shop"]],
    ],
    [
        ["5d", "maya", "publishes", item({
            title: "Hessian coffee sacks",
            description: "Clean, dry and printed with the names of farms. People make cushions of them.",
            quantity: "20 sacks",
        })],
        ["4d", "leon", "responds", "I'll have the lot for my allotment."],
        ["3d 22h", "maya", "accepts"],
        ["3d 21h", "maya", proposesTime, ["2d", "Our side door"]],
        ["3d 18h", "leon", confirmsTime],
    ],
];
