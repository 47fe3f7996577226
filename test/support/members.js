import { randomUUID } from "node:crypto";
import { EARTH_RADIUS_KM, toDegrees } from "@goodturn/rules/distance";
import { coverCircle } from "@goodturn/rules/geohash";
import { codeIn } from "../../dev/server/mailCatcher.js";
import { createCaller } from "./caller.js";
import { swapPost } from "./posts.js";

let streetsUsed = 0;

/** A point far from every earlier one, so that tests which share a server do not see each other's posts. */
export function newStreet() {
    streetsUsed += 1;
    return { lat: 30.1234 + (streetsUsed % 50) * 0.5, lng: -100.4321 + Math.floor(streetsUsed / 50) };
}

export function forgetStreets() {
    streetsUsed = 0;
}

export const northOf = ({ lat, lng }, km) => ({ lat: lat + toDegrees(km / EARTH_RADIUS_KM), lng });

export const newAddress = () => `owner-${randomUUID()}@example.com`;

export const latestCode = (server, email) =>
    codeIn(server.mails.findLast((mail) => mail.recipient === email.trim().toLowerCase() && codeIn(mail)));

/** A session with no profile yet, opened with a real e-mailed code. */
export async function signIn(server, email = newAddress()) {
    const visitor = createCaller(server);
    await visitor.post("/auth/email/start", { email });
    const { token } = await visitor.post("/auth/email/verify", { email, code: latestCode(server, email) });
    return { ...createCaller(server, token), email };
}

export const profileOf = (fields) => ({
    displayName: "Sam",
    businessName: "Corner Café",
    category: "food",
    servicesOffered: "Coffee and cakes",
    lat: 51.4545,
    lng: -2.5879,
    atHome: false,
    ...fields,
});

/** A signed-in member with a profile, and the everyday things that members do. */
export const join = async (server, { email, ...fields } = {}) =>
    withProfile(await signIn(server, email), fields);

export async function withProfile(caller, fields) {
    let profile = await caller.put("/members/me", profileOf(fields));

    return {
        ...caller,
        id: profile.id,
        update: async (changes) => (profile = await caller.put("/members/me", { ...profile, ...changes })),
        publish: (post = swapPost()) => caller.post("/posts", post),
        respond: (post, offerText = "A month of bookkeeping") =>
            caller.post(`/posts/${post.id}/responses`, { offerText }),
        act: (response, action) => caller.patch(`/responses/${response.id}`, { action }),
        feed: (query = "") =>
            caller.getAll(
                `/posts?geohash=${coverCircle(profile, profile.radiusKm)}&withinRadius=true${query}`,
            ),
    };
}

/** Several members on one street of their own. */
export function joinStreet(server, count, street = newStreet()) {
    return Promise.all(Array.from({ length: count }, () => join(server, street)));
}

/** Two neighbours, one with a pending response to the other's post. */
export async function startChat(server, fields) {
    const [author, responder] = await joinStreet(server, 2);
    const post = await author.publish(fields);
    return { author, responder, post, response: await responder.respond(post) };
}
