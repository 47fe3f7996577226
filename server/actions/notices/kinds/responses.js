import { END_REASON_LABELS, standingAt } from "@goodturn/rules/responses";
import { deadlineFacts, foodFacts } from "../../../presenters/mail/wording.js";

const WORDS = {
    swap: { responded: "proposed a swap", response: "swap proposal", note: "Their offer" },
    share: { responded: "asked for what you're sharing", response: "request", note: "Their note" },
    help: { responded: "offered to help", response: "offer of help", note: "Their note" },
};

export const inChat = (titleOf) => (scene) => ({
    title: titleOf(scene.actor.businessName, WORDS[scene.post.type], scene),
    body: scene.post.title,
    href: `/chat/${scene.responseId}`,
});

const standingOf = ({ response, post, now }) => standingAt(response, post, now);

export const responseKinds = {
    response_received: {
        symbol: "response",
        toggle: "responses",
        describe: inChat((name, words) => `${name} ${words.responded}`),
        mail: {
            action: "Reply in Goodturn",
            stillMatters: (scene) => standingOf(scene).state === "pending" && !scene.post.isHidden,
            content: ({ member, post, response }) => ({
                facts: { [WORDS[post.type].note]: response.offerText, ...deadlineFacts(post, member) },
            }),
        },
    },
    response_accepted: {
        symbol: "accepted",
        toggle: "responses",
        describe: inChat((name, words) => `${name} accepted your ${words.response}`),
        mail: {
            action: "Arrange it in the chat",
            stillMatters: ({ response }) => response.state === "accepted",
            content: ({ member, post }) => ({
                facts: { ...deadlineFacts(post, member), ...foodFacts(post, member) },
            }),
        },
    },
    response_declined: {
        symbol: "ended",
        describe: inChat((name, words) => `${name} declined your ${words.response}`),
    },
    response_withdrawn: {
        symbol: "ended",
        describe: inChat((name, words) => `${name} withdrew their ${words.response}`),
    },
    response_ended: {
        symbol: "ended",
        describe: inChat(
            (name, words, { details }) =>
                `${END_REASON_LABELS[details.endReason]}: your ${words.response} to ${name} has ended`,
        ),
    },
    post_edited: {
        symbol: "response",
        describe: ({ actor, post }) => ({
            title: `${actor.businessName} edited a post that you responded to`,
            body: post.title,
            href: `/post/${post.id}`,
        }),
    },
    completion_asked: {
        symbol: "completed",
        toggle: "responses",
        describe: inChat((name) => `${name} marked your exchange as completed`),
        mail: {
            action: "Confirm it in the chat",
            stillMatters: ({ response }) => response.state === "accepted",
        },
    },
    exchange_completed: {
        symbol: "completed",
        describe: inChat((name) => `Your exchange with ${name} is complete`),
    },
};
