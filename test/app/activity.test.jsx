import { later, MINUTE } from "@goodturn/rules/time";
import { screen } from "@testing-library/react-native";
import { List } from "../../components/kit";
import { button, choose, press } from "../support/app/gestures";
import { createMemoryServer, openApp, passTime } from "../support/app/openApp";

let server, ada, ben;

beforeEach(() => {
    server = createMemoryServer();
    ada = server.addMember();
    ben = server.addMember({ displayName: "Ben", businessName: "Ben's Bikes" });
});

const openActivity = () => openApp(server, { as: ada, url: "/activity" });
const close = (author, post) => author.request("PATCH", `/posts/${post.id}`, { action: "close" });

// A recycling list draws its rows in any order, so the order is read from what it is given.
const outline = () =>
    screen
        .UNSAFE_getByType(List)
        .props.items.map(({ heading, record }) => heading ?? (record.post ?? record).title);

test("each empty list leads somewhere", async () => {
    const app = await openActivity();
    expect(button("Write a post")).toBeOnTheScreen();
    await choose("My responses");
    await press("See nearby posts");
    expect(app.pathname()).toBe("/");
});

test("groups posts by state, and moves food to Expired when its time comes", async () => {
    const swap = ada.post();
    ada.act("accept", ben.respond(swap));
    close(ada, ada.post({ type: "help" }));
    ben.respond(ada.post({ type: "share", itemKind: "food", bestBefore: later(new Date(), 10 * MINUTE) }));
    const app = await openActivity();
    expect(outline()).toEqual(["Matched", swap.title, "Open", "Sourdough loaves", "Closed", "Move a fridge"]);
    expect(button(/Sourdough loaves/)).toHaveTextContent(/1 pending/);

    await passTime(11 * MINUTE);
    expect(await screen.findByRole("heading", { name: "Expired" })).toBeOnTheScreen();
    expect(outline().slice(-2)).toEqual(["Expired", "Sourdough loaves"]);
    expect(screen.queryByText("1 pending")).toBeNull();

    await press(/Lunch for a logo/);
    expect(app.pathname()).toBe(`/post/${swap.id}`);
});

test("a share and what was left of it are told apart by their quantities", async () => {
    for (const quantity of ["12 buns", "8 buns"])
        ada.post({ type: "share", title: "Today's bakes", quantity });
    await openActivity();
    expect(button(/12 buns/)).toHaveTextContent(/Today's bakes/);
    expect(button(/8 buns/)).toHaveTextContent(/Today's bakes/);
});

test("an open post heads the list even when pages of closed ones are newer", async () => {
    ada.post();
    for (let count = 0; count < 65; count += 1) close(ada, ada.post({ type: "share" }));
    await openActivity();
    expect(await screen.findByText("Lunch for a logo")).toBeOnTheScreen();
    expect(outline().slice(0, 3)).toEqual(["Open", "Lunch for a logo", "Closed"]);
});

test("groups responses by state, says why one ended, and opens its chat", async () => {
    ben.act("accept", ada.respond(ben.post()));
    ada.respond(ben.post({ type: "help" }));
    const ended = ada.respond(ben.post({ type: "share" }));
    close(ben, ended.post);
    const app = await openActivity();
    await choose("My responses");

    expect(outline()).toEqual([
        "Accepted",
        "Lunch for a logo",
        "Pending",
        "Move a fridge",
        "Ended",
        "Six café chairs",
    ]);
    expect(button(/Six café chairs/)).toHaveTextContent(/Ben's Bikes.*The post closed/);
    await press(/Six café chairs/);
    expect(app.pathname()).toBe(`/chat/${ended.id}`);
});
