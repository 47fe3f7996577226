import { isListed } from "@goodturn/rules/postLife";
import { hasFallenThrough } from "@goodturn/rules/rings";
import { findMatches, postIdsOf } from "../../matches/find.js";
import { readRing } from "../../rings/read.js";

const onOwnPost =
    (titleOf, body) =>
    ({ actor, details }) => ({
        title: titleOf(actor.businessName),
        body,
        href: `/post/${details.ownPostId}/matches`,
    });

const matchMail = (action, content) => ({
    action,
    content,
    async stillMatters({ post, details, now }, { db }) {
        return isListed(post, now) && isListed(await db.Post.findByPk(details.ownPostId), now);
    },
});

const pairContent = ({ post }) => ({ facts: { "They offer": post.offerText, "They want": post.wantText } });

/** The reader's seat comes first, and each gives to the next. */
const termsOf = ([own, receiver, supplier]) => ({
    facts: {
        "You get": `“${supplier.gives}” from ${supplier.member.businessName}`,
        "You give": `“${own.gives}” to ${receiver.member.businessName}`,
    },
});

/** The ring is looked for again, so that the mail names no third member who has since dropped out. */
async function foundRingContent({ member, postId, details }, context) {
    const { Post } = context.db;
    const post = await Post.findByPk(details.ownPostId);
    const { matches } = await findMatches(context, { post, author: member });
    const ring = matches.find((match) => match.kind === "ring" && postIdsOf(match).includes(postId));
    if (!ring) return null;

    const posts = await Promise.all(
        [post, ring.receiver, ring.supplier].map(({ id }) => Post.findByPk(id, { include: "author" })),
    );
    return termsOf(posts.map(({ author, offerText }) => ({ member: author, gives: offerText })));
}

const onRing =
    (titleOf, body) =>
    ({ actor, details }) => ({ title: titleOf(actor?.businessName), body, href: `/ring/${details.ringId}` });

/** Sent only while the ring is still in the state that the notice speaks of. */
const ringMail = (action, state) => ({
    action,
    async content({ member, details }, context) {
        const ring = await readRing(context, member, details.ringId);
        return ring.state === state && ring.seats.every((seat) => seat.member) ? termsOf(ring.seats) : null;
    },
});

const PARTS = ["What you were to give", "The part between the other two", "What you were to get"];

async function brokenRingContent({ member, details }, context) {
    const { seats } = await readRing(context, member, details.ringId);
    const fallen = PARTS.filter((_, place) => hasFallenThrough(seats[place].leg?.state));
    return { paragraphs: fallen.map((part) => `${part} has been called off.`) };
}

const FOUND = { symbol: "match", toggle: "matches", needsToggle: true };

export const matchKinds = {
    match_found: {
        ...FOUND,
        describe: onOwnPost(
            (name) => `${name} is a match for your swap`,
            "They offer what you want, and want what you offer.",
        ),
        mail: matchMail("See the match", pairContent),
    },
    ring_found: {
        ...FOUND,
        describe: onOwnPost(
            (name) => `${name} makes a three-way ring with your swap`,
            "Each of three businesses gives to the next, and all get what they want.",
        ),
        mail: matchMail("See the ring", foundRingContent),
    },
    ring_proposed: {
        symbol: "match",
        toggle: "responses",
        describe: onRing(
            (name) => `${name} proposed a three-way ring`,
            "It goes ahead if all three agree within a week.",
        ),
        mail: ringMail("Agree or decline", "proposed"),
    },
    ring_agreed: {
        symbol: "accepted",
        toggle: "responses",
        describe: onRing(
            () => "All three of you agreed to the ring",
            "You now have a chat with each of the other two.",
        ),
        mail: ringMail("Arrange it", "agreed"),
    },
    ring_declined: {
        symbol: "ended",
        describe: onRing(
            (name) => `${name} declined the ring`,
            "It won't go ahead, and nothing changes on your post.",
        ),
    },
    ring_lapsed: {
        symbol: "ended",
        describe: onRing(
            () => "A ring that you agreed to has lapsed",
            "It won't go ahead, so there is no need to wait for it.",
        ),
    },
    ring_broken: {
        symbol: "ended",
        toggle: "responses",
        describe: onRing(
            () => "Part of your ring fell through",
            "Check with the others before you do any more of your part.",
        ),
        mail: { action: "See the ring", content: brokenRingContent },
    },
};
