import { isListed } from "@goodturn/rules/postLife";
import { deadlineFacts, distanceFor, foodFacts } from "../../../presenters/mail/wording.js";

export const onPost =
    (titleOf) =>
    ({ actor, post, member }) => ({
        title: titleOf(actor.businessName),
        body: `${post.title} · ${distanceFor(member, post)}`,
        href: `/post/${post.id}`,
    });

export const postMail = (subject, action) => ({
    action,
    stillMatters: ({ post, now }) => isListed(post, now),
    content: ({ post, member }) => ({
        subject: `${subject}: ${post.title}`,
        lead: post.title,
        paragraphs: [post.description],
        facts: {
            Quantity: post.quantity,
            ...deadlineFacts(post, member),
            ...foodFacts(post, member),
            Where: [post.areaLabel, distanceFor(member, post)].filter(Boolean).join(", "),
        },
    }),
});

export const neighbourhoodKinds = {
    nearby_help: {
        symbol: "help",
        toggle: "nearbyHelp",
        describe: onPost((name) => `${name} needs a hand`),
    },
    urgent_help: {
        symbol: "urgent",
        toggle: "nearbyHelp",
        describe: onPost((name) => `${name} needs urgent help`),
        mail: postMail("Urgent help nearby", "Offer help"),
    },
    nearby_food: {
        symbol: "food",
        toggle: "nearbyFood",
        describe: onPost((name) => `${name} has food to spare`),
        mail: postMail("Surplus food nearby", "Request it"),
    },
};
