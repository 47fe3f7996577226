import { later, MINUTE } from "@goodturn/rules/time";
import { fireEvent, screen } from "@testing-library/react-native";
import { createMemoryServer, openApp, passTime } from "../support/app/openApp";

let server, ada, ben;

beforeEach(() => {
    server = createMemoryServer();
    ada = server.addMember();
    ben = server.addMember({ businessName: "Ben's Bikes" });
});

async function press(name, role = "button") {
    fireEvent.press(screen.getByRole(role, { name }));
    await passTime();
    await passTime();
}

async function restartOffline(app, url) {
    await app.setOnline(false);
    return app.restart({ url });
}

test("a cold start with no network opens on the saved feed, and catches up when it returns", async () => {
    ben.post({ title: "Lunch for a logo" });
    const app = await restartOffline(await openApp(server, { as: ada }));
    expect(screen.getByText("Offline")).toBeOnTheScreen();

    await press(/Lunch for a logo/);
    expect(screen.getByRole("button", { name: "Propose swap" })).toBeDisabled();
    await press("Back");

    ben.post({ title: "Posted meanwhile" });
    await app.setOnline(true);
    expect(await screen.findByText("Posted meanwhile")).toBeOnTheScreen();
    expect(screen.queryByText("Offline")).toBeNull();
});

test("a returning member sees the feed, a post and a chat before any reply arrives", async () => {
    ben.post({ type: "share", title: "Six café chairs" });
    const chat = ben.respond(ada.post());
    ["The first", "The second"].forEach((body) => ben.say(chat, body));
    const app = await openApp(server, { as: ada });
    await press(/Chats/, "tab");
    await press(/^Ben's Bikes, Lunch/);

    server.reply("GET /.*", new Promise(() => {}));
    await app.restart();
    await press(/Six café chairs/);
    expect(screen.getByRole("button", { name: "Request item" })).toBeOnTheScreen();
    await press("Back");
    await press(/Chats/, "tab");
    await press(/^Ben's Bikes, Lunch/);
    expect(screen.getByText("The first")).toBeOnTheScreen();
});

test("food leaves the saved feed as it expires, and does not return after a restart", async () => {
    ben.post({
        type: "share",
        itemKind: "food",
        title: "Warm loaves",
        bestBefore: later(new Date(), 1.25 * MINUTE),
    });
    ben.post({ title: "Lunch for a logo" });
    const app = await restartOffline(await openApp(server, { as: ada }));
    await passTime(MINUTE);
    expect(screen.getByText("Warm loaves")).toBeOnTheScreen();

    await passTime(MINUTE / 4);
    await passTime();
    expect(screen.queryByText("Warm loaves")).toBeNull();
    await app.restart();
    expect(screen.getByText("Lunch for a logo")).toBeOnTheScreen();
    expect(screen.queryByText("Warm loaves")).toBeNull();
});

test("a filter that was never opened still works offline", async () => {
    ben.post({ type: "share", title: "Six café chairs" });
    ben.post({ title: "Lunch for a logo" });
    await restartOffline(await openApp(server, { as: ada }));

    await press("Share", "radio");
    expect(screen.getByText("Six café chairs")).toBeOnTheScreen();
    expect(screen.queryByText("Lunch for a logo")).toBeNull();
});

test("a post that turns out to be gone leaves the feed and the phone", async () => {
    const post = ben.post({ title: "Lunch for a logo" });
    const app = await openApp(server, { as: ada });
    ben.request("DELETE", `/posts/${post.id}`);

    await press(/Lunch for a logo/);
    await press("Back");
    expect(screen.queryByText("Lunch for a logo")).toBeNull();
    expect([...app.services.storage.entries.values()].join()).not.toContain("Lunch for a logo");
});

test("a session that ends leads from any screen to Welcome", async () => {
    const chat = ben.respond(ada.post());
    const app = await openApp(server, { as: ada, url: `/chat/${chat.id}` });
    await app.meanwhile(() => server.endSession(ada.token));
    expect(app.pathname()).toBe("/welcome");
});
