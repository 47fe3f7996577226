import { fireEvent, screen } from "@testing-library/react-native";
import { apiError, createMemoryServer, openApp, passTime } from "../support/app/openApp";

let server, ada, ben;

beforeEach(() => {
    server = createMemoryServer();
    ada = server.addMember();
    ben = server.addMember({ displayName: "Ben", businessName: "Ben's Bikes" });
});

const openChats = () => openApp(server, { as: ada, url: "/chats" });
const row = () => screen.getByRole("button", { name: /^Ben's Bikes, / });

test("is empty at first, then follows responses and messages as they happen", async () => {
    const app = await openChats();
    expect(screen.getByText("No conversations yet.")).toBeOnTheScreen();

    const chat = await app.meanwhile(() => ben.respond(ada.post(), "Two logo sketches"));
    expect(row()).toHaveAccessibleName("Ben's Bikes, Lunch for a logo, Two logo sketches, just now");

    await app.meanwhile(() => ["Hello", "Tuesday?"].forEach((body) => ben.say(chat, body)));
    expect(row()).toHaveAccessibleName("Ben's Bikes, Lunch for a logo, 2 unread, Tuesday?, just now");
    expect(screen.getByRole("tab", { name: /Chats.*2/ })).toBeOnTheScreen();
});

test("an arriving message costs one request, and a sent one none", async () => {
    const chat = ben.respond(ada.post());
    server.addMember({ businessName: "Cy's Cakes" }).respond(ada.post());
    const app = await openChats();
    async function requestsFor(event) {
        server.requests.length = 0;
        await app.meanwhile(event);
        return server.requests.map(({ method, path }) => `${method} ${path}`);
    }

    const inList = await requestsFor(() => ben.say(chat, "Hello"));
    await app.meanwhile(() => fireEvent.press(row()));
    const inChat = await requestsFor(() => ben.say(chat, "Tuesday?"));
    const sent = await requestsFor(() => ada.say(chat, "Yes"));
    expect({ inList, inChat, sent }).toEqual({
        inList: ["GET /conversations/unread"],
        inChat: [`POST /conversations/${chat.id}/read`],
        sent: [],
    });

    await app.setOnline(false);
    await app.restart({ url: "/chats" });
    expect(screen.getAllByRole("button", { name: /Lunch for a logo/ })[0]).toHaveAccessibleName(
        "Ben's Bikes, Lunch for a logo, Yes, just now",
    );
});

test("a message that overtakes a slow read of the list is not undone by it", async () => {
    const chat = ben.respond(ada.post());
    const app = await openChats();
    const before = ada.request("GET", "/conversations");
    let deliver;
    const recover = server.reply("GET /conversations", new Promise((resolve) => (deliver = resolve)));
    await app.meanwhile(app.phone.bringToFront);
    recover();

    await app.meanwhile(() => ben.say(chat, "Tuesday?"));
    await app.meanwhile(() => deliver(before));
    expect(row()).toHaveAccessibleName(/1 unread, Tuesday\?/);
});

test("a listed chat opens before any reply arrives", async () => {
    ben.respond(ada.post());
    await openChats();
    server.reply("GET /conversations/:id", new Promise(() => {}));
    server.reply("GET /conversations/:id/messages", new Promise(() => {}));

    fireEvent.press(row());
    await passTime();
    expect(screen.getByText("Ben proposed a swap")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Accept" })).toBeEnabled();
});

test("a row tells of a half-typed message, and of one that failed", async () => {
    ben.respond(ada.post());
    await openChats();
    fireEvent.press(row());
    fireEvent.changeText(await screen.findByLabelText("Message"), "See you at");
    fireEvent.press(screen.getByRole("button", { name: "Back" }));
    expect(await screen.findByText("Draft:")).toBeOnTheScreen();

    server.reply("FRAME /message", apiError("not_allowed"));
    fireEvent.press(row());
    fireEvent.press(await screen.findByRole("button", { name: "Send" }));
    fireEvent.press(screen.getByRole("button", { name: "Back" }));
    await passTime();
    expect(row()).toHaveAccessibleName(/Failed, See you at/);
});

test("a list that cannot be read offers Retry", async () => {
    ben.respond(ada.post());
    const recover = server.reply("GET /conversations", apiError("unavailable", "Not just now."));
    await openChats();
    expect(screen.getByText("Not just now.")).toBeOnTheScreen();

    recover();
    fireEvent.press(screen.getByRole("button", { name: "Retry" }));
    expect(await screen.findByText("Ben's Bikes")).toBeOnTheScreen();
});
