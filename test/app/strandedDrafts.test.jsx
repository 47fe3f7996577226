import { screen } from "@testing-library/react-native";
import { fill, press } from "../support/app/gestures";
import { apiError, createMemoryServer, openApp } from "../support/app/openApp";

let server, author, post;

const FATES = {
    deleted: () => author.request("DELETE", `/posts/${post.id}`),
    closed: () => author.request("PATCH", `/posts/${post.id}`, { action: "close" }),
    "matched, and may reopen": () => author.act("accept", server.addMember().respond(post)),
    "out of reach for now"() {
        FATES.deleted();
        server.reply("GET /posts/:id", apiError("unavailable"));
    },
};

test.each([
    ["deleted", false],
    ["closed", false],
    ["matched, and may reopen", true],
    ["out of reach for now", true],
])("a half-typed offer for a post that is %s: kept is %s", async (fate, isKept) => {
    server = createMemoryServer();
    author = server.addMember();
    post = author.post();
    const app = await openApp(server, { as: server.addMember(), url: `/post/${post.id}` });
    await press("Propose swap");
    await fill("Your offer", "I could draw");

    FATES[fate]();
    await (await app.restart({ url: "/" })).restart({ url: "/profile" });
    await press("Sign out");

    expect(Boolean(screen.queryByText("1 draft on this phone will be lost."))).toBe(isKept);
    expect([...app.services.storage.entries.values()].join().includes("I could draw")).toBe(isKept);
});
