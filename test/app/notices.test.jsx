import { appLink } from "@goodturn/rules/links";
import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Share } from "react-native";
import { redirectSystemPath } from "../../app/+native-intent";
import { toggle } from "../support/app/gestures";
import { share } from "../../services/share";
import { routeOfLink } from "../../utils/links";
import { apiError, createMemoryServer, openApp, passTime } from "../support/app/openApp";

const SERVER_URL = "https://goodturn.example";

let server, ada, ben, notices;

beforeEach(() => {
    server = createMemoryServer();
    [ada, ben] = [server.addMember(), server.addMember({ businessName: "Ben's Bikes" })];
    notices = [];
    server.reply("GET /notices", () => ({ items: notices, nextCursor: null }));
    server.reply("GET /notices/unread", () => ({ count: notices.filter(({ isRead }) => !isRead).length }));
    server.reply("POST /notices/read", () => notices.forEach((notice) => (notice.isRead = true)));
});

const button = (name) => screen.getByRole("button", { name });

async function press(name) {
    fireEvent.press(button(name));
    await passTime();
}

function notify(title, href = "/profile") {
    notices.unshift({
        id: title,
        title,
        href,
        body: "Lunch for a logo",
        isRead: false,
        createdAt: new Date(),
    });
    server.push([ada.id], { type: "notice" });
}

test("the bell counts what arrives, and an update stays marked as new while it is being read", async () => {
    const post = ada.post();
    const app = await openApp(server, { as: ada });
    await app.meanwhile(() => notify("Your post expires tomorrow", `/post/${post.id}`));
    fireEvent.press(await screen.findByRole("button", { name: "Updates, 1 new" }));
    await screen.findByText("Your post expires tomorrow");
    await passTime();
    expect(notices[0].isRead).toBe(true);

    await press(/^New, Your post expires tomorrow/);
    expect(app.pathname()).toBe(`/post/${post.id}`);

    await app.meanwhile(() => notify("Not seen yet"));
    await passTime(1000);
    expect(notices[0].isRead).toBe(false);
});

test("an update about a tab goes back to that tab", async () => {
    notify("Your suspension has been lifted");
    const app = await openApp(server, { as: ada, url: "/screens/updates" });
    await press(/Your suspension has been lifted/);
    expect([app.pathname(), router.canDismiss()]).toEqual(["/profile", false]);
});

test("Updates offers Retry when it cannot load, and says what will come when it is empty", async () => {
    const recover = server.reply(
        "GET /notices",
        apiError("unavailable", "Goodturn is unavailable just now."),
    );
    await openApp(server, { as: ada, url: "/screens/updates" });
    recover();
    await press("Retry");
    expect(screen.getByText("No updates yet.")).toBeOnTheScreen();
});

test("the digest is off until it is chosen, and a member has no toggle for reports", async () => {
    await openApp(server, { as: ada, url: "/screens/notifications" });
    expect(screen.queryByLabelText("New reports")).toBeNull();
    expect(screen.getByRole("switch", { name: "Weekly digest" })).not.toBeChecked();

    await toggle("Weekly digest");
    expect(server.db.members[0].notifyPrefs).toMatchObject({ digest: true, nearbyFood: false });
});

test.each([
    ["its author", () => ada, "I've posted “Lunch for a logo”."],
    ["a neighbour", () => ben, "A business nearby is offering a swap."],
])("%s shares a post through the phone's share sheet", async (_who, sharer, gist) => {
    const sheet = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
    const { id } = ada.post({ type: "swap", title: "Lunch for a logo" });
    await openApp(server, { as: sharer(), url: `/post/${id}`, services: { share } });
    await press("Share this post");
    expect(sheet.mock.lastCall[0].message).toBe(`${gist} See it on Goodturn: ${SERVER_URL}/open/post/${id}`);
});

test("the empty feed invites a neighbour, and says so if the sheet will not open", async () => {
    const failingShare = jest.fn().mockRejectedValue(new Error("No activity"));
    await openApp(server, { as: ada, services: { share: failingShare } });
    await press("Invite a neighbour");
    expect(failingShare.mock.lastCall[0].url).toBe(`${SERVER_URL}/open/`);
    expect(screen.getByText("We couldn't share that")).toBeOnTheScreen();
});

test("a link from a mail opens its screen from a cold start, with the tabs behind it", async () => {
    const { id } = ben.post({ title: "Burst pipe" });
    await openApp(server, { as: ada, url: appLink(SERVER_URL, `/post/${id}`) });
    expect(await screen.findByRole("button", { name: "Share this post" })).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(true);
});

test("only the prefix of a web link is dropped, also from one that waits for sign-in", () => {
    expect(routeOfLink(appLink(SERVER_URL, "/chat/1"))).toBe("/chat/1");
    expect(routeOfLink(`${SERVER_URL}/open`)).toBe("/");
    for (const path of ["goodturn:///post/open", `${SERVER_URL}/opening`]) {
        expect(redirectSystemPath({ path })).toBe(path);
    }
});
