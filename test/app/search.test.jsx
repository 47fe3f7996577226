import { screen } from "@testing-library/react-native";
import { TYPING_PAUSE } from "../../hooks/useSearch";
import { button, choose, fill, press, toggle } from "../support/app/gestures";
import { apiError, createMemoryServer, openApp, passTime } from "../support/app/openApp";
import { cardOf } from "../support/memory/views";

const pageOf = (items, more) => ({ items, nextCursor: null, ...more });

let server, ada, ben, chairs, saved;

beforeEach(() => {
    server = createMemoryServer();
    [ada, ben] = [server.addMember(), server.addMember({ businessName: "Ben's Bikes" })];
    chairs = ben.post({ type: "share", title: "Café chairs" });
    saved = [];
    server.reply("GET /businesses", ({ query }) =>
        pageOf(query.category === "pets" || query.q?.startsWith("ch") ? [] : [cardOf(server.db, ben.id)]),
    );
    server.reply("GET /saved-searches", () => pageOf(saved));
    server.reply("POST /saved-searches", ({ body }) => (saved = [{ id: "saved", ...body }])[0]);
    server.reply("DELETE /saved-searches/:id", () => void (saved = []));
});

const openSearch = () => openApp(server, { as: ada, url: "/screens/search" });

async function type(...texts) {
    for (const text of texts) await fill("Search posts and businesses", text);
    await passTime(TYPING_PAUSE);
    await passTime();
}

test("search waits for a pause, and keeps its results until the next arrive", async () => {
    const app = await openApp(server, { as: ada });
    await press("Search");
    await type("c", "ch", "cha");
    await screen.findByRole("button", { name: /Café chairs/ });
    expect(server.requests.flatMap(({ path }) => /^\/posts.*q=(.*)/.exec(path)?.[1] ?? [])).toEqual(["cha"]);

    let answer;
    server.reply("GET /posts", () => new Promise((resolve) => (answer = resolve)));
    await type("chalk");
    expect(button(/Café chairs/)).toBeOnTheScreen();
    expect(screen.queryByText(/No posts for/)).toBeNull();

    await app.meanwhile(() => answer(pageOf([])));
    expect(screen.getByText("No posts for “chalk” within 3 km.")).toBeOnTheScreen();
});

test("offline it says so, and searches once the phone is back", async () => {
    server.reply("GET /posts", pageOf([chairs], { isApproximate: true }));
    const app = await openSearch();
    await app.setOnline(false);
    await type("chiars");
    expect(await screen.findByText("You can search once you're back online.")).toBeOnTheScreen();

    await app.setOnline(true);
    await screen.findByRole("button", { name: /Café chairs/ });
    expect(screen.getByText("Showing what comes closest to “chiars”.")).toBeOnTheScreen();
});

test("a search is saved with its type, opened again and removed", async () => {
    await openSearch();
    await type("chairs");
    await choose("Share");
    await press("Save this search");
    await press("Clear search");
    await press("chairs, Share posts");
    await passTime(TYPING_PAUSE);
    expect(screen.getByRole("radio", { name: "Share" })).toBeChecked();

    await press("Remove saved search");
    expect(saved).toEqual([]);
    expect(button("Save this search")).toBeEnabled();
});

test("the directory narrows by category, and leads to a business's open posts", async () => {
    const app = await openSearch();
    await press("Pets & animals");
    await screen.findByText("No such business is listed within 3 km.");
    await choose("All");
    await screen.findByText("Ben's Bikes");
    await press(/Ben's Bikes/);
    await press(/Café chairs/);
    expect(app.pathname()).toBe(`/post/${chairs.id}`);
});

test("a member at home opts in from the directory", async () => {
    const priya = server.addMember({ atHome: true });
    await openApp(server, { as: priya, url: "/screens/businesses" });
    await toggle("List my business");
    expect(server.db.members.find(({ id }) => id === priya.id).inDirectory).toBe(true);
});

test("an invitation shows its refusal, and then that it was sent", async () => {
    const own = { ...ada.post({ title: "Lunch for a logo" }), isInvited: false };
    server.reply("GET /members/:id/invitations", () => pageOf([own]));
    server.reply(
        "POST /posts/:id/invitations",
        ({ body }) => void (own.isInvited = body.memberId === ben.id),
    );
    const relent = server.reply(
        "POST /posts/:id/invitations",
        apiError("wrong_state", "They have responded."),
    );
    await openApp(server, { as: ada, url: `/business/${ben.id}` });
    await press("Invite to my post");
    await press("Invite to Lunch for a logo");
    expect(screen.getByText("They have responded.")).toBeOnTheScreen();

    relent();
    await press("Invite to Lunch for a logo");
    expect(screen.getByText("Invited")).toBeOnTheScreen();
});
