import { DAY, later } from "@goodturn/rules/time";
import { fireEvent, screen } from "@testing-library/react-native";
import { apiError, createMemoryServer, openApp, passTime } from "../support/app/openApp";

let server, ada, own, supplier, receiver;

beforeEach(() => {
    server = createMemoryServer();
    ada = server.addMember();
    own = ada.post({ offerText: "A month of lunches" });
    receiver = server.addMember({ businessName: "Ben's Bikes" }).post({ offerText: "A bike service" });
    supplier = server.addMember({ businessName: "Cy's Studio" }).post({ offerText: "A new logo" });
});

const pageOf = (...items) => ({ items, nextCursor: null });
const matchOf = (kind, ...posts) => ({
    id: kind,
    kind,
    posts,
    reason: `Why it is ${kind}.`,
    responseId: null,
    ringId: null,
});
const button = (name) => screen.getByRole("button", { name });
const lastWrite = () => server.requests.findLast(({ method }) => method !== "GET");

function proposalWith(...answers) {
    const seats = [own, receiver, supplier].map(({ id, author, offerText }, place) => ({
        member: author,
        postId: id,
        gives: offerText,
        answer: answers[place],
        leg: null,
    }));
    return { id: "ring-1", state: "proposed", expiresAt: later(new Date(), DAY).toISOString(), seats };
}

async function press(name) {
    fireEvent.press(button(name));
    await passTime();
}

test("a swap's author sees why each match fits, and can dismiss one", async () => {
    server.reply("GET /posts/:id/matches", pageOf(matchOf("two-way", supplier)));
    await openApp(server, { as: ada, url: `/post/${own.id}` });
    expect(await screen.findByText("Why it is two-way.")).toBeOnTheScreen();

    server.reply("POST /posts/:id/dismissals", null);
    server.reply("GET /posts/:id/matches", pageOf());
    await press("Dismiss the match with Cy's Studio");
    await press("Dismiss");

    expect(lastWrite().body).toEqual({ kind: "two-way", postIds: [supplier.id] });
    expect(await screen.findByText(/^No matches yet/)).toBeOnTheScreen();
});

test("a swap with no match leads to the businesses that offer what it wants", async () => {
    const post = ada.post({ wantText: `Logo &\nsign ${"🎨".repeat(200)}` });
    server.reply("GET /posts/:id/matches", pageOf());
    server.reply("GET /businesses", pageOf(supplier.author));
    await openApp(server, { as: ada, url: `/post/${post.id}` });
    await press("Find a business to invite");

    expect(await screen.findByText("Cy's Studio")).toBeOnTheScreen();
    expect(screen.getByLabelText("Search by name or service")).toHaveDisplayValue(
        `Logo & sign ${"🎨".repeat(88)}`,
    );
});

test("Home leads to a ring, which says why it cannot be proposed until it can", async () => {
    const matches = [matchOf("ring", supplier, receiver)];
    server.reply("GET /members/me/matches", pageOf({ id: own.id, post: own, total: 1, matches }));
    server.reply("GET /rings", pageOf());
    const app = await openApp(server, { as: ada });
    await press("Your matches");
    expect(await screen.findByText("Ben's Bikes gives Cy's Studio")).toBeOnTheScreen();

    await app.setOnline(false);
    expect(button("Propose ring")).toBeDisabled();
    await app.setOnline(true);
    server.reply("POST /posts/:id/rings", apiError("unavailable", "Not just now."));
    await press("Propose ring");
    expect(screen.getByText("Not just now.")).toBeOnTheScreen();

    server.reply("POST /posts/:id/rings", proposalWith("agreed", null, null));
    server.reply("GET /rings/:id", new Promise(() => {}));
    await press("Propose ring");
    expect(screen.getByText(/^Waiting for Ben's Bikes and Cy's Studio to agree/)).toBeOnTheScreen();
});

test("a ring starts with what the reader gets, and cannot be dismissed once others wait on it", async () => {
    const match = { ...matchOf("ring", supplier, receiver), ringId: "ring-1" };
    server.reply("GET /posts/:id/matches", pageOf(match));
    await openApp(server, { as: ada, url: `/post/${own.id}` });

    expect((await screen.findAllByText(/ gives? /))[0]).toHaveTextContent("Cy's Studio gives you");
    expect(screen.queryByRole("button", { name: /^Dismiss/ })).toBeNull();
});

test("a member finds a ring waiting in Activity, agrees, and can still back out of it", async () => {
    let ring = proposalWith(null, "agreed", null);
    server.reply("GET /rings/:id", () => ring);
    server.reply("PATCH /rings/:id", () => ring);
    server.reply("GET /rings", () => pageOf(ring));
    await openApp(server, { as: ada, url: "/activity" });
    await press("Answer a ring");

    ring = proposalWith("agreed", "agreed", null);
    await press("Agree");
    expect(lastWrite().body).toEqual({ action: "agree" });

    ring = { ...proposalWith("declined", "agreed", null), state: "declined" };
    await press("Back out");
    await press("Decline ring");
    expect(lastWrite().body).toEqual({ action: "decline" });
    expect(screen.getByText(/^This ring was declined/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Back out" })).toBeNull();
});

test("a post in an agreed ring leads to it, and warns before breaking it", async () => {
    const leg = server.addMember().respond(own);
    ada.request("PATCH", `/responses/${leg.id}`, { action: "accept" });
    server.db.responses[0].ringLeg = { ringId: "ring-1" };
    const app = await openApp(server, { as: ada, url: `/post/${own.id}` });

    for (const action of ["Reopen", "Delete"]) {
        await press(action);
        expect(await screen.findByText(/^This calls off a part of your ring/)).toBeOnTheScreen();
        await press("Cancel");
    }
    await press("See the whole ring");
    expect(app.pathname()).toBe("/ring/ring-1");
});

test("a saved proposal reads as lapsed once its week is over", async () => {
    server.reply("GET /rings/:id", {
        ...proposalWith(null, "agreed", null),
        expiresAt: new Date().toISOString(),
    });
    await openApp(server, { as: ada, url: "/ring/ring-1" });

    expect(screen.getByText("Lapsed")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Agree" })).toBeNull();
});
