import { DAY, later, MINUTE } from "@goodturn/rules/time";
import { fireEvent, screen } from "@testing-library/react-native";
import { button, fill, press } from "../support/app/gestures";
import { createMemoryServer, openApp, passTime } from "../support/app/openApp";
import { exchangeView } from "../support/memory/exchangeRoutes";

let server, ada, ben, chat;

beforeEach(() => {
    server = createMemoryServer();
    ada = server.addMember();
    ben = server.addMember({ displayName: "Ben", businessName: "Ben's Bikes" });
    chat = ada.act("accept", ben.respond(ada.post()));
});

const open = (url = `/chat/${chat.id}`) => openApp(server, { as: ada, url });
const listOf = (...items) => ({ items, nextCursor: null });

test("a time a quarter of an hour after another handover is warned of, and the draft outlives the sheet", async () => {
    const startsAt = later(new Date(), DAY);
    server.reply("GET /members/me/handovers", listOf({ id: "other", startsAt, businessName: "Cleo Cuts" }));
    await open();
    await press("Set a time");
    fireEvent(button(/^When/), "pick", later(startsAt, 15 * MINUTE));
    await fill("Where", "Side door");
    await passTime();
    expect(screen.getByText(/overlaps your .* handover with Cleo Cuts/)).toBeOnTheScreen();

    await press("Close");
    await press("Set a time");
    expect(await screen.findByLabelText("Where")).toHaveDisplayValue("Side door");
});

test("a value that could be misread is refused, and the rest go as minor units", async () => {
    const propose = jest.fn(() => exchangeView());
    server.reply("PUT /responses/:id/valuation", ({ body }) => propose(body));
    await open();
    await press("Fair value");
    await fill("What you give", "1.250");
    await fill("What you receive", "19,99");
    await press("Propose value");
    expect(screen.getByText(/could mark thousands or decimals/)).toBeOnTheScreen();

    await fill("What you give", "£1,250");
    await press("Propose value");
    expect(propose.mock.calls).toEqual([[{ currency: "GBP", given: 125000, received: 1999 }]]);
});

test("marking a swap completed offers to close one's own post that asked for the same", async () => {
    const own = ada.post({ title: "Cakes for a logo" });
    server.reply("GET /responses/:id/exchange", exchangeView({ metSwaps: [own] }));
    await open();
    expect(screen.queryByText(/Cakes for a logo/)).toBeNull();

    for (const name of ["Mark completed", "Close my post", "Close post"]) await press(name);
    expect(ada.request("GET", `/posts/${own.id}`).state).toBe("closed");
});

test("My exchanges keeps currencies apart, and a row with a deleted member leads nowhere", async () => {
    const totals = [
        { currency: "GBP", given: 12050, received: 0 },
        { currency: "JPY", given: 500, received: 700 },
    ];
    const given = { what: "Ten lunches", businessName: "Deleted member", responseId: null };
    server.reply("GET /members/me/exchanges/summary", {
        years: [{ year: 2027, counts: { given: 3, received: 2 }, totals }],
    });
    server.reply(
        "GET /members/me/exchanges",
        listOf({ id: "row", kind: "share", date: "2027-01-05", given }),
    );
    await open("/screens/exchanges");
    await passTime();

    for (const total of ["£120.50", /¥500$/]) expect(screen.getByText(total)).toBeOnTheScreen();
    expect(button(/Deleted member/)).toBeDisabled();
    expect(button("Export 2027 as CSV")).toBeEnabled();
});

test("a business page shows its record, and its references can be reported", async () => {
    const record = { exchangeCount: 4, partnerCount: 2, referenceCount: 2, wouldDealAgainCount: 1 };
    const reference = { id: chat.id, wouldDealAgain: false, sentence: "Late.", createdAt: new Date() };
    server.reply("GET /members/:id/track-record", record);
    server.reply(
        "GET /members/:id/references",
        listOf({ ...reference, author: { businessName: "Cleo Cuts" } }),
    );
    await open(`/business/${ben.id}`);

    expect(screen.getByText("4 exchanges completed with 2 businesses")).toBeOnTheScreen();
    expect(screen.getByText("1 of 2 would deal again")).toBeOnTheScreen();
    await press("Report reference");
    expect(screen.getByText("Report this reference")).toBeOnTheScreen();
});
