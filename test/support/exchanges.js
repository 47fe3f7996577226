import { HOUR, later } from "@goodturn/rules/time";
import { startChat } from "./members.js";

// A chat here is `{author, responder, response}`.

export const partOf = ({ response }, part) => `/responses/${response.id}/${part}`;

export const confirming = ({ id }) => ({ action: "confirm", proposalId: id });

export const meetingIn = (server, span = 3 * HOUR) => ({
    startsAt: later(server.clock.now(), span).toISOString(),
    place: "Side door",
});

export const VALUES = { currency: "GBP", given: 12050, received: 9999 };

export async function acceptedChat(server, fields) {
    const chat = await startChat(server, fields);
    await chat.author.act(chat.response, "accept");
    return chat;
}

export async function dealBetween(author, responder, fields, offerText) {
    const response = await responder.respond(await author.publish(fields), offerText);
    await author.act(response, "accept");
    return { author, responder, response };
}

export async function complete(chat) {
    await chat.author.act(chat.response, "complete");
    await chat.responder.act(chat.response, "complete");
    return chat;
}

/** The author proposes a "handover" or a "valuation", and the responder confirms it. */
export async function agree(chat, part, terms) {
    const proposed = await chat.author.put(partOf(chat, part), terms);
    return chat.responder.patch(partOf(chat, part), confirming(proposed[part]));
}

export const refer = (member, chat, wouldDealAgain, sentence = "On time and friendly.") =>
    member.put(partOf(chat, "reference"), { wouldDealAgain, sentence });

/** A completed deal with both references in. Returns the responder's. */
export async function dealAndRefer(author, responder, wouldDealAgain, sentence) {
    const chat = await complete(await dealBetween(author, responder));
    await refer(author, chat, true);
    return (await refer(responder, chat, wouldDealAgain, sentence)).ownReference;
}
