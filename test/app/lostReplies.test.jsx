import { DAY, later } from "@goodturn/rules/time";
import { screen } from "@testing-library/react-native";
import { choose, fill, press, pressLast } from "../support/app/gestures";
import { loseNextReply } from "../support/app/lostReply";
import { createMemoryServer, openApp } from "../support/app/openApp";
import { fillAll, SWAP_INPUTS } from "../support/app/postForm";

let server, app;

const titles = () => server.db.posts.map(({ title }) => title);

describe("when the reply to Publish is lost", () => {
    beforeEach(async () => {
        server = createMemoryServer();
        app = await openApp(server, { as: server.addMember(), url: "/post/new" });
        await fillAll(SWAP_INPUTS);
        loseNextReply(server);
        await press("Publish");
    });

    test("Retry gives one post", async () => {
        expect(screen.getByRole("alert")).toHaveTextContent(/couldn't reach/);
        await press("Retry");
        expect(titles()).toEqual([SWAP_INPUTS.Title]);
        expect(app.pathname()).toBe(`/post/${server.db.posts[0].id}`);
    });

    test("publishing again after a restart gives one post", async () => {
        app = await app.restart({ url: "/post/new" });
        await press("Publish");
        expect(titles()).toEqual([SWAP_INPUTS.Title]);
        expect(app.pathname()).toBe(`/post/${server.db.posts[0].id}`);
    });

    test("a correction made before Retry edits that post", async () => {
        await fill("Title", "Tea for bookkeeping");
        await press("Retry");
        expect(titles()).toEqual(["Tea for bookkeeping"]);
    });

    test("a draft turned into another type is another post, and the member is told of the first", async () => {
        await choose("Share");
        await fillAll({ Title: "Spare cups", Quantity: "40" });
        await press("Retry");
        expect(titles()).toEqual(["Spare cups", SWAP_INPUTS.Title]);
        expect(screen.getByText(/"Coffee for bookkeeping" went out earlier/)).toBeOnTheScreen();
    });

    test("a draft rewritten days later does not replace the first post", async () => {
        jest.setSystemTime(later(new Date(), 3 * DAY));
        await app.restart({ url: "/post/new" });
        await fill("Title", "Cake for a window clean");
        await press("Publish");
        expect(titles()).toEqual(["Cake for a window clean", SWAP_INPUTS.Title]);
    });
});

describe("when the reply to a response is lost", () => {
    let ben, url;

    beforeEach(async () => {
        server = createMemoryServer();
        ben = server.addMember();
        url = `/post/${server.addMember().post().id}`;
        app = await openApp(server, { as: ben, url: `${url}?offer=Two%20sketches` });
        loseNextReply(server);
        await pressLast("Propose swap");
    });

    test("the text stays, and Retry gives one response", async () => {
        expect(screen.getByLabelText("Your offer")).toHaveDisplayValue("Two sketches");
        await press("Retry");
        expect(server.db.responses).toMatchObject([{ offerText: "Two sketches" }]);
        expect(app.pathname()).toBe(`/chat/${server.db.responses[0].id}`);
    });

    test("wording changed before Retry waits in the chat", async () => {
        await fill("Your offer", "Three sketches");
        await press("Retry");
        expect(server.db.responses).toMatchObject([{ offerText: "Two sketches" }]);
        expect(screen.getByLabelText("Message")).toHaveDisplayValue("Three sketches");
    });

    test("the same draft makes a new response once that one has ended", async () => {
        ben.act("withdraw", server.db.responses[0]);
        await app.restart({ url });
        await press("Propose swap");
        await fill("Your offer", "Three sketches");
        await pressLast("Propose swap");
        expect(server.db.responses.map(({ state }) => state).sort()).toEqual(["pending", "withdrawn"]);
    });
});
