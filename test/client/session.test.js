import { launchApp } from "../support/client/headlessApp";
import { createMemoryClients } from "../support/memory/clients";
import { apiError } from "../support/memory/refusals";
import { createMemoryServer } from "../support/memory/server";

const ADA = "ada@example.com";
let server, app;

const settle = () => jest.advanceTimersByTimeAsync(0);
const delivered = () => server.db.conversations[0].messages.map(({ body }) => body);

beforeEach(async () => {
    jest.useFakeTimers();
    server = createMemoryServer();
    app = await (await launchApp(({ line }) => createMemoryClients(server, line))).join(server, ADA);
});

async function leaveWorkUnsent() {
    const chat = await app.api.request(
        "POST",
        `/posts/${server.addMember().post({ type: "help" }).id}/responses`,
    );
    app.phone.setOnline(false);
    await app.say(chat, "An unsent message");
    app.state().account.drafts.save("post", { title: "A draft" });
    app.state().account.reads.saveRecord("/posts/1", { title: "A saved copy" });
}

async function lapse() {
    server.endSession(app.state().token);
    app.phone.setOnline(true);
    await settle();
}

test("sign-out offline counts what is unsent, wipes the phone, and ends the session once online", async () => {
    const { token } = app.state();
    await leaveWorkUnsent();
    expect(app.countUnsent()).toEqual({ messages: 1, drafts: 1 });

    await app.signOut();
    expect(app.state()).toMatchObject({ status: "signedOut", hasLapsed: false });
    expect(app.stored()).toMatch(/^revocations\/[0-9a-f]{64},waiting$/);

    await app.restart();
    await settle();
    expect(server.db.sessions.has(token)).toBe(true);
    app.phone.setOnline(true);
    await settle();
    expect(server.db.sessions.has(token)).toBe(false);
    expect(app.stored()).toBe("");
});

test("sign-out ends the session on the server, and a late reply leaves nothing behind", async () => {
    const { account, token } = app.state();
    await app.signOut();
    account.reads.saveRecord("/posts/1", { title: "Late" });
    await settle();

    expect(server.db.sessions.has(token)).toBe(false);
    expect(app.stored()).toBe("");
});

test("a lapsed session drops the saved copies, and keeps unsent work for the same member", async () => {
    await leaveWorkUnsent();
    await lapse();
    expect(app.state()).toMatchObject({ status: "signedOut", hasLapsed: true });
    expect(app.stored()).not.toMatch(/A saved copy|ada@/);

    await app.restart();
    await app.join(server, ADA);
    await settle();
    expect(delivered()).toEqual(["An unsent message"]);
    expect(app.countUnsent()).toEqual({ messages: 0, drafts: 1 });
});

describe("deleting the account elsewhere wipes unsent work", () => {
    function deleteElsewhere() {
        server.db.sessions.set("another phone", ADA);
        server.answer({ method: "POST", path: "/deletion-requests", token: "another phone" });
    }

    test("from a phone that is signed in", async () => {
        await leaveWorkUnsent();
        deleteElsewhere();
        app.phone.setOnline(true);
        await settle();
        expect(app.state()).toMatchObject({ status: "signedOut", hasLapsed: false, wasDeleted: true });
        expect(app.stored()).toBe("");
    });

    test("from a phone whose session had lapsed before, which says nothing of it", async () => {
        await leaveWorkUnsent();
        await lapse();
        deleteElsewhere();
        await app.restart();
        await settle();
        expect(app.state()).toMatchObject({ status: "signedOut", wasDeleted: false });
        expect(app.stored()).toBe("");
    });
});

test.each(["a member", "a newcomer"])(
    "%s who signs in after a lapse gets nothing of the last",
    async (who) => {
        if (who === "a member") server.addMember({ email: "cy@example.com" });
        await leaveWorkUnsent();
        await lapse();
        await app.join(server, "cy@example.com");
        await settle();

        expect(delivered()).toEqual([]);
        expect(app.stored()).not.toMatch(/An unsent message|A draft/);
    },
);

test("a link that fails just after the code is spent does not waste the code", async () => {
    await app.signOut();
    await app.requestCode(ADA);
    const code = server.codeFor(ADA);
    const recover = server.reply("GET /members/me", apiError("unreachable"));
    await expect(app.verifyCode(ADA, code)).rejects.toMatchObject({ code: "unreachable" });
    expect(app.state().status).toBe("signedOut");

    recover();
    await app.verifyCode(ADA, code);
    expect(app.state().status).toBe("signedIn");
});

test("neither server trouble nor a damaged entry signs anyone out", async () => {
    await leaveWorkUnsent();
    const { entries } = app.phone.services.storage;
    entries.set(
        [...entries.keys()].find((key) => key.endsWith("/posts/1")),
        "{ cut off",
    );
    server.reply("GET /members/me", apiError("unavailable"));
    app.phone.line.isUp = true;
    await app.restart();
    await settle();

    expect(app.state()).toMatchObject({ status: "signedIn", member: { email: ADA } });
    expect(delivered()).toEqual(["An unsent message"]);
});
