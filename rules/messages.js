import * as z from "zod";
import { id, pageQuerySchema, photoUrl, text } from "./fields.js";

export const MESSAGE_LENGTH = { min: 1, max: 2000 };
export const DELETED_MEMBER = "Deleted member";

/** What is left of a message once its sender has left. */
export const LEAVER_MESSAGE = { senderId: null, kind: "text", body: DELETED_MEMBER };

const SEQ_MESSAGE = "Use a message's sequence number.";
const sequenceNumber = z.int32(SEQ_MESSAGE).min(0);

const anyMessage = z.object({ type: z.literal("message"), id, conversationId: id });

export const messageFrameSchema = z.discriminatedUnion(
    "kind",
    [
        anyMessage.extend({ kind: z.literal("text"), body: text(MESSAGE_LENGTH) }),
        anyMessage.extend({ kind: z.literal("photo"), body: photoUrl }),
    ],
    "Choose text or photo.",
);

export const messagesQuerySchema = pageQuerySchema.extend({
    after: z.string(SEQ_MESSAGE).transform(Number).pipe(sequenceNumber).optional(),
});

export const readMarkSchema = z.object({ seq: sequenceNumber });

/** How a message reads in the list of chats. */
export const previewOf = ({ kind, body }) => (kind === "photo" ? "Photo" : body);
