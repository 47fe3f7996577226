import { screen } from "@testing-library/react-native";
import { button, press, pressLast } from "../support/app/gestures";
import { apiError, createMemoryServer, openApp } from "../support/app/openApp";

let server, ada, ben, cleo;

beforeEach(() => {
    server = createMemoryServer();
    ada = server.addMember();
    ben = server.addMember({ displayName: "Ben", businessName: "Ben's Bikes" });
    cleo = server.addMember({ displayName: "Cleo", businessName: "Cleo Cuts" });
});

const openPost = (post, as = ada) => openApp(server, { as, url: `/post/${post.id}` });
const stateOf = ({ id }) => server.db.responses.find((response) => response.id === id).state;
const postActions = () =>
    ["Edit", "Reopen", "Close", "Post again", "Delete"].filter((name) =>
        screen.queryByRole("button", { name }),
    );

test("a response arrives by itself, and accepting it disables the next Accept with the reason", async () => {
    const post = ada.post();
    const app = await openPost(post);
    expect(screen.getByText(/No responses yet/)).toBeOnTheScreen();
    expect(postActions()).toEqual(["Edit", "Close", "Delete"]);

    await app.meanwhile(() => [cleo.respond(post), ben.respond(post, "Two logo sketches")]);
    expect(screen.getByText("Two logo sketches")).toBeOnTheScreen();
    await pressLast("Accept");

    expect(screen.getByText("Matched")).toBeOnTheScreen();
    expect(button("Accept")).toBeDisabled();
    expect(screen.getByText("You have already accepted a response.")).toBeOnTheScreen();
    expect(app.services.haptics.success).toHaveBeenCalledTimes(1);
    expect(screen.queryByText("Still need more people?")).toBeNull();
    expect(postActions()).toEqual(["Reopen", "Close", "Delete"]);
});

test("accepting a helper asks about more people until there are three", async () => {
    const post = ada.post({ type: "help" });
    const app = await openPost(post);
    for (const helper of [ben, cleo]) {
        await app.meanwhile(() => helper.respond(post));
        await press("Accept");
        await press("Yes, keep asking");
        expect(screen.getByText("Open")).toBeOnTheScreen();
    }

    await app.meanwhile(() => server.addMember().respond(post));
    await press("Accept");
    expect(screen.queryByText("Still need more people?")).toBeNull();
    expect(postActions()).toEqual(["Close", "Delete"]);
});

test("both confirmations complete the response and close the post", async () => {
    const post = ada.post();
    const response = ada.act("accept", ben.respond(post));
    const app = await openPost(post);
    await press("Mark completed");
    expect(screen.getByText(/Waiting for Ben to confirm/)).toBeOnTheScreen();

    await app.meanwhile(() => ben.act("complete", response));
    expect(screen.getByText("Completed")).toBeOnTheScreen();
    expect(postActions()).toEqual(["Post again", "Delete"]);
});

test.each([
    ["Decline", "Decline response", "You declined this response."],
    ["Reopen", "Reopen post", "Post reopened"],
])("%s releases a member who never turned up", async (action, confirmation, reason) => {
    const post = ada.post();
    ada.act("accept", ben.respond(post));
    await openPost(post);
    await press(action);
    await press(confirmation);
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.getByText("Open")).toBeOnTheScreen();
});

test("a share that opens again after its rest was posted asks for its quantity to be checked", async () => {
    const post = ada.post({ type: "share" });
    server.db.posts.find(({ id }) => id === post.id).remainderId = "the rest";
    await openPost(post);
    expect(screen.getByText(/Check that the quantity is still right/)).toBeOnTheScreen();
});

test("closing ends the responses that are waiting, and does not call them declined", async () => {
    const response = ben.respond(ada.post());
    await openPost(response.post);
    await press("Close");
    await press("Close post");
    expect(screen.getByText("Post closed")).toBeOnTheScreen();
    expect([stateOf(response), screen.queryByText(/declined/i)]).toEqual(["declined", null]);
    expect(screen.queryByRole("button", { name: "Accept" })).toBeNull();
});

test("deleting says that it withdraws an accepted response, and waits for a yes", async () => {
    const response = ada.act("accept", ben.respond(ada.post()));
    const app = await openPost(response.post);
    await press("Delete");
    expect(screen.getByText(/withdraws the responses you accepted/)).toBeOnTheScreen();
    await press("Cancel");
    expect(stateOf(response)).toBe("accepted");

    await press("Delete");
    await press("Delete post");
    expect(stateOf(response)).toBe("withdrawn");
    expect(app.pathname()).toBe("/");
});

test("a failed action says so, and can be tried again", async () => {
    const response = ben.respond(ada.post());
    await openPost(response.post);
    const mend = server.reply("PATCH /responses/:id", apiError("unavailable", "Goodturn is busy."));
    await press("Accept");
    expect(screen.getByRole("alert")).toHaveTextContent("Goodturn is busy.");

    mend();
    await press("Accept");
    expect(stateOf(response)).toBe("accepted");
    expect(screen.queryByRole("alert")).toBeNull();
});

test("a hidden post is labelled, and its responses cannot be accepted", async () => {
    const { post } = ben.respond(ada.post());
    server.db.posts[0].isHidden = true;
    await openPost(post);
    expect(screen.getByText("Hidden")).toBeOnTheScreen();
    expect(button("Accept")).toBeDisabled();
});

test("an author who works from home is told that others see an approximate spot", async () => {
    const priya = server.addMember({ atHome: true });
    await openPost(priya.post(), priya);
    expect(screen.getByText(/others see an approximate spot/)).toBeOnTheScreen();
});
