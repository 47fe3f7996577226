import { isListed } from "@goodturn/rules/postLife";
import { hasPassed } from "@goodturn/rules/time";
import { deadlineFacts, foodFacts, timeFor } from "../../../presenters/mail/wording.js";
import { inChat } from "./responses.js";

const aboutHandover = (titleOf, mail) => ({
    symbol: "handover",
    toggle: "responses",
    describe: inChat((name, _words, { member, details }) => titleOf(name, timeFor(member, details.startsAt))),
    mail: {
        action: "Open the chat",
        stillMatters: ({ response, details, now }) =>
            response.state === "accepted" && !hasPassed(details.startsAt, now),
        ...mail,
    },
});

/** A handover that has since been moved or called off is not mailed. */
async function withPlace({ details }, { db }) {
    const handover = await db.Handover.findByPk(details.handoverId);
    return handover && { facts: { Where: handover.place } };
}

export const exchangeKinds = {
    handover_proposed: aboutHandover((name, time) => `${name} proposed a handover on ${time}`, {
        action: "Confirm or change it",
        content: withPlace,
    }),
    handover_confirmed: aboutHandover((name, time) => `${name} confirmed the handover on ${time}`, {
        content: withPlace,
    }),
    handover_soon: aboutHandover((name, time) => `Reminder: handover with ${name} on ${time}`, {
        content: withPlace,
    }),
    handover_cancelled: aboutHandover((name, time) => `${name} called off the handover on ${time}`),
    value_proposed: {
        symbol: "response",
        describe: inChat((name) => `${name} proposed a value for your swap`),
    },
    value_agreed: { symbol: "accepted", describe: inChat((name) => `${name} agreed the value of your swap`) },
    reference_left: { symbol: "reference", describe: inChat((name) => `${name} left you a reference`) },
    references_shown: {
        symbol: "reference",
        describe: inChat((name) => `${name} left a reference too, so both are showing`),
    },
    remainder_posted: {
        symbol: "response",
        toggle: "responses",
        describe: ({ actor, post }) => ({
            title: `${actor.businessName} has some left`,
            body: `${post.title} · ${post.quantity}`,
            href: `/post/${post.id}`,
        }),
        mail: {
            action: "Request it",
            stillMatters: ({ post, now }) => isListed(post, now),
            content: ({ post, member }) => ({
                facts: { ...deadlineFacts(post, member), ...foodFacts(post, member) },
            }),
        },
    },
};
