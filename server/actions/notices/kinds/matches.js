import { isListed } from "@goodturn/rules/postLife";
import { readRing } from "../../rings/read.js";

const onOwnPost =
    (titleOf, body) =>
    ({ actor, details }) => ({
        title: titleOf(actor.businessName),
        body,
        href: `/post/${details.ownPostId}/matches`,
    });

const matchMail = (action) => ({
    action,
    async stillMatters({ post, details, now }, { db }) {
        return isListed(post, now) && isListed(await db.Post.findByPk(details.ownPostId), now);
    },
    content: ({ post }) => ({ facts: { "They offer": post.offerText, "They want": post.wantText } }),
});

const onRing =
    (titleOf, body) =>
    ({ actor, details }) => ({ title: titleOf(actor?.businessName), body, href: `/ring/${details.ringId}` });

/** Sent only while the ring is still in the state that the notice speaks of. */
const ringMail = (action, state) => ({
    action,
    async content({ member, details }, context) {
        const ring = await readRing(context, member, details.ringId);
        const [own, receiver, supplier] = ring.seats;
        if (ring.state !== state || !receiver.member || !supplier.member) return null;
        return {
            facts: {
                "You give": `${own.gives}, to ${receiver.member.businessName}`,
                "You get": `${supplier.gives}, from ${supplier.member.businessName}`,
            },
        };
    },
});

const FOUND = { symbol: "match", toggle: "matches", needsToggle: true };

export const matchKinds = {
    match_found: {
        ...FOUND,
        describe: onOwnPost(
            (name) => `${name} is a match for your swap`,
            "They offer what you want, and want what you offer.",
        ),
        mail: matchMail("See the match"),
    },
    ring_found: {
        ...FOUND,
        describe: onOwnPost(
            (name) => `${name} makes a three-way ring with your swap`,
            "Each of three businesses gives to the next, and all get what they want.",
        ),
        mail: matchMail("See the ring"),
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
    ring_broken: {
        symbol: "ended",
        toggle: "responses",
        describe: onRing(
            () => "Part of your ring fell through",
            "Check with the others before you do any more of your part.",
        ),
        mail: { action: "See the ring" },
    },
};
