import { HOUR, MINUTE } from "@goodturn/rules/time";
import { launchApp } from "../support/client/headlessApp";
import { createMemoryClients } from "../support/memory/clients";
import { apiError } from "../support/memory/refusals";
import { createMemoryServer } from "../support/memory/server";

let server, app, ben, chat;

const pass = jest.advanceTimersByTimeAsync;
const attempts = () => server.requests.filter(({ method }) => method === "FRAME").map(({ body }) => body);
const respondToBen = () => app.api.request("POST", `/posts/${ben.post({ type: "help" }).id}/responses`);

beforeEach(async () => {
    jest.useFakeTimers();
    server = createMemoryServer();
    app = await (await launchApp(({ line }) => createMemoryClients(server, line))).join(server);
    ben = server.addMember();
    chat = await respondToBen();
});

test("a message neither shows nor leaves until it is stored", async () => {
    let finishWriting;
    jest.spyOn(app.phone.services.storage, "setItem").mockReturnValueOnce(
        new Promise((resolve) => (finishWriting = resolve)),
    );
    app.say(chat, "Slow to store");
    app.say(chat, "Quick to store");
    await pass(MINUTE);
    expect([...app.outbox(), ...attempts()]).toEqual([]);

    finishWriting();
    await pass(0);
    expect(app.bodies(chat)).toEqual(["Slow to store", "Quick to store"]);
    expect(app.stored()).not.toContain("/outbox/");
});

test.each([
    ["go unanswered", null],
    ["meet server trouble", apiError("unavailable")],
])("a message fails when it and three retries %s, and a resend keeps its id", async (_, answer) => {
    const recover = server.reply("FRAME /message", answer);
    const { id } = await app.say(chat, "Hello");
    await pass(HOUR);
    await app.restart();
    await pass(HOUR);
    expect(attempts()).toHaveLength(4);
    expect(app.outbox()).toMatchObject([{ status: "failed" }]);

    recover();
    app.state().account.outbox.resend(id);
    await pass(0);
    expect(app.thread(chat).messages).toMatchObject([{ id, status: "sent" }]);
});

test("time offline uses no retries", async () => {
    app.phone.setOnline(false);
    await app.say(chat, "Hello");
    await pass(5 * HOUR);
    expect(app.outbox()).toMatchObject([{ status: "sending" }]);

    server.reply("FRAME /message", null);
    app.phone.setOnline(true);
    await pass(HOUR);
    expect(attempts()).toHaveLength(4);
});

test("a permanent refusal fails at once with its reason, and holds up nothing behind it", async () => {
    const recover = server.reply("FRAME /message", () => {
        recover();
        throw apiError("not_allowed", "Not that one.");
    });
    app.say(chat, "Refused");
    app.say(chat, "Next");
    await pass(0);

    expect(app.outbox()).toMatchObject([{ body: "Refused", status: "failed", reason: "Not that one." }]);
    expect(app.bodies(chat)).toEqual(["Next"]);
});

test("a rate limit is waited out, however often it comes", async () => {
    server.reply("FRAME /message", apiError("rate_limited", "Slow down.", { retryAfter: 60 }));
    await app.say(chat, "Hello");
    await pass(10 * MINUTE);

    expect(attempts()).toHaveLength(11);
    expect(app.outbox()).toMatchObject([{ status: "sending" }]);
});

test("a message under way holds up its own chat, and no other", async () => {
    const otherChat = await respondToBen();
    server.reply("FRAME /message", null);
    await app.say(chat, "First");
    await app.say(chat, "Second");
    await app.say(otherChat, "Elsewhere");
    await pass(0);

    expect(attempts()).toMatchObject([{ body: "First" }, { body: "Elsewhere" }]);
});
