import { screen } from "@testing-library/react-native";
import { button, choose, fill, press, pressLast } from "../support/app/gestures";
import { apiError, createMemoryServer, openApp, passTime } from "../support/app/openApp";

let server, post;

const createdAt = new Date().toISOString();
const listOf = (...items) => ({ items, nextCursor: null });
const writes = () => server.requests.filter(({ method }) => method !== "GET");
const openAs = (role) => openApp(server, { as: server.addMember({ role }), url: "/screens/moderation" });

async function openList(name) {
    await choose(name);
    await passTime();
}

beforeEach(() => {
    server = createMemoryServer();
    post = server.addMember({ businessName: "Ben's Bikes" }).post({ title: "Nothing to see" });
    const evidence = { ...post, title: "Cheap watches", updatedAt: new Date(0) };
    const report = { id: "first", targetType: "post", targetId: post.id, reason: "spam", createdAt };
    const reports = [{ ...report, evidence, reporter: null, messages: [] }];
    server.reply("GET /moderation/reports", listOf({ ...report, post, subject: post.author, reports }));
});

test("a member who is no moderator is turned away, and asks for nothing", async () => {
    await openAs("member");
    expect(screen.getByText("Only moderators can do that.")).toBeOnTheScreen();
    expect(server.requests.filter(({ path }) => path.startsWith("/moderation"))).toEqual([]);
});

test("the queue shows the copy that was reported, and Hide sends the moderator's reason", async () => {
    server.reply(
        "PATCH /moderation/reports/:id",
        () => void server.reply("GET /moderation/reports", listOf()),
    );
    await openAs("moderator");
    for (const text of ["Cheap watches", "Edited since", "Word filter"])
        expect(screen.getByText(text)).toBeOnTheScreen();

    await press("Hide post");
    await fill("Reason", "No selling.");
    await press("Hide");
    expect(writes()).toMatchObject([
        { path: "/moderation/reports/first", body: { action: "hide", reason: "No selling." } },
    ]);
    expect(screen.getByText("No reports are waiting.")).toBeOnTheScreen();
});

test("a moderator hears when a colleague has decided first", async () => {
    server.reply("PATCH /moderation/reports/:id", apiError("wrong_state", "Already decided."));
    await openAs("moderator");
    await press("Dismiss");
    await pressLast("Dismiss");
    expect(screen.getByText("Already decided.")).toBeOnTheScreen();
});

test("the Hidden list can suspend an author, and each hiding and suspension can be undone", async () => {
    const suspended = { ...post.author, suspendedAt: createdAt, suspensionReason: "Deposits." };
    server.reply(
        "GET /moderation/hidden-posts",
        listOf({ ...post, hiddenAt: createdAt, hiddenBy: "moderator" }),
    );
    server.reply("GET /moderation/suspensions", listOf(suspended));
    const reference = {
        id: "words",
        author: post.author,
        subject: post.author,
        sentence: "A crook.",
        createdAt,
    };
    server.reply("GET /moderation/hidden-references", listOf(reference));
    server.reply("PUT /moderation/suspensions/:id", null);
    server.reply("DELETE /moderation/:list/:id", null);
    await openAs("moderator");

    await openList("Hidden");
    await press("Suspend member");
    await fill("Reason", "Deposits.");
    await press("Suspend");
    expect(writes()).toMatchObject([{ method: "PUT", body: { reason: "Deposits." } }]);
    for (const kind of ["Posts", "References"]) {
        await openList(kind);
        await press("Unhide");
        await pressLast("Unhide");
    }
    await openList("Suspended");
    await press("Lift suspension");
    await press("Lift");
    expect(writes().map(({ path }) => path)).toEqual([
        `/moderation/suspensions/${post.authorId}`,
        `/moderation/hidden-posts/${post.id}`,
        "/moderation/hidden-references/words",
        `/moderation/suspensions/${post.authorId}`,
    ]);
});

test("a moderator cannot unhide their own post, and reads on it why it is hidden", async () => {
    const moderator = server.addMember({ role: "moderator" });
    const hidden = { ...moderator.post(), isHidden: true, hiddenAt: createdAt, hiddenBy: "moderator" };
    server.reply("GET /posts/:id", { ...hidden, hiddenReason: "No selling." });
    server.reply("GET /moderation/hidden-posts", listOf(hidden));
    await openApp(server, { as: moderator, url: "/screens/moderation" });
    await openList("Hidden");
    expect(button("Unhide")).toBeDisabled();
    await press("Open post");
    expect(await screen.findByText("No selling.")).toBeOnTheScreen();
});

test("the log still reads once its members have left", async () => {
    const entry = { id: "entry", action: "suspend", moderator: null, subject: null, post: null, createdAt };
    server.reply("GET /moderation/log", listOf(entry));
    await openAs("moderator");
    await openList("Log");
    expect(screen.getByText("Deleted member suspended Deleted member")).toBeOnTheScreen();
});
