import { listPostMatches } from "../../../server/actions/matches/list.js";
import { answerRing } from "../../../server/actions/rings/answer.js";
import { proposeRing } from "../../../server/actions/rings/propose.js";
import { swap } from "./script.js";

async function proposesRing(context, { member }, story) {
    const { items } = await listPostMatches(context, member, story.post.id, { limit: 30 });
    const { posts } = items.find(({ kind }) => kind === "ring");
    story.ring = await proposeRing(context, member, story.post.id, { postIds: posts.map(({ id }) => id) });
}

const agrees = (context, { member }, story) => answerRing(context, member, story.ring.id, "agree");

// prettier-ignore
export const MATCH_STORIES = [
    // With these two, the café's swap of breakfasts for photos has a ring and a one-way match.
    [["1d 2h", "callum", "publishes", swap({
        title: "Photos of your shop for a bike service",
        description: "I photograph every sign that I paint and have become rather good at it. The bike that carries my ladders has not been so well looked after.",
        offerText: "Photos of your shop, products or menu",
        wantText: "A full service for my cargo bike",
    })]],
    [["20h", "carys", "publishes", swap({
        title: "A bike service for morning coffee",
        description: "The workshop kettle has died, and we have decided that we deserve better anyway.",
        offerText: "A full bike service, parts at cost",
        wantText: "Coffee for two mechanics, for a month",
    })]],
    [
        ["7d 4h", "winston", "publishes", swap({
            title: "Sharp knives for a tidy beard",
            description: "I can put an edge on anything but have never mastered a razor.",
            offerText: "All your knives sharpened, twice a year",
            wantText: "A beard trim every month",
        })],
        ["7d", "kemal", "publishes", swap({
            title: "Beard trims for something sweet",
            description: "The shop turns ten next month and the regulars are expecting to be fed.",
            offerText: "Beard trims and hot towel shaves",
            wantText: "A birthday cake for forty",
        })],
        ["6d 9h", "maya", "publishes", swap({
            title: "A big cake for sharp knives",
            description: "We are now squashing tomatoes rather than slicing them.",
            offerText: "A celebration cake, any size",
            wantText: "Fourteen kitchen knives sharpened",
        })],
        ["6d 8h", "maya", proposesRing],
        ["6d 2h", "kemal", agrees],
        ["5d 21h", "winston", agrees],
    ],
    [
        ["4d 3h", "stan", "publishes", swap({
            title: "A tip run for a box of veg",
            description: "The doctor says that a pasty is not a vegetable.",
            offerText: "A van load of rubbish taken to the tip",
            wantText: "A weekly veg box for a month",
        })],
        ["3d 20h", "maya", "publishes", swap({
            title: "Our back room for a cleared cellar",
            description: "Three owners' worth of broken chairs live down there, and I would like to keep flour in it.",
            offerText: "Our back room for a meeting, one evening",
            wantText: "The junk in our cellar taken away",
        })],
        ["9h", "arthur", "publishes", swap({
            title: "Veg boxes for somewhere to meet",
            description: "Our twelve growers get together once a year, and last time we stood in the cold store.",
            offerText: "Four weekly veg boxes",
            wantText: "A room for our growers' meeting",
        })],
        ["8h", "arthur", proposesRing],
        ["6h", "stan", agrees],
    ],
];
