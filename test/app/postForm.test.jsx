import { POST_LIFETIME } from "@goodturn/rules/postLife";
import { later } from "@goodturn/rules/time";
import { screen } from "@testing-library/react-native";
import { button, choose, fill, press } from "../support/app/gestures";
import { apiError, createMemoryServer, openApp } from "../support/app/openApp";
import { fillAll, startPost, SWAP_INPUTS } from "../support/app/postForm";

let server, ada;

beforeEach(() => {
    server = createMemoryServer();
    ada = server.addMember();
});

const openForm = (as = ada) => openApp(server, { as, url: "/post/new" });

test("publishes a swap at the business, opens it, and leaves no draft", async () => {
    const app = await openForm();
    await fillAll(SWAP_INPUTS);
    await press("Publish");

    expect(server.db.posts).toMatchObject([
        {
            type: "swap",
            title: SWAP_INPUTS.Title,
            wantText: SWAP_INPUTS["I want"],
            lat: ada.lat,
            lng: ada.lng,
        },
    ]);
    expect(app.pathname()).toBe(`/post/${server.db.posts[0].id}`);
    await app.restart({ url: "/post/new" });
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
});

test("names every fault at once, sends nothing, and clears each as it is mended", async () => {
    await openForm();
    await choose("Help");
    await fill("Title", "x".repeat(61));
    await press("Publish");

    expect(screen.getAllByRole("alert").map(({ props }) => props.children)).toEqual([
        "Use at most 60 characters.",
        "Use at least 10 characters.",
        "Choose the date you need it by.",
    ]);
    expect(server.requests.filter(({ method }) => method === "POST")).toEqual([]);
    await choose("Tomorrow");
    expect(screen.getAllByRole("alert")).toHaveLength(2);
});

test("trying another type loses no text, and only the chosen type's fields are sent", async () => {
    await openForm();
    await fillAll(SWAP_INPUTS);
    await choose("Share");
    await fill("Quantity", "6");
    await choose("Swap");
    expect(screen.getByLabelText("I offer")).toHaveDisplayValue(SWAP_INPUTS["I offer"]);

    await choose("Share");
    await press("Publish");
    const { body } = server.requests.find(({ method }) => method === "POST");
    expect(body).toMatchObject({ type: "share", itemKind: "item", quantity: "6" });
    expect(body).not.toHaveProperty("offerText");
});

test("a post placed elsewhere needs a point, and an answer about home", async () => {
    const app = await openForm();
    app.services.location.locate.mockResolvedValue({ lat: 51.45, lng: -2.59 });
    await startPost("Share");
    await fill("Quantity", "6");
    await press("Change location");
    await press("Publish");
    expect(screen.getByText("Choose a location.")).toBeOnTheScreen();

    await press("Use my location");
    await press("Publish");
    expect(screen.getByText("Say whether this is your home.")).toBeOnTheScreen();

    await choose(/^No/);
    await press("Publish");
    expect(server.db.posts).toMatchObject([{ lat: 51.45, lng: -2.59, atHome: false }]);
});

test("a draft survives a restart until it is discarded", async () => {
    let app = await openForm();
    await startPost("Help");
    app = await app.restart({ url: "/post/new" });
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Before we close");
    expect(screen.getByRole("radio", { name: "Help" })).toBeChecked();

    await press("Discard draft");
    await press("Discard");
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
    await choose("Share");
    await app.restart({ url: "/post/new" });
    expect(screen.queryByText("Discard draft")).toBeNull();
});

test("what is typed after a discard is saved again", async () => {
    const app = await openForm();
    await fill("Title", "First thought");
    await press("Discard draft");
    await press("Discard");
    await fill("Title", "Second thought");
    await app.restart({ url: "/post/new" });
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Second thought");
});

test("a refusal keeps the draft, and shows beside its field", async () => {
    server.reply(
        "POST /posts",
        apiError("invalid", "Check the form.", { fields: { title: "Not that title." } }),
    );
    await openForm();
    await fillAll(SWAP_INPUTS);
    await press("Publish");
    expect(screen.getByText("Not that title.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue(SWAP_INPUTS.Title);
});

test("Publish is disabled offline, and says why", async () => {
    const app = await openForm();
    await app.setOnline(false);
    expect(button("Publish")).toBeDisabled();
    expect(screen.getByText("You can post once you're back online.")).toBeOnTheScreen();
    await app.setOnline(true);
    expect(button("Publish")).toBeEnabled();
});

test("Publish is disabled for a suspended member, and says why", async () => {
    await openForm(server.addMember({ status: "suspended" }));
    expect(button("Publish")).toBeDisabled();
    expect(button("Publish").props.accessibilityHint).toMatch(/suspended/);
});

test("an edit starts from the post, cannot change its type, and shows at once", async () => {
    const post = ada.post({ lat: 51.45, lng: -2.59 });
    const app = await openApp(server, { as: ada, url: `/post/${post.id}` });
    await press("Edit");
    expect(screen.getByLabelText("I want")).toHaveDisplayValue("A new logo");
    expect(screen.queryByRole("radio", { name: "Share" })).toBeNull();

    await fill("Title", "Dinner for a logo");
    await press("Save");
    expect(app.pathname()).toBe(`/post/${post.id}`);
    expect(screen.getByRole("heading", { name: "Dinner for a logo" })).toBeOnTheScreen();
    expect(server.db.posts).toMatchObject([{ lat: 51.45, lng: -2.59 }]);
});

test("an edit can move a post back to the business, and leaves what another phone has changed", async () => {
    const post = ada.post({ lat: 51.45, lng: -2.59 });
    await openApp(server, { as: ada, url: `/post/${post.id}/edit` });
    await press("Use my business location");
    server.db.posts[0].title = "Edited elsewhere";
    await press("Save");
    expect(server.db.posts).toMatchObject([{ lat: ada.lat, lng: ada.lng, title: "Edited elsewhere" }]);
});

test("a swap that has reached 60 days can be posted again", async () => {
    const { id, offerText, wantText } = ada.post({ type: "swap" });
    const app = await openForm();
    jest.setSystemTime(later(new Date(), POST_LIFETIME));

    await app.restart({ url: `/post/${id}` });
    await press("Post again");
    await press("Publish");
    expect(server.db.posts).toMatchObject([{ offerText, wantText }, { id }]);
    expect(screen.getByText("Open")).toBeOnTheScreen();
});

test("Post again fills in a new post, and leaves another draft alone", async () => {
    const post = ada.post({ type: "share" });
    ada.request("PATCH", `/posts/${post.id}`, { action: "close" });
    let app = await openForm();
    await fill("Title", "Half a thought");

    app = await app.restart({ url: `/post/${post.id}` });
    await press("Post again");
    await press("Publish");
    expect(server.db.posts).toMatchObject([
        { title: post.title, quantity: post.quantity, stage: "open" },
        { id: post.id, stage: "closed" },
    ]);
    await app.restart({ url: "/post/new" });
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Half a thought");
});
