import { previewOf } from "@goodturn/rules/messages";
import { MESSAGES_A_MINUTE } from "@goodturn/rules/rateLimits";
import { notAllowed, whyNotContribute } from "@goodturn/rules/refusals";
import { allowanceValues } from "../../db/queries/allowances.js";
import { STORE_MESSAGE } from "../../db/queries/chat.js";
import { invalid, notFound, Refusal, signedOut } from "../../errors.js";
import { presentMessage } from "../../presenters/chat.js";
import { limitReached } from "../allowances.js";
import { claimPhotos } from "../photos/attach.js";

const REFUSALS = {
    signed_out: signedOut,
    not_found: () => notFound("conversation"),
    id_taken: () => invalid({ id: "Another message has this id." }),
    suspended: () => new Refusal(whyNotContribute({ status: "suspended" })),
    member_left: () => new Refusal(notAllowed("This member has left Goodturn.")),
};

async function store(db, values) {
    try {
        return await db.run(STORE_MESSAGE, values);
    } catch (error) {
        // The same message came in on two sockets at once. A second look finds the winner.
        if (error.constraint !== "messages_pkey") throw error;
        return db.run(STORE_MESSAGE, values);
    }
}

/** Stores a message and returns its sequence number. A repeated id is the same message. */
export async function sendMessage(context, session, { id, conversationId, kind, body }) {
    const { db, clock, events } = context;
    const memberId = session.accountId;
    const message = { id, conversationId, kind, body, senderId: memberId, sentAt: clock.now() };
    if (kind === "photo") await claimPhotos(context, memberId, { field: "body", urls: [body] });

    const [{ verdict, seq, otherId, otherUnread }] = await store(db, {
        ...message,
        ...allowanceValues(MESSAGES_A_MINUTE, memberId, message.sentAt),
        memberId,
        sessionId: session.id,
        preview: previewOf(message),
    });
    if (verdict in REFUSALS) throw REFUSALS[verdict]();
    if (seq === null) throw await limitReached(context, MESSAGES_A_MINUTE, memberId);

    if (verdict === "send") {
        events.send([memberId, otherId], { type: "message", ...presentMessage({ ...message, seq }) });
        events.send([otherId], { type: "unread", conversationId, count: otherUnread, lastSeq: seq });
    }
    return seq;
}
