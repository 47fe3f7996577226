import { postSchemaAt } from "@goodturn/rules/postFields";
import { earlier, MINUTE } from "@goodturn/rules/time";
import { fireEvent, screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { bestBeforeChoices, handoverChoices, neededByOn, urgentNeededBy } from "../../utils/deadlines";
import { button, choose, fill, press } from "../support/app/gestures";
import { createMemoryServer, openApp, passTime } from "../support/app/openApp";
import { startPost } from "../support/app/postForm";
import { travelTo } from "../support/app/timeZone";
import { postFields } from "../support/memory/neighbours";

async function openForm(type) {
    const server = createMemoryServer();
    await openApp(server, { as: server.addMember(), url: "/post/new" });
    await startPost(type);
    return server;
}

test("urgent help, asked for at 19:30 in Los Angeles, is open until midnight there", () =>
    travelTo("America/Los_Angeles", "2027-01-15T19:30:00-08:00", async () => {
        const server = await openForm("Help");
        await choose("Urgent");
        await press("Publish");

        expect(server.db.posts).toMatchObject([{ expiresAt: "2027-01-16T07:59:59.999Z" }]);
        expect(screen.getByText("Today")).toBeOnTheScreen();
        jest.setSystemTime(new Date("2027-01-15T23:58:00-08:00"));
        await passTime(MINUTE);
        expect(screen.getByText("Open")).toBeOnTheScreen();
        await passTime(MINUTE);
        expect(await screen.findByText("Expired")).toBeOnTheScreen();
    }));

test.each(["/", "/activity"])("that evening's help reads as today at %s too", (url) =>
    travelTo("America/Los_Angeles", "2027-01-15T19:30:00-08:00", async () => {
        const server = createMemoryServer();
        const ada = server.addMember();
        ada.post({ type: "help", neededBy: "2027-01-16T07:59:59.999Z" });
        await openApp(server, { as: ada, url });
        expect(await screen.findByText(/\btoday\b/i)).toBeOnTheScreen();
    }),
);

test("17:00 tomorrow, picked in London the day before the clocks change, ends at 16:00 UTC", () =>
    travelTo("Europe/London", "2027-03-27T10:00:00Z", async () => {
        const server = await openForm("Share");
        await choose("Food");
        await fill("Quantity", "8 loaves");
        fireEvent(button(/^Best before/), "pick", new Date(2027, 2, 28, 17, 0, 41));
        await press("Publish");

        expect(server.db.posts).toMatchObject([{ expiresAt: "2027-03-28T16:00:00.000Z" }]);
        expect(screen.getByText(/^Tomorrow, (17:00|5:00\sPM)$/i)).toBeOnTheScreen();
    }));

test.each([
    ["10:20:30", ["2027-03-27T12:20", "2027-03-27T17:00", "2027-03-28T11:00"]],
    ["15:00:10", ["2027-03-27T17:00", "2027-03-28T11:00"]],
    ["16:30:00", ["2027-03-27T18:30", "2027-03-27T21:00", "2027-03-28T11:00"]],
    ["23:30:00", ["2027-03-28T01:30", "2027-03-28T11:00"]],
])("the quick best-before choices at %s are distinct and still ahead", (time, minutes) =>
    travelTo("Europe/London", `2027-03-27T${time}Z`, () => {
        const values = bestBeforeChoices(new Date()).map(({ value }) => value);
        expect(values).toEqual(minutes.map((minute) => `${minute}:00.000Z`));
    }),
);

test("urgent help that is asked for just before midnight lasts through the next day", () =>
    travelTo("Europe/London", "2027-01-15T23:30:00Z", () => {
        expect(urgentNeededBy(new Date())).toBe("2027-01-16T23:59:59.999Z");
    }));

test.each([
    [{}, ["27T14:15", "27T15:00", "27T17:00", "28T09:00"]],
    [{ bestBefore: "2027-03-27T17:00:00Z" }, ["27T14:15", "27T15:00", "27T17:00"]],
])("the quick handover times for %j are round, and within its deadline", (post, minutes) =>
    travelTo("Europe/London", "2027-03-27T14:01:30Z", () => {
        const values = handoverChoices(post, new Date()).map(({ value }) => value);
        expect(values).toEqual(minutes.map((minute) => `2027-03-${minute}:00.000Z`));
    }),
);

test("the thirtieth day is accepted, even from a phone whose clock runs fast", () =>
    travelTo("Europe/London", "2027-10-15T09:00:00Z", () => {
        const now = new Date();
        const neededBy = neededByOn(addDays(now, 30), now);
        expect(neededBy).toMatch(/^2027-11-14/);
        const atServer = postSchemaAt(earlier(now, 2 * MINUTE));
        expect(atServer.safeParse(postFields({ type: "help", neededBy })).error).toBeUndefined();
    }));
