import { randomUUID } from "node:crypto";
import { later } from "@goodturn/rules/time";
import { sendMessage } from "../../../server/actions/chat/sendMessage.js";
import { markRead } from "../../../server/actions/chat/unread.js";
import { actOnPost, deletePost } from "../../../server/actions/posts/life.js";
import { publishPost } from "../../../server/actions/posts/write.js";
import { actOnResponse } from "../../../server/actions/responses/act.js";
import { respondToPost } from "../../../server/actions/responses/respond.js";
import { uploadDrawing } from "./photos.js";
import { spanOf } from "./script.js";

const onPost =
    (action) =>
    (context, { member }, story) =>
        actOnPost(context, member, story.post.id, action);

const onResponse =
    (action) =>
    (context, { member }, story) =>
        actOnResponse(context, member, story.response.id, action);

const read = (context, { member }, { response, seq }) => markRead(context, member, response.id, { seq });

/**
 * What a line of a story can do: `(context, {member, session}, story, detail)`. `story` remembers the post,
 * and the response that the lines above last made.
 */
export const DEEDS = {
    async publishes(context, { member, session }, story, { lasts, drawings = [], ...fields }) {
        const deadline = lasts && later(context.clock.now(), spanOf(lasts)).toISOString();
        story.post = await publishPost(context, member, {
            ...fields,
            photoUrls: await Promise.all(drawings.map((name) => uploadDrawing(context, session, name))),
            bestBefore: deadline,
            neededBy: deadline,
        });
    },
    closes: onPost("close"),
    reopens: onPost("reopen"),
    deletes: (context, { member }, story) => deletePost(context, member, story.post.id, { confirm: true }),

    async responds(context, { member }, story, offerText) {
        story.response = await respondToPost(context, member, story.post.id, { offerText });
        story.seq = 0;
    },
    accepts: onResponse("accept"),
    declines: onResponse("decline"),
    withdraws: onResponse("withdraw"),
    completes: onResponse("complete"),

    async says(context, actor, story, body, kind = "text") {
        const message = { id: randomUUID(), conversationId: story.response.id, kind, body };
        story.seq = await sendMessage(context, actor.session, message);
        await read(context, actor, story);
    },
    shows: async (context, actor, story, drawing) =>
        DEEDS.says(context, actor, story, await uploadDrawing(context, actor.session, drawing), "photo"),
    reads: read,
};
