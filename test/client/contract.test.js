import { coverCircle } from "@goodturn/rules/geohash";
import { parsePhotoUrl } from "@goodturn/rules/photos";
import { hash, randomUUID } from "node:crypto";
import { startRealServer } from "../support/client/realServer";
import { createMemoryClients } from "../support/memory/clients";
import { OFFER, postFields, PROFILE } from "../support/memory/neighbours";
import { createMemoryServer } from "../support/memory/server";

// Screen tests trust the in-memory server, so it must do what the real one does.

const FIELDS = {
    self: "id authId email displayName businessName category servicesOffered photoUrl lat lng geohash atHome areaLabel radiusKm role status blockedIds notifyPrefs timeZone deletionCheckPath createdAt",
    card: "id displayName businessName category servicesOffered photoUrl areaLabel lat lng atHome createdAt",
    post: "id authorId type title description photoUrls lat lng geohash offerText wantText itemKind quantity bestBefore urgency neededBy state stage isHidden atHome expiresAt author createdAt updatedAt",
    response:
        "id postId postAuthorId responderId offerText state endReason authorConfirmed responderConfirmed responder post createdAt",
    conversation: "id memberIds lastMessage lastAt lastSeq unread otherMember response",
    message: "id conversationId senderId kind body sentAt seq status",
};

const ONE_PIXEL =
    "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==";

const expectShape = (name, record) =>
    expect(Object.keys(record)).toEqual(expect.arrayContaining(FIELDS[name].split(" ")));
const expectRefusal = (call, status, code) => expect(call).rejects.toMatchObject({ status, code });

function startMemoryServer() {
    const server = createMemoryServer();
    const idle = () => {};
    return {
        codeFor: server.codeFor,
        createClients: () => createMemoryClients(server),
        advanceClock: idle,
        stop: idle,
    };
}

