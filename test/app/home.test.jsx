import { later, MINUTE } from "@goodturn/rules/time";
import { LegendList } from "@legendapp/list";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Dimensions, RefreshControl } from "react-native";
import { button, choose, press } from "../support/app/gestures";
import { apiError, createMemoryServer, openApp, passTime } from "../support/app/openApp";
import { PROFILE } from "../support/memory/neighbours";

const EMPTY = "No posts near you yet. Be the first.";
const TWO_KM_NORTH = { lat: PROFILE.lat + 0.018 };

let server, ada, ben;

beforeEach(() => {
    server = createMemoryServer();
    ada = server.addMember();
    ben = server.addMember({ businessName: "Ben's Bikes", ...TWO_KM_NORTH });
});

test("tells the first member of a neighbourhood what to do", async () => {
    await openApp(server, { as: ada });
    expect(screen.getByText(EMPTY)).toBeOnTheScreen();

    await choose("Help");
    await press("Ask for help");
    expect(screen.getByText("Urgency")).toBeOnTheScreen();
});

test("a card shows who, how far, how old, and the facts of its type", async () => {
    const homeWorker = server.addMember({ atHome: true });
    homeWorker.post();
    ben.post({ type: "help", urgency: "urgent" });
    server.addMember({ atHome: true }).post({ type: "share", itemKind: "food" });
    await openApp(server, { as: homeWorker });

    expect(button(/Lunch for a logo/)).toHaveTextContent(
        /Here \(0\.0 km\).*Swap.*Yours.*A week of lunches.*A new logo/,
    );
    expect(button(/Move a fridge/)).toHaveTextContent(
        /Ben's Bikes.2\.0 km.just now.*Help.*Urgent.*Needed by/,
    );
    expect(button(/Sourdough loaves/)).toHaveTextContent(/about 0\.\d km.*8 loaves.*Best before to/);
    expect(screen.getAllByText("Yours")).toHaveLength(1);
});

test("each filter keeps its own type, and a card opens its post", async () => {
    ben.post();
    const chairs = ben.post({ type: "share" });
    const app = await openApp(server, { as: ada });

    await choose("Share");
    expect(screen.queryByText("Lunch for a logo")).toBeNull();
    await press(/Six café chairs/);
    expect(app.pathname()).toBe(`/post/${chairs.id}`);
});

test("pulling down, or pressing the active tab, brings new posts", async () => {
    await openApp(server, { as: ada });

    ben.post();
    fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
    expect(await screen.findByText("Lunch for a logo")).toBeOnTheScreen();

    ben.post({ type: "help" });
    fireEvent.press(screen.getByRole("tab", { name: "Home" }));
    expect(await screen.findByText("Move a fridge")).toBeOnTheScreen();
});

test("the end of the list brings the next page", async () => {
    const titles = Array.from({ length: 35 }, (_, index) => ben.post({ title: `Swap ${index}` }).title);
    await openApp(server, { as: ada });
    const list = () => screen.UNSAFE_getByType(LegendList.type);
    expect(list().props.data).toHaveLength(30);

    fireEvent(list(), "endReached");
    await passTime();
    expect(list().props.data.map(({ title }) => title)).toEqual(titles.reverse());
});

test("food leaves the feed at its best-before time, even offline", async () => {
    ben.post({ type: "share", itemKind: "food", bestBefore: later(new Date(), 10 * MINUTE) });
    const app = await openApp(server, { as: ada });
    await app.setOnline(false);
    expect(screen.getByText("Sourdough loaves")).toBeOnTheScreen();

    await passTime(11 * MINUTE);
    expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
});

test("a refresh that fails is announced, and leaves the posts in view", async () => {
    const { title } = ben.post();
    await openApp(server, { as: ada });
    server.reply("GET /posts", apiError("unavailable", "Try again shortly."));
    fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
    await passTime();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Try again shortly.");
    expect(screen.getByText(title)).toBeOnTheScreen();
});

test("a swap's sides take the card's whole width once the text is doubled", async () => {
    const { offerText } = ben.post();
    await openApp(server, { as: ada });
    const usual = Dimensions.get("window");
    const resize = (changes) => act(() => Dimensions.set({ window: { ...usual, ...changes } }));
    const isFullWidth = () => screen.getByText(offerText).props.className.includes("w-full");

    resize({ width: 320, fontScale: 1 });
    expect(isFullWidth()).toBe(false);
    resize({ width: 390, fontScale: 2 });
    expect(isFullWidth()).toBe(true);
    resize({});
});

test("shows outlines until the first page comes", async () => {
    server.reply("GET /posts", () => new Promise(() => {}));
    await openApp(server, { as: ada });
    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY)).toBeNull();
});

test("a failure is not taken for an empty street, and Retry mends it", async () => {
    ben.post();
    const mend = server.reply("GET /posts", apiError("unavailable", "Goodturn is busy."));
    await openApp(server, { as: ada });
    expect(screen.getByText("Goodturn is busy.")).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Goodturn is busy.");
    expect(screen.queryByText(EMPTY)).toBeNull();

    mend();
    await press("Retry");
    expect(await screen.findByText("Lunch for a logo")).toBeOnTheScreen();
});
