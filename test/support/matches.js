import { join, newStreet } from "./members.js";
import { idsOf, swapPost } from "./posts.js";

/** One offer and one want for each of a few services, with no word in common where a trade is known. */
export const SERVICES = {
    books: { offer: "Monthly bookkeeping", want: "Someone to do my books" },
    photos: { offer: "A half-day photo shoot", want: "Headshots for my plumbing firm" },
    plumbing: { offer: "Any plumbing job", want: "Fix a leaking tap" },
    web: { offer: "WordPress builds", want: "A website for my café" },
    falconry: { offer: "Falconry displays", want: "Falconry at our open day" },
};

export const swapOf = (gives, wants) =>
    swapPost({ offerText: SERVICES[gives].offer, wantText: SERVICES[wants].want });

/** A new member with one swap, `member.swap`. */
export async function joinWithSwap(server, profile, gives, wants) {
    const member = await join(server, profile);
    return { ...member, swap: await member.publish(swapOf(gives, wants)) };
}

export const matchesOf = (member) => member.getAll(`/posts/${member.swap.id}/matches`);

export const matchKindsOf = async (member) => (await matchesOf(member)).map(({ kind }) => kind);

/** Three neighbours who make a ring: Ada supplies Ben, Ben supplies Cy, and Cy supplies Ada. */
export async function joinRing(server, street = newStreet()) {
    const seat = (displayName, businessName, ...swap) =>
        joinWithSwap(server, { ...street, displayName, businessName }, ...swap);
    return {
        street,
        ada: await seat("Ada", "Ada's Ledgers", "books", "plumbing"),
        ben: await seat("Ben", "Ben's Lens", "photos", "books"),
        cy: await seat("Cy", "Cy's Pipes", "plumbing", "photos"),
    };
}

export async function proposeRing(member) {
    const { posts } = (await matchesOf(member)).find(({ kind }) => kind === "ring");
    return member.post(`/posts/${member.swap.id}/rings`, { postIds: idsOf(posts) });
}

export const answerRing = (member, ring, action) => member.patch(`/rings/${ring.id}`, { action });

export const ringFor = (member, { id }) => member.get(`/rings/${id}`);

export const stateFor = async (member, ring) => (await ringFor(member, ring)).state;

export const tryAnswer = (member, ring, action) => member.request("PATCH", `/rings/${ring.id}`, { action });

export const tryProposal = (member, supplier, receiver) =>
    member.request("POST", `/posts/${member.swap.id}/rings`, {
        postIds: [supplier.swap.id, receiver.swap.id],
    });

export async function proposedRing(server) {
    const members = await joinRing(server);
    return { ...members, ring: await proposeRing(members.ada) };
}

/** `legs` holds each member's response, the one by which they give. */
export async function agreedRing(server) {
    const { ring, ...members } = await proposedRing(server);
    await answerRing(members.ben, ring, "agree");
    await answerRing(members.cy, ring, "agree");
    const legOf = async (member) => (await member.getAll("/members/me/responses"))[0];
    const legs = {
        ada: await legOf(members.ada),
        ben: await legOf(members.ben),
        cy: await legOf(members.cy),
    };
    return { ...members, ring, legs };
}
