import { fireEvent, screen } from "@testing-library/react-native";
import { surplusToRepeat } from "../../utils/surplus";
import { choose, fill, press } from "../support/app/gestures";
import { createMemoryServer, openApp, passTime } from "../support/app/openApp";
import { startPost } from "../support/app/postForm";
import { travelTo } from "../support/app/timeZone";

async function tapLast(role, name) {
    fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
    await passTime();
}

// London's clocks go forward in the night after this post.
const afterSaturdaysPost = (run) =>
    travelTo("Europe/London", "2027-03-27T15:00:00Z", () => {
        const server = createMemoryServer();
        const cafe = server.addMember();
        const post = cafe.post({
            type: "share",
            itemKind: "food",
            bestBefore: "2027-03-27T17:00:00.000Z",
            useBy: "2027-03-30T22:59:59.999Z",
            allergens: ["milk"],
        });
        return run(server, cafe, post);
    });

test("Post again keeps the time on the clock and the allergens, but no use-by date, even from a draft", () =>
    afterSaturdaysPost(async (server, cafe, post) => {
        const app = await openApp(server, { as: cafe, url: `/post/${post.id}/edit` });
        await fill("Quantity", "9 loaves");
        jest.setSystemTime(new Date("2027-03-28T14:00:00Z"));
        await app.restart({ url: "/activity" });
        await press("Post again");
        expect(screen.getByText(/^Allergens: Milk\. Publishing confirms/)).toBeOnTheScreen();
        await press("Publish");

        expect(server.db.posts[0]).toMatchObject({
            quantity: "9 loaves",
            bestBefore: "2027-03-28T16:00:00.000Z",
            useBy: null,
            allergens: ["milk"],
        });
    }));

test("a new post offers Post again, which asks when that time has passed today", () =>
    afterSaturdaysPost(async (server, cafe) => {
        jest.setSystemTime(new Date("2027-03-28T16:30:00Z"));
        await openApp(server, { as: cafe, url: "/post/new" });
        await press("Post again");
        await press("Publish");
        expect(screen.getByText(/has passed\. Until when/)).toBeOnTheScreen();
        expect(server.db.posts).toHaveLength(1);

        await tapLast("radio", "In 2 hours");
        await press("Publish");
        expect(server.db.posts[0].bestBefore).toBe("2027-03-28T18:30:00.000Z");
    }));

test("only the last whole batch of each food is offered again, and none that is on offer now", () => {
    const now = new Date("2027-03-28T14:00:00Z");
    const batch = { itemKind: "food", stage: "closed", createdAt: now, expiresAt: "2027-03-28T17:00:00Z" };
    const posts = [
        { id: "today's soup", title: "Soup", stage: "open" },
        { id: "the rest", title: "Buns" },
        { id: "yesterday's buns", title: "Buns", remainderId: "the rest" },
        { id: "yesterday's soup", title: "Soup" },
        { id: "older buns", title: "Buns" },
    ].map((post) => ({ ...batch, ...post }));
    expect(surplusToRepeat(posts, now)).toMatchObject([{ id: "yesterday's buns" }]);
});

test("unticking the last allergen says nothing, rather than none", async () => {
    const server = createMemoryServer();
    await openApp(server, { as: server.addMember(), url: "/post/new" });
    await startPost("Share");
    await choose("Food");
    await choose("None of these");
    await tapLast("checkbox", "Milk");
    expect(screen.getByRole("radio", { name: "None of these" })).not.toBeChecked();
    await tapLast("checkbox", "Milk");
    expect(screen.getByRole("radio", { name: "Not stated" })).toBeChecked();
});
