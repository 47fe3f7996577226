import { launchApp, startChat } from "../support/client/headlessApp";
import { createNetwork } from "../support/client/network";
import { startRealServer } from "../support/client/realServer";

let server, network, ada, ben, chat;

beforeAll(async () => (server = await startRealServer()));
afterAll(() => server.stop());

beforeEach(async () => {
    network = createNetwork(server);
    ada = await (await launchApp(network.createClients)).join(server);
    ben = await (await launchApp(network.createClients)).join(server);
    chat = await startChat(ada, ben);
    ben.watch(chat);
    await network.runUntil(() => ben.thread(chat).isCurrent);
});

afterEach(() => [ada, ben].forEach((app) => app.stop()));

test("three messages sent while the other member's socket is down all arrive, once each, in order", async () => {
    ben.phone.setOnline(false);
    for (const body of ["One", "Two", "Three"]) await ada.say(chat, body);
    await network.runUntil(() => ada.outbox().length === 0);
    expect(ben.bodies(chat)).toEqual([]);

    ben.phone.setOnline(true);
    await network.runUntil(() => ben.thread(chat).syncedSeq === 3);
    expect(ben.bodies(chat)).toEqual(["One", "Two", "Three"]);
});

test("of 61 queued messages that leave at once, the last waits and then arrives once", async () => {
    const bodies = Array.from({ length: 61 }, (_, index) => `#${index + 1}`);
    const waiting = [];
    network.fateOf = ({ code }) => void (code === "rate_limited" && waiting.push(...ada.outbox()));
    ada.phone.setOnline(false);
    for (const body of bodies) await ada.say(chat, body);

    ada.phone.setOnline(true);
    await network.runUntil(() => ben.thread(chat).syncedSeq === 61);
    expect(waiting).toMatchObject([{ body: "#61", status: "sending" }]);
    expect(ben.bodies(chat)).toEqual(bodies);
});

test("a gap in the numbers is filled without a reconnect", async () => {
    network.fateOf = ({ body }, direction) => direction === "down" && body === "Lost" && "lose";
    await ada.say(chat, "Lost");
    await ada.say(chat, "Heard");

    await network.runUntil(() => ben.thread(chat).syncedSeq === 2);
    expect(ben.bodies(chat)).toEqual(["Lost", "Heard"]);
});

test.each([
    ["up", true],
    ["down", false],
])("a session that ends while its link is %s leads to Welcome", async (_, isOnline) => {
    const { api } = server.createClients();
    api.setSession({ token: ben.state().token });
    ben.phone.setOnline(isOnline);
    await api.request("POST", "/auth/sign-out");

    ben.phone.setOnline(true);
    await network.runUntil(() => ben.state().status === "signedOut");
    expect(ben.state()).toMatchObject({ hasLapsed: true, member: null, token: null });
});

test.each([
    ["drops whenever it is sent", { fateOf: ({ type }) => type === "message" && "cut" }],
    ["will not open though the phone is online", { refusesSockets: true }],
])("a message fails when the link %s, and can be resent", async (_, fault) => {
    const healthy = { ...network };
    Object.assign(network, fault);
    await ada.restart();
    const { id } = await ada.say(chat, "Hello");
    await network.runUntil(() => ada.outbox()[0].status === "failed");

    Object.assign(network, healthy);
    ada.state().account.outbox.resend(id);
    await network.runUntil(() => ben.thread(chat).syncedSeq === 1);
    expect(ben.thread(chat).messages).toMatchObject([{ id }]);
});

test("any number of failed reconnects while offline leaves a message sending", async () => {
    let failedDials = 0;
    ada.chat.on("close", () => (failedDials += 1));
    await ada.say(chat, "Just before");
    ada.phone.setOnline(false);
    await ada.say(chat, "In the cellar");
    await network.runUntil(() => failedDials === 8);

    ada.phone.setOnline(true);
    await network.runUntil(() => ada.outbox().every(({ status }) => status === "failed"));
    expect(ada.bodies(chat)).toEqual(["Just before", "In the cellar"]);
});
