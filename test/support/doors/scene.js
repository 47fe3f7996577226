import { randomUUID } from "node:crypto";
import { authenticate, openSession } from "../../../server/actions/accounts/sessions.js";
import { sendMessage } from "../../../server/actions/chat/sendMessage.js";
import { createCaller } from "../caller.js";
import { newAddress, newStreet, withProfile } from "../members.js";
import { appoint } from "../moderation.js";

// Hundreds of scenes are set, so their sessions are opened without the e-mail.
async function openCaller(server) {
    const { id, email } = await server.db.Account.create({
        email: newAddress(),
        createdAt: server.clock.now(),
    });
    const { token } = await openSession(server.context, id);
    return { ...createCaller(server, token), email };
}

/** What every example starts from: a swap by an author who works from home, a pending response and a message. */
export async function setScene(server) {
    const street = newStreet();
    const home = { lat: street.lat + 0.0012345, lng: street.lng, atHome: true };
    const [author, responder, stranger, appointee] = await Promise.all(
        [home, street, street, street].map(async (place) => withProfile(await openCaller(server), place)),
    );
    const moderator = await appoint(server, appointee);

    const post = await author.publish();
    const response = await responder.respond(post);
    const message = {
        id: randomUUID(),
        conversationId: response.id,
        kind: "text",
        body: `The door code is ${randomUUID()}`,
    };
    const { session } = await authenticate(server.context, author.token);
    await sendMessage(server.context, session, message);

    const outsiders = {
        stranger,
        moderator,
        newcomer: await openCaller(server),
        visitor: createCaller(server),
    };
    return { server, home, author, responder, post, response, message, ...outsiders };
}
