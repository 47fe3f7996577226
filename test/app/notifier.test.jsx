import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { createLocalNotifier } from "../../dev/app/localNotifier";
import { createMemoryServer, openApp, passTime } from "../support/app/openApp";

let server, ben;

beforeEach(() => {
    server = createMemoryServer();
    ben = server.addMember({ businessName: "Ben's Bikes" });
});

const services = (clients) => ({ notifier: createLocalNotifier(clients) });

test("a response, an acceptance and a message each raise a notice, which opens the chat", async () => {
    const ada = server.addMember();
    const app = await openApp(server, { as: ada, url: "/profile", services });

    const chat = await app.meanwhile(() => ben.respond(ada.post()));
    expect(screen.getByText("Ben's Bikes responded")).toBeOnTheScreen();
    await app.meanwhile(() => ben.act("accept", ada.respond(ben.post())));
    expect(screen.getByText("Ben's Bikes accepted")).toBeOnTheScreen();

    await app.meanwhile(() => ben.say(chat, "Tuesday?"));
    fireEvent.press(screen.getByText("Tuesday?"));
    await passTime();
    expect(app.pathname()).toBe(`/chat/${chat.id}`);
});

test.each([
    ["with", services],
    ["without", undefined],
])("%s a Notifier, a message for another chat is announced once", async (_, handedIn) => {
    const ada = server.addMember();
    const chat = ben.respond(ada.post());
    const app = await openApp(server, { as: ada, url: "/profile", services: handedIn });
    AccessibilityInfo.announceForAccessibility.mockClear();

    await app.meanwhile(() => ben.say(chat, "Tuesday?"));
    await app.meanwhile(() => ada.say(chat, "From my other phone"));
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
        [expect.stringContaining("Tuesday?")],
    ]);
});

test("no notice tells of the open chat, of the member's own words, or of a topic that is switched off", async () => {
    const ada = server.addMember({ notifyPrefs: { responses: false, messages: true } });
    const chat = ben.respond(ada.post());
    const app = await openApp(server, { as: ada, url: `/chat/${chat.id}`, services });

    await app.meanwhile(() => ben.say(chat, "In this chat"));
    expect(screen.getAllByText("In this chat")).toHaveLength(1);
    const otherChat = await app.meanwhile(() => ben.respond(ada.post()));
    expect(screen.queryByText("Ben's Bikes responded")).toBeNull();
    await app.meanwhile(() => ada.say(otherChat, "From my other phone"));
    expect(screen.queryByText("From my other phone")).toBeNull();
});
