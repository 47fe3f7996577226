import { SECOND } from "@goodturn/rules/time";
import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, FlatList } from "react-native";
import { MessageBubble } from "../../components/chat/MessageBubble";
import { apiError, createMemoryServer, openApp, passTime } from "../support/app/openApp";

jest.mock("../../components/chat/MessageBubble", () => ({
    MessageBubble: jest.fn(jest.requireActual("../../components/chat/MessageBubble").MessageBubble),
}));

let server, ada, ben, chat;

beforeEach(() => {
    server = createMemoryServer();
    ada = server.addMember();
    ben = server.addMember({ displayName: "Ben", businessName: "Ben's Bikes" });
    chat = ben.respond(ada.post({ title: "Lunch for a logo" }), "Two logo sketches");
});

const openChat = (as = ada) => openApp(server, { as, url: `/chat/${chat.id}` });
const button = (name) => screen.getByRole("button", { name });
const type = (text) => fireEvent.changeText(screen.getByLabelText("Message"), text);
const storedBodies = () => server.db.conversations[0].messages.map(({ body }) => body);

async function press(name) {
    fireEvent.press(button(name));
    await passTime();
}

async function send(text) {
    type(text);
    await press("Send");
}

test("shows the post and the offer, and takes the response from accepted to completed", async () => {
    const app = await openChat();
    expect(screen.getByRole("link", { name: /Lunch for a logo/ })).toHaveTextContent(/Pending/);
    expect(screen.getByText("Ben proposed a swap")).toBeOnTheScreen();
    expect(screen.getByText("Two logo sketches")).toBeOnTheScreen();

    await press("Accept");
    await press("Mark completed");
    await app.meanwhile(() => ben.act("complete", chat));
    expect(screen.getByText("Completed")).toBeOnTheScreen();
});

test("sends a message with a buzz, and empties the box", async () => {
    const app = await openChat();
    expect(button("Send")).toBeDisabled();
    await send("  Tuesday suits me ");

    expect(screen.getByRole("article")).toHaveTextContent(/^Tuesday suits me.*Sent$/);
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
    expect(storedBodies()).toEqual(["Tuesday suits me"]);
    expect(app.services.haptics.tap).toHaveBeenCalledTimes(1);
});

test("a message written offline survives a restart, and leaves when the phone is back online", async () => {
    let app = await openChat();
    await app.setOnline(false);
    await send("In the cellar");
    app = await app.restart({ url: `/chat/${chat.id}` });
    expect(screen.getByRole("article")).toHaveTextContent(/^In the cellar.*Sending$/);

    await app.setOnline(true);
    expect(screen.getByRole("article")).toHaveTextContent(/^In the cellar.*Sent$/);
    expect(storedBodies()).toEqual(["In the cellar"]);
});

test("a failed message is resent with a tap, or discarded after a question", async () => {
    await openChat();
    const recover = server.reply("FRAME /message", apiError("unavailable"));
    await send("First");
    await send("Second");
    await passTime(30 * SECOND);
    recover();

    await press("Failed: First. Tap to resend");
    await press("Discard message");
    await press("Discard");
    expect(screen.queryByText("Second")).toBeNull();
    expect(storedBodies()).toEqual(["First"]);
});

test("text stays in the box when it is too long, or the phone cannot store it", async () => {
    const app = await openChat();
    type("x".repeat(2002));
    expect(screen.getByText("Too long by 2 characters.")).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        "This message is too long to send.",
    );
    expect(button("Send")).toBeDisabled();

    jest.spyOn(app.services.storage, "setItem").mockRejectedValue(new Error("disk full"));
    await send("Keep me");
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Keep me");
    expect(screen.getByText(/couldn't store/)).toBeOnTheScreen();
    expect(storedBodies()).toEqual([]);
});

test("half a message is still there after a restart, in that chat only", async () => {
    const otherChat = ben.respond(ada.post({ type: "help" }));
    let app = await openChat();
    type("Could you do Fri");

    app = await app.restart({ url: `/chat/${otherChat.id}` });
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
    await app.restart({ url: `/chat/${chat.id}` });
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Could you do Fri");
});

test("opening a chat reads it with no scrolling, and what arrives is read and announced", async () => {
    const unread = () => ada.request("GET", "/conversations/unread").count;
    ben.say(chat, "Hello");
    const app = await openChat();
    expect(unread()).toBe(0);

    await app.meanwhile(() => ben.say(chat, "Are you there?"));
    expect(screen.getByText("Are you there?")).toBeOnTheScreen();
    expect(unread()).toBe(0);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Ben: Are you there?");

    fireEvent.press(screen.getByRole("link", { name: /Lunch for a logo/ }));
    await app.meanwhile(() => ben.say(chat, "Behind another screen"));
    expect(unread()).toBe(1);
});

test("typing and an arriving message draw no other row again", async () => {
    ["One", "Two", "Three"].forEach((body) => ben.say(chat, body));
    const app = await openChat();
    MessageBubble.mockClear();

    type("Typing");
    await app.meanwhile(() => ben.say(chat, "Four"));
    expect(MessageBubble.mock.calls.map(([{ message }]) => message.body)).toEqual(["Four"]);
});

test("older pages load at the top, and the offer shows once the first is in", async () => {
    for (let count = 1; count <= 130; count++) ben.say(chat, `Message ${count}`);
    await openChat();
    const list = () => screen.UNSAFE_getByType(FlatList);
    expect(screen.getByText("Message 130")).toBeOnTheScreen();
    expect(screen.queryByText("Ben proposed a swap")).toBeNull();

    fireEvent(list(), "endReached");
    expect(await screen.findByText("Ben proposed a swap")).toBeOnTheScreen();
    expect(list().props.data).toHaveLength(130);
});

test("each day gets one heading", async () => {
    ["Old", "New", "Newer"].forEach((body) => ben.say(chat, body));
    const yesterday = new Date();
    yesterday.setDate(yesterday.getDate() - 1);
    server.db.responses[0].createdAt = server.db.conversations[0].messages[0].sentAt =
        yesterday.toISOString();
    await openChat();

    expect(screen.getAllByText("Yesterday")).toHaveLength(1);
    expect(screen.getAllByText("Today")).toHaveLength(1);
});

test("a suspension takes the message box away from an open chat", async () => {
    const app = await openChat();
    await app.meanwhile(() => {
        server.db.members[0].status = "suspended";
        server.push([ada.id], { type: "member" });
    });
    expect(screen.queryByLabelText("Message")).toBeNull();
    expect(screen.getAllByText(/account is suspended/)).not.toHaveLength(0);
});

test("when the other member leaves, their words leave the phone and the chat is read-only", async () => {
    ben.say(chat, "My number is 0123");
    const app = await openChat();
    await app.meanwhile(() => {
        server.db.members.pop();
        server.db.responses.pop();
        Object.assign(server.db.conversations[0].messages[0], { senderId: null, body: "Deleted member" });
        server.push([ada.id], { type: "member" });
    });

    expect(screen.getAllByText("Deleted member")).toHaveLength(2);
    expect(screen.queryByLabelText("Message")).toBeNull();
    expect([...app.services.storage.entries.values()].join()).not.toContain("My number");
});

test("someone else's chat is not available", async () => {
    await openChat(server.addMember());
    expect(screen.getByText("This chat isn't available.")).toBeOnTheScreen();
});
