import { DAY, HOUR, later } from "@goodturn/rules/time";
import { randomUUID } from "node:crypto";

export const PROFILE = {
    displayName: "Ada Okafor",
    businessName: "Corner Café",
    category: "food",
    servicesOffered: "Coffee, cake and catering",
    lat: 51.4416,
    lng: -2.6036,
    atHome: false,
};

export const OFFER = "I can photograph your menu";

const POSTS = {
    swap: () => ({ title: "Lunch for a logo", offerText: "A week of lunches", wantText: "A new logo" }),
    share: () => ({ title: "Six café chairs", itemKind: "item", quantity: "6 chairs" }),
    food: () => ({
        title: "Sourdough loaves",
        quantity: "8 loaves",
        bestBefore: later(new Date(), 5 * HOUR),
    }),
    help: () => ({ title: "Move a fridge", urgency: "normal", neededBy: later(new Date(), 2 * DAY) }),
};

/** A valid post: a swap, unless `fields` names another `type`. */
export function postFields({ type = "swap", ...fields } = {}) {
    const usual = POSTS[fields.itemKind === "food" ? "food" : type]();
    return { type, description: "Pop in any weekday to talk it over.", ...usual, ...fields };
}

/** Signs a member up, and returns their record with ways to act as them. All of it is synchronous. */
export function addNeighbour(server, { email = `${randomUUID()}@example.com`, ...fields } = {}) {
    const token = randomUUID();
    const request = (method, path, body) => server.answer({ method, path, token, body });
    server.db.sessions.set(token, email);
    request("PUT", "/members/me", { ...PROFILE, ...fields });
    // Also sets what no member may set for themselves, such as `role` and `status`.
    const member = Object.assign(server.db.members.at(-1), fields);

    return {
        ...member,
        token,
        request,
        post: (post) => request("POST", "/posts", postFields(post)),
        respond: (post, offerText = OFFER) => request("POST", `/posts/${post.id}/responses`, { offerText }),
        act: (action, response) => request("PATCH", `/responses/${response.id}`, { action }),
        say: ({ id: conversationId }, body) =>
            request("FRAME", "/message", {
                type: "message",
                id: randomUUID(),
                conversationId,
                kind: "text",
                body,
            }),
    };
}
