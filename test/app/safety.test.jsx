import { fireEvent, screen } from "@testing-library/react-native";
import { choose, fill, press, pressLast, toggle } from "../support/app/gestures";
import { apiError, createMemoryServer, openApp, passTime } from "../support/app/openApp";

let server, ada, ben, bensPost, chat;

beforeEach(() => {
    server = createMemoryServer();
    ada = server.addMember();
    ben = server.addMember({ displayName: "Ben", businessName: "Ben's Bikes" });
    bensPost = ben.post({ title: "Spare inner tubes" });
    chat = ben.respond(ada.post());
    ben.say(chat, "Pay up or else");
});

const storedOn = ({ phone }) => [...phone.services.storage.entries].join();
const sentReports = () => server.requests.filter(({ path }) => path === "/reports").map(({ body }) => body);

test("blocking from a chat asks first, then clears the member from the phone", async () => {
    const home = await openApp(server, { as: ada });
    const chats = await home.restart({ url: "/chats" });
    const app = await chats.restart({ url: `/chat/${chat.id}` });
    await fill("Message", "Please stop");
    await press("Block member");
    await press("Cancel");
    const traces = ["Ben's Bikes", "Spare inner tubes", "Pay up or else", "Please stop"];
    expect(traces.filter((trace) => storedOn(app).includes(trace))).toEqual(traces);

    // No fresh list arrives to do the clearing.
    for (const route of ["GET /posts", "GET /conversations"]) server.reply(route, apiError("unreachable"));
    await press("Block member");
    await press("Block");
    expect(app.pathname()).toBe("/");
    expect(traces.filter((trace) => storedOn(app).includes(trace))).toEqual([]);
});

test("a block made on another phone clears this one, even when its list cannot be read again", async () => {
    const app = await openApp(server, { as: ada, url: "/chats" });
    expect(screen.getByText("Ben's Bikes")).toBeOnTheScreen();

    server.reply("GET /conversations", apiError("unreachable"));
    await app.meanwhile(() => ada.request("POST", "/blocks", { memberId: ben.id }));
    expect(screen.queryByText("Ben's Bikes")).toBeNull();
    expect(storedOn(app)).not.toContain("Ben's Bikes");
});

test("a report needs a reason, and keeps its note through a rate limit", async () => {
    await openApp(server, { as: ada, url: `/post/${bensPost.id}` });
    await press("Report post");
    await fill("Note (optional)", "Posted every day");
    await press("Send report");
    expect(screen.getByText("Choose a reason.")).toBeOnTheScreen();

    const relent = server.reply("POST /reports", apiError("rate_limited", "Too many.", { retryAfter: 120 }));
    await choose("Spam or advertising");
    await press("Send report");
    expect(screen.getByText("Too many. Try again in 2 minutes.")).toBeOnTheScreen();

    relent();
    await press("Retry");
    expect(server.db.reports).toMatchObject([
        { targetId: bensPost.id, reason: "spam", note: "Posted every day" },
    ]);
    await press("Report post");
    expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("");
});

test("a report from a chat attaches only the ticked messages, and can block too", async () => {
    const { id } = ben.say(chat, "I know where your shop is");
    await openApp(server, { as: ada, url: `/chat/${chat.id}` });
    await press("Report member");
    await choose("Offensive or abusive");
    fireEvent.press(screen.getByRole("checkbox", { name: "Ben: I know where your shop is" }));
    await toggle("Block them too");
    await press("Send report");

    expect(sentReports()).toMatchObject([{ targetId: ben.id, messageIds: [id] }]);
    expect(server.db.blocks).toMatchObject([{ memberId: ben.id }]);
});

test("a member who blocks first can still be reported from the open chat", async () => {
    const app = await openApp(server, { as: ada, url: `/chat/${chat.id}` });
    await app.meanwhile(() => ben.request("POST", "/blocks", { memberId: ada.id }));
    expect(screen.getByText("This chat isn't available.")).toBeOnTheScreen();

    await press("Report member");
    await choose("Offensive or abusive");
    await press("Send report");
    expect(server.db.reports).toMatchObject([{ targetId: ben.id }]);
});

test("Settings lists blocked members and unblocks them, and offers a member no Moderation", async () => {
    ada.request("POST", "/blocks", { memberId: ben.id });
    await openApp(server, { as: ada, url: "/profile" });
    expect(screen.queryByText("Moderation")).toBeNull();
    await press("Blocked members");
    await passTime();
    expect(screen.getByText("Ben's Bikes")).toBeOnTheScreen();

    await press("Unblock");
    await pressLast("Unblock");
    expect(screen.getByText("You haven't blocked anyone.")).toBeOnTheScreen();
});

test("one's own business page has no Report or Block", async () => {
    await openApp(server, { as: ben, url: `/business/${ben.id}` });
    expect(screen.getByText("As neighbours see it")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Report|Block/ })).toBeNull();
});

test("a member who waits on a suspended one is told that no reply can come", async () => {
    const cy = server.addMember({ displayName: "Cy" });
    const { id } = cy.respond(ada.post());
    server.db.members.find((member) => member.id === cy.id).status = "suspended";

    const app = await openApp(server, { as: ada, url: `/chat/${id}` });
    expect(screen.getByText(/^Cy can't reply at the moment/)).toBeOnTheScreen();
    await app.restart({ url: `/chat/${chat.id}` });
    expect(screen.queryByText(/can't reply at the moment/)).toBeNull();
});

test("a suspended member sees why, can write to the contact address, and has no link to share", async () => {
    const suspension = { reason: "Asking for deposits.", contactEmail: "help@example.org" };
    Object.assign(server.db.members[1], { status: "suspended", suspension });
    const { services, restart } = await openApp(server, { as: ben });

    expect(screen.getByText(/Asking for deposits\..*help@example\.org/s)).toBeOnTheScreen();
    await press("Write to us");
    expect(services.openUrl).toHaveBeenCalledWith("mailto:help@example.org");

    await restart({ url: `/post/${bensPost.id}` });
    expect(screen.getByText("Spare inner tubes")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Share this post" })).toBeNull();
});
