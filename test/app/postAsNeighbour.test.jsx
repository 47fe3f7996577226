import { screen } from "@testing-library/react-native";
import { button, fill, press, pressLast } from "../support/app/gestures";
import { apiError, createMemoryServer, openApp } from "../support/app/openApp";

let server, ada, ben;

beforeEach(() => {
    server = createMemoryServer();
    ada = server.addMember();
    ben = server.addMember({ displayName: "Ben", businessName: "Ben's Bikes", lat: ada.lat + 0.018 });
});

const openPost = (post) => openApp(server, { as: ben, url: `/post/${post.id}` });

test("shows every field, the distance and the author's card, with none of the author's actions", async () => {
    const post = ada.post();
    await openPost(post);
    const fields = [post.title, post.description, post.offerText, post.wantText];
    for (const text of [...fields, "2.0 km", ada.displayName, "Food & drink", ada.servicesOffered]) {
        expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.queryByRole("button", { name: /^(Edit|Close|Delete)$/ })).toBeNull();
});

test("a swap needs an offer, and a valid one opens its chat", async () => {
    const app = await openPost(ada.post());
    await press("Propose swap");
    await pressLast("Propose swap");
    expect(screen.getByRole("alert")).toHaveTextContent("Use at least 5 characters.");
    expect(server.db.responses).toEqual([]);

    await fill("Your offer", "Two logo sketches");
    await pressLast("Propose swap");
    expect(server.db.responses).toMatchObject([{ state: "pending", offerText: "Two logo sketches" }]);
    expect(app.pathname()).toBe(`/chat/${server.db.responses[0].id}`);
    expect(app.services.haptics.tap).toHaveBeenCalled();
});

test.each([
    ["share", "Request item"],
    ["help", "Offer help"],
])("a %s post needs no note", async (type, action) => {
    const app = await openPost(ada.post({ type }));
    await press(action);
    await pressLast(action);
    expect(app.pathname()).toBe(`/chat/${server.db.responses[0].id}`);
});

test("half an offer survives a restart, and is not replaced by a suggested one", async () => {
    const post = ada.post();
    const app = await openPost(post);
    await press("Propose swap");
    await fill("Your offer", "Two logo");
    await app.restart({ url: `/post/${post.id}?offer=Something%20else` });
    expect(screen.getByLabelText("Your offer")).toHaveDisplayValue("Two logo");
});

test("a responder follows their response, withdraws it, and may respond again", async () => {
    const response = ben.respond(ada.post());
    const app = await openPost(response.post);
    expect(screen.getByText("Pending")).toBeOnTheScreen();
    expect(button("Open chat")).toBeEnabled();

    await app.meanwhile(() => ada.act("accept", response));
    expect(button("Mark completed")).toBeEnabled();
    await press("Withdraw");
    await press("Withdraw response");
    expect(screen.getByText("Withdrawn")).toBeOnTheScreen();
    expect(button("Propose swap")).toBeEnabled();
});

test("responding is disabled offline and on a matched post, saying why", async () => {
    const post = ada.post();
    const app = await openPost(post);
    await app.setOnline(false);
    expect(button("Propose swap")).toBeDisabled();
    expect(screen.getByText("You can respond once you're back online.")).toBeOnTheScreen();

    ada.act("accept", server.addMember().respond(post));
    await app.setOnline(true);
    expect(button("Propose swap")).toBeDisabled();
    expect(screen.getByText("This post has been matched.")).toBeOnTheScreen();
});

test("a neighbour who is still waiting learns that another was accepted", async () => {
    const { post } = ben.respond(ada.post());
    ada.act("accept", server.addMember().respond(post));
    await openPost(post);
    expect(screen.getByText(/has accepted someone else/)).toBeOnTheScreen();
});

test("a post deleted while it is open gives way to an explanation", async () => {
    const { post } = ben.respond(ada.post());
    const app = await openPost(post);
    await app.meanwhile(() => ada.request("DELETE", `/posts/${post.id}`));
    expect(screen.getByText("This post is no longer available.")).toBeOnTheScreen();
    await press("See nearby posts");
    expect(app.pathname()).toBe("/");
});

test("a post that cannot be loaded offers Retry", async () => {
    const post = ada.post();
    const mend = server.reply("GET /posts.*", apiError("unavailable"));
    await openPost(post);
    mend();
    await press("Retry");
    expect(screen.getByText(post.description)).toBeOnTheScreen();
});