describe.each([
    ["in-memory", startMemoryServer],
    ["real", startRealServer],
])("the %s server", (_, startServer) => {
    let server, street, ada, ben;

    async function signIn(email = `${randomUUID()}@example.com`) {
        const { api, chat } = server.createClients();
        const call = (method, path, body, idempotencyKey) =>
            api.request(method, path, { body, idempotencyKey });
        await call("POST", "/auth/email/start", { email });
        const code = await server.codeFor(email);
        const { token } = await call("POST", "/auth/email/verify", { email, code });
        const onLapse = jest.fn();
        api.setSession({ token, onLapse });
        const next = (event, type) =>
            new Promise((resolve) => chat.on(event, (frame) => frame?.type === type && resolve(frame)));
        return { email, code, token, api, chat, call, next, onLapse };
    }

    async function join() {
        const member = await signIn();
        const self = await member.call("PUT", "/members/me", { ...PROFILE, ...street });
        member.chat.connect(member.token);
        await member.next("open");
        return { ...member, id: self.id };
    }

    const publish = (fields) => ada.call("POST", "/posts", postFields(fields));
    const respond = (post, member = ben) =>
        member.call("POST", `/posts/${post.id}/responses`, { offerText: OFFER });
    const act = (member, action, { id }) => member.call("PATCH", `/responses/${id}`, { action });

    beforeAll(async () => (server = await startServer()));
    afterAll(() => server.stop());
    beforeEach(async () => {
        street = { lat: (street?.lat ?? 30) + 1, lng: -2.6 };
        [ada, ben] = [await join(), await join()];
    });
    afterEach(() => [ada, ben].forEach(({ chat }) => chat.disconnect()));

    test("a deletion request ends the session, and the address cannot sign in", async () => {
        const { call, email } = await signIn();
        expect(await call("POST", "/deletion-requests")).toMatchObject({ state: "pending" });
        await expectRefusal(call("GET", "/members/me"), 401, "signed_out");
        await expectRefusal(signIn(email), 403, "account_deleting");
    });

    test("a code works once, and a profile comes before anything else", async () => {
        const { call, email, code } = await signIn();
        await expectRefusal(call("POST", "/auth/email/verify", { email, code }), 400, "wrong_code");
        await expectRefusal(call("GET", "/members/me"), 404, "not_found");
        await expectRefusal(call("GET", "/conversations"), 403, "profile_required");

        await call("PUT", "/members/me", { ...PROFILE, radiusKm: 5 });
        const self = await call("PATCH", "/members/me", { notifyPrefs: { messages: false } });
        expect(self).toMatchObject({ email, radiusKm: 5, notifyPrefs: { messages: false, responses: true } });
        expectShape("self", self);
        expectShape("card", await ben.call("GET", `/members/${self.id}`));
    });

    test("a token's digest ends its socket and its session, and is itself no token", async () => {
        const tokenDigest = hash("sha256", ada.token);
        const { api } = server.createClients();
        api.setSession({ token: tokenDigest, onLapse: () => {} });
        await expectRefusal(api.request("GET", "/members/me"), 401, "signed_out");

        const lapsed = ada.next("lapse");
        expect(await api.request("POST", "/auth/revoke", { body: { tokenDigest } })).toBeNull();
        await lapsed;
        await expectRefusal(ada.call("GET", "/members/me"), 401, "signed_out");
        expect(ada.onLapse).toHaveBeenCalledTimes(1);
    });

    test("the feed is newest first, in pages, by type", async () => {
        for (const type of ["swap", "share", "help"])
            await publish({ type }).then(() => server.advanceClock(1));
        const read = (query) =>
            ben.call("GET", `/posts?geohash=${coverCircle(street, 3)}&withinRadius=true&${query}`);

        const first = await read("limit=2");
        expect(first.items).toMatchObject([{ type: "help" }, { type: "share" }]);
        expect(await read(`cursor=${first.nextCursor}`)).toMatchObject({
            items: [{ type: "swap" }],
            nextCursor: null,
        });
        expect((await read("type=share")).items).toHaveLength(1);
        expectShape("post", first.items[0]);
    });

    test("a post is checked, made once, edited and closed", async () => {
        await expect(publish({ title: "No" })).rejects.toMatchObject({
            status: 400,
            fields: { title: "Use at least 5 characters." },
        });
        const key = randomUUID();
        const { id } = await ada.call("POST", "/posts", postFields(), key);
        expect(await ada.call("POST", "/posts", postFields(), key)).toMatchObject({ id });
        await expect(ada.call("POST", "/posts", postFields({ title: "Changed" }), key)).rejects.toMatchObject(
            { status: 409, recordId: id },
        );

        const change = (member, body) => member.call("PATCH", `/posts/${id}`, body);
        await expectRefusal(change(ben, { action: "close" }), 403, "not_allowed");
        await change(ada, { title: "A new title" });
        await change(ada, { action: "close" });
        await expectRefusal(change(ada, { title: "Too late" }), 409, "wrong_state");
        expect((await ada.call("GET", "/members/me/posts")).items).toMatchObject([
            { title: "A new title", state: "closed" },
        ]);
    });

    test("a swap goes from response to completion", async () => {
        const post = await publish();
        const heard = ada.next("frame", "response");
        const response = await respond(post);
        expectShape("response", response);
        expect(await heard).toMatchObject({ id: response.id, postId: post.id, state: "pending" });
        await expectRefusal(respond(post), 403, "already_responded");
        await expectRefusal(respond(post, ada), 403, "own_post");

        expect(await act(ada, "accept", response)).toMatchObject({
            post: { state: "matched", acceptedCount: 1 },
        });
        await act(ada, "complete", response);
        await act(ben, "complete", response);
        const done = [{ state: "completed", post: { state: "closed" } }];
        expect((await ben.call("GET", "/members/me/responses")).items).toMatchObject(done);
        expect((await ada.call("GET", `/posts/${post.id}/responses`)).items).toMatchObject(done);
    });

    test("deleting a post with an accepted response needs confirming", async () => {
        const post = await publish();
        const response = await act(ada, "accept", await respond(post));
        await expectRefusal(ada.call("DELETE", `/posts/${post.id}`), 409, "confirmation_required");
        await ada.call("DELETE", `/posts/${post.id}?confirm=true`);

        await expectRefusal(ben.call("GET", `/posts/${post.id}`), 404, "not_found");
        expect(await ben.call("GET", `/responses/${response.id}`)).toMatchObject({
            state: "withdrawn",
            post: { isDeleted: true },
        });
    });

    test("messages are numbered, stored once, paged both ways and counted until read", async () => {
        const { id: conversationId } = await respond(await publish());
        const path = `/conversations/${conversationId}`;
        const frames = ["One", "Two", "Three"].map((body) => ({
            type: "message",
            id: randomUUID(),
            conversationId,
            kind: "text",
            body,
        }));
        const pushes = Promise.all([ada.next("frame", "message"), ada.next("frame", "unread")]);
        expect(await ada.call("GET", path)).toMatchObject({ lastMessage: OFFER, lastSeq: 0, unread: 0 });

        for (const frame of [...frames, frames[0]]) {
            ben.chat.send(frame);
            expect(await ben.next("frame", "ack")).toMatchObject({
                id: frame.id,
                seq: frames.indexOf(frame) + 1,
            });
        }
        expect(await pushes).toMatchObject([
            { ...frames[0], senderId: ben.id, seq: 1 },
            { conversationId, count: 1, lastSeq: 1 },
        ]);

        const read = (query) => ada.call("GET", `${path}/messages?${query}`);
        const latest = await read("limit=2");
        expect(latest.items).toMatchObject([{ seq: 2 }, { seq: 3 }]);
        expect(await read(`cursor=${latest.nextCursor}`)).toMatchObject({
            items: [{ seq: 1 }],
            nextCursor: null,
        });
        expect((await read("after=2")).items).toMatchObject([{ body: "Three" }]);
        expectShape("message", latest.items[0]);

        expect(await ada.call("POST", `${path}/read`, { seq: 2 })).toEqual({ unread: 1 });
        expect(await ada.call("GET", "/conversations/unread")).toEqual({ count: 1 });
        const { items } = await ada.call("GET", "/conversations");
        expect(items).toMatchObject([{ lastMessage: "Three", lastSeq: 3, otherMember: { id: ben.id } }]);
        expectShape("conversation", items[0]);
    });

    test("a block hides the pair from each other and ends their response, until it is removed", async () => {
        const post = await publish();
        const response = await respond(post);
        const block = await ada.call("POST", "/blocks", { memberId: ben.id });
        expect(block).toMatchObject({ memberId: ben.id, businessName: PROFILE.businessName });
        expect((await ada.call("GET", "/blocks")).items).toEqual([block]);
        await expectRefusal(respond(post), 404, "not_found");
        await expectRefusal(ben.call("GET", `/members/${ada.id}`), 404, "not_found");
        expect((await ada.call("GET", "/conversations")).items).toEqual([]);

        await ada.call("DELETE", `/blocks/${ben.id}`);
        expect(await ben.call("GET", `/responses/${response.id}`)).toMatchObject({ state: "declined" });
    });

    test("a repeated report returns the first, and three reporters hide a post", async () => {
        const { id: targetId } = await publish();
        const report = (member) =>
            member.call("POST", "/reports", { targetType: "post", targetId, reason: "spam" });
        expect(await report(ben)).toEqual(await report(ben));
        for (const neighbour of [await join(), await join()]) {
            await report(neighbour);
            neighbour.chat.disconnect();
        }
        expect(await ada.call("GET", `/posts/${targetId}`)).toMatchObject({ state: "hidden" });
    });

    test("an upload can be repeated, and is for its owner alone to use", async () => {
        const options = { photo: { uri: ONE_PIXEL }, idempotencyKey: randomUUID() };
        const { url } = await ada.api.request("POST", "/photos", options);
        expect(await ada.api.request("POST", "/photos", options)).toEqual({ url });
        expect(parsePhotoUrl(url)).toMatchObject({ thumbhash: expect.any(String) });

        expect(await publish({ photoUrls: [url] })).toMatchObject({ photoUrls: [url] });
        const borrowing = ben.call("POST", "/posts", postFields({ photoUrls: [url] }));
        await expect(borrowing).rejects.toMatchObject({ code: "invalid", missingPhotos: [url] });
    });

    test("a message for an unknown chat is refused by its id", async () => {
        const id = randomUUID();
        ben.chat.send({ type: "message", id, conversationId: randomUUID(), kind: "text", body: "Hello" });
        expect(await ben.next("frame", "error")).toMatchObject({
            id,
            code: "not_found",
            message: expect.any(String),
        });
    });
});
