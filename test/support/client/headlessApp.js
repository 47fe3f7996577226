import { randomUUID } from "node:crypto";
import { createAppStores } from "../../../stores/appStores";
import { createFakePhone } from "../app/fakePhone";
import { OFFER, postFields, PROFILE } from "../memory/neighbours";

const untilRestored = (session) =>
    new Promise((resolve) => session.subscribe(({ status }) => status !== "restoring" && resolve()));

/** The app's real stores with no screens, on a phone of their own. `createClients(phone)` gives `{api, chat}`. */
export async function launchApp(createClients) {
    const phone = createFakePhone();
    const watchedIds = [];

    const app = {
        phone,
        state: () => app.session.getState(),
        stored: () => [...phone.services.storage.entries].join("\n"),
        outbox: () => app.state().account.outbox.getState().messages,
        thread: ({ id }) => app.state().account.threads.threadOf(id),
        bodies: (chat) => app.thread(chat).messages.map(({ body }) => body),
        say: ({ id }, body) => app.state().account.outbox.add({ conversationId: id, kind: "text", body }),

        /** Opens a chat, now and after every restart. */
        watch({ id }) {
            watchedIds.push(id);
            app.state().account.threads.watch(id);
        },

        async restart() {
            app.stop?.();
            const clients = createClients(phone);
            const { session, start } = createAppStores({ ...phone.services, ...clients });
            Object.assign(app, clients, session.actions, { session, stop: start() });
            await untilRestored(session);
            watchedIds.forEach((id) => app.state().account.threads.watch(id));
        },

        /** Signs in with an e-mailed code, and makes a profile if there is none. */
        async join(server, email = `${randomUUID()}@example.com`) {
            await app.requestCode(email);
            await app.verifyCode(email, await server.codeFor(email));
            if (!app.state().member) await app.saveProfile(PROFILE);
            return app;
        },
    };
    await app.restart();
    return app;
}

/** A post by one member and a response by the other, which is returned. */
export async function startChat(author, responder) {
    const post = await author.api.request("POST", "/posts", { body: postFields() });
    return responder.api.request("POST", `/posts/${post.id}/responses`, { body: { offerText: OFFER } });
}
