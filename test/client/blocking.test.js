import { launchApp, startChat } from "../support/client/headlessApp";
import { createNetwork } from "../support/client/network";
import { startRealServer } from "../support/client/realServer";

let server, network, ada, ben;

beforeAll(async () => {
    server = await startRealServer();
    network = createNetwork(server);
    ada = await (await launchApp(network.createClients)).join(server);
    ben = await (await launchApp(network.createClients)).join(server);
});

afterAll(() => {
    [ada, ben].forEach((app) => app.stop());
    return server.stop();
});

test("a message queued offline by a member who is then blocked is never delivered", async () => {
    const chat = await startChat(ada, ben);
    const memberId = ben.state().member.id;
    ben.phone.setOnline(false);
    await ben.say(chat, "Queued before the block");
    await ada.api.request("POST", "/blocks", { body: { memberId } });

    ben.phone.setOnline(true);
    await network.runUntil(() => ben.outbox()[0].status === "failed");

    await ada.api.request("DELETE", `/blocks/${memberId}`);
    await ben.restart();
    await ben.say(chat, "Sent after the unblock");
    ada.watch(chat);
    await network.runUntil(() => ada.thread(chat).syncedSeq > 0);
    expect(ada.bodies(chat)).toEqual(["Sent after the unblock"]);
});
