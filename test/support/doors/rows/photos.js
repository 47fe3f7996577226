import { randomUUID } from "node:crypto";
import { basename } from "node:path";
import { parsePhotoUrl } from "@goodturn/rules/photos";
import { authenticate } from "../../../../server/actions/accounts/sessions.js";
import { sendMessage } from "../../../../server/actions/chat/sendMessage.js";
import { photoForm, upload } from "../../photos.js";
import { ANY_SESSION, PARTIES_ONLY, UNLESS_BLOCKED, unlessSuspended } from "../outcomes.js";

const readingOnce = (attach, outcomes) => ({
    route: "GET /photos/:id",
    async example(scene) {
        const url = await upload(scene.server, scene.author);
        await attach(scene, url);
        return { params: { id: basename(parsePhotoUrl(url).path) }, query: { size: "small" } };
    },
    outcomes: { ...outcomes, newcomer: "not_found" },
});

async function sendInChat({ server, author, message }, url) {
    const { session } = await authenticate(server.context, author.token);
    await sendMessage(server.context, session, { ...message, id: randomUUID(), kind: "photo", body: url });
}

export default [
    { route: "POST /photos", example: () => ({ body: photoForm() }), outcomes: unlessSuspended(ANY_SESSION) },
    readingOnce(({ author }, photoUrl) => author.update({ photoUrl }), UNLESS_BLOCKED),
    readingOnce(
        ({ author, post }, url) => author.patch(`/posts/${post.id}`, { photoUrls: [url] }),
        UNLESS_BLOCKED,
    ),
    readingOnce(sendInChat, PARTIES_ONLY),
];
