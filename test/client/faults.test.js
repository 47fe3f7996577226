import { createHash } from "node:crypto";
import { launchApp, startChat } from "../support/client/headlessApp";
import { createNetwork } from "../support/client/network";
import { startRealServer } from "../support/client/realServer";

const SEED = process.env.FAULT_SEED ?? "1";
const MESSAGES = 2000;
const BURST = 20;

/** A number from 0 to 1 that depends on the seed and the label alone, not on the order of events. */
const chance = (label) => createHash("sha256").update(`${SEED} ${label}`).digest().readUInt32BE() / 2 ** 32;

// What can befall a message's first journey: the frames struck, as `direction type`, and their fate.
const MISHAPS = {
    "cut before it leaves": { "up message": "cut" },
    "cut before the ack": { "down ack": "cut", "down message": "lose" },
    "link dies silently": { "up message": "stall" },
    "ack lost": { "down ack": "lose", "down message": "lose" },
    "push lost": { "down message": "lose" },
    "cut before the push": { "down message": "cut" },
};

let server;
beforeAll(async () => (server = await startRealServer()));
afterAll(() => server.stop());

test(`${MESSAGES} messages arrive once each and in order, through every kind of fault (seed ${SEED})`, async () => {
    const network = createNetwork(server);
    const ada = await (await launchApp(network.createClients)).join(server);
    const ben = await (await launchApp(network.createClients)).join(server);
    const apps = [ada, ben];
    const chats = [await startChat(ada, ben), await startChat(ben, ada)];
    apps.forEach((app) => chats.forEach(app.watch));

    const written = new Map();
    const faults = {};
    const count = (fault) => (faults[fault] = (faults[fault] ?? 0) + 1);
    const journeys = new Map();

    // A new mishap waits until the last one's victims are through, or some would rightly run out of retries.
    const shaken = new Set();
    const underWay = () =>
        apps.flatMap((app) =>
            chats.flatMap(({ id }) => app.outbox().find((each) => each.conversationId === id)?.id ?? []),
        );

    network.fateOf = ({ type, id, body }, direction) => {
        if (type === "ping") underWay().forEach((each) => shaken.add(each));
        if (direction === "up" && type === "message") {
            const isSpared = journeys.has(id) || underWay().some((each) => shaken.has(each));
            journeys.set(id, !isSpared && Object.keys(MISHAPS)[Math.floor(chance(`mishap ${body}`) * 40)]);
            if (journeys.get(id)) shaken.add(id);
        }
        const fate = MISHAPS[journeys.get(id)]?.[`${direction} ${type}`];
        if (fate) count(journeys.get(id));
        return fate;
    };

    const queued = () =>
        apps.flatMap((app) => app.outbox()).filter(({ status }) => status === "sending").length;
    const either = (pair, label) => pair[Math.round(chance(label))];

    for (let number = 1; number <= MESSAGES; number++) {
        const message = await either(apps, `sender ${number}`).say(
            either(chats, `chat ${number}`),
            `#${number}`,
        );
        written.set(message.id, message);
        if (number % BURST !== 0) continue;

        // Restarts strike with half of the burst still to go.
        await network.runUntil(() => queued() <= BURST / 2);
        if (chance(`server ${number}`) < 0.1) await server.restart().then(() => count("server restart"));
        if (chance(`app ${number}`) < 0.4)
            await either(apps, `killed ${number}`)
                .restart()
                .then(() => count("app restart"));
    }
    await network.runUntil(() => queued() === 0);

    // Nothing follows the very last push to reveal its loss, so the members look at their phones.
    apps.forEach((app) => app.phone.bringToFront());
    for (const chat of chats) {
        const { lastSeq } = await ada.api.request("GET", `/conversations/${chat.id}`);
        const inChat = [...written.values()].filter(({ conversationId }) => conversationId === chat.id);
        expect(lastSeq).toBe(inChat.length);

        for (const app of apps) {
            await network.runUntil(() => app.thread(chat).syncedSeq === lastSeq);
            while (app.thread(chat).hasOlder) await app.state().account.threads.loadOlder(chat.id);
            const { messages } = app.thread(chat);
            expect(messages.map(({ seq }) => seq)).toEqual(inChat.map((_, index) => index + 1));
            for (const sender of apps) {
                const idsFrom = (all) =>
                    all.filter(({ senderId }) => senderId === sender.state().member.id).map(({ id }) => id);
                expect(idsFrom(messages)).toEqual(idsFrom(inChat));
            }
        }
        expect(ada.bodies(chat)).toEqual(ben.bodies(chat));
    }

    expect(apps.flatMap((app) => app.outbox())).toEqual([]);
    expect(Object.keys(faults).sort()).toEqual(
        [...Object.keys(MISHAPS), "app restart", "server restart"].sort(),
    );
    apps.forEach((app) => app.stop());
});
