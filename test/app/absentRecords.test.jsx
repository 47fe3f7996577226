import { screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { press } from "../support/app/gestures";
import { apiError, createMemoryServer, openApp } from "../support/app/openApp";

let server;
beforeEach(() => {
    server = createMemoryServer();
});

test.each([
    ["/post/x", "/posts"],
    ["/business/x", "/members"],
    ["/chat/x", "/conversations"],
    ["/ring/x", "/rings"],
])("a broken link to %s says so, and offers no Retry", async (url, records) => {
    server.reply(`GET ${records}/x`, apiError("invalid"));
    await openApp(server, { as: server.addMember(), url });
    expect(screen.getByText(/available\.$/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});

test("a post that was refused once is not called gone on the next visit, before the server has said so", async () => {
    const url = `/post/${server.addMember().post().id}`;
    server.reply("GET /posts/:id", apiError("not_found"));
    const app = await openApp(server, { as: server.addMember(), url });
    await press("See nearby posts");

    server.reply("GET /posts/:id", new Promise(() => {}));
    await app.meanwhile(() => router.push(url));
    expect(app.pathname()).toBe(url);
    expect(screen.queryByText("This post is no longer available.")).toBeNull();
});
