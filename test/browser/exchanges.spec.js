import { readFile } from "node:fs/promises";
import { DAY, HOUR, later } from "@goodturn/rules/time";
import { expect, test } from "../support/browser/fixtures.js";
import { button, pressTab, shown } from "../support/browser/steps.js";
import { agree, dealBetween } from "../support/exchanges.js";
import { joinStreet } from "../support/members.js";
import { upload } from "../support/photos.js";
import { foodPost, itemPost } from "../support/posts.js";

const at = (path) => ({ path, timezoneId: "UTC" });
const untilNoon = (clock) => DAY - ((clock.now() - 12 * HOUR) % DAY);
const today = (clock) => clock.now().toISOString().slice(0, 10);

async function download(page, name) {
    const [file] = await Promise.all([page.waitForEvent("download"), button(page, name).click()]);
    return readFile(await file.path(), "utf8");
}

test("a café posts yesterday's surplus again in two taps, and then what is left", async ({
    server,
    openApp,
    clock,
}) => {
    await clock.advance(untilNoon(clock));
    const [cafe, taker, waiting] = await joinStreet(server, 3);
    const photoUrls = [await upload(server, cafe)];
    const details = { photoUrls, allergens: ["gluten", "sesame"], pickupNote: "Side door" };
    const first = await cafe.publish(
        foodPost(clock.now(), { ...details, useBy: later(clock.now(), 3 * DAY).toISOString() }),
    );
    await clock.advance(DAY);

    const page = await openApp(cafe, at("/activity"));
    await button(page, "Post again").click();
    await expect(page.getByText(/^Allergens: Gluten, Sesame/)).toBeInViewport();
    await button(page, "Publish").click();
    await expect(page.getByRole("heading", { name: first.title })).toBeVisible();
    const [second] = await taker.feed();
    const sameTime = later(first.bestBefore, DAY).toISOString().slice(0, 16);
    expect(second).toMatchObject({ ...details, useBy: null, bestBefore: `${sameTime}:00.000Z` });

    const request = await waiting.respond(second);
    await cafe.act(await taker.respond(second), "accept");
    await button(page, "Some left?").click();
    await page.getByLabel("What is left").fill("3 loaves");
    await button(page, "Post the rest").click();
    await expect(button(page, "Post the rest")).toBeHidden();
    expect(await waiting.feed()).toMatchObject([{ ...details, quantity: "3 loaves" }]);
    expect((await waiting.getAll("/notices"))[0].title).toBe("Corner Café has some left");

    const [rest] = await waiting.feed();
    await cafe.act(await taker.respond(rest), "accept");
    const last = await cafe.post(`/posts/${rest.id}/remainder`, { quantity: "1 loaf" });
    const waitingPage = await openApp(waiting, at(`/chat/${request.id}`));
    await button(waitingPage, "See what's left").click();
    await expect(waitingPage).toHaveURL(`/post/${last.id}`);
});

test("a handover is agreed despite an overlap, and the no-show is released", async ({
    server,
    openApp,
    clock,
}) => {
    await clock.advance(untilNoon(clock));
    const [giver, taker, other] = await joinStreet(server, 3);
    await agree(await dealBetween(other, taker), "handover", {
        startsAt: `${today(clock)}T15:00:00Z`,
        place: "Market",
    });
    const { response } = await dealBetween(giver, taker, itemPost());

    const page = await openApp(giver, at(`/chat/${response.id}`));
    const takerPage = await openApp(taker, at("/activity"));
    await button(page, "Set a time").click();
    await page.getByLabel("When", { exact: true }).fill(`${today(clock)}T15:15`);
    await page.getByRole("radio", { name: "Corner Café" }).click();
    await button(page, "Propose handover").click();

    await button(takerPage, "Confirm a handover").click();
    await expect(takerPage.getByText(/^This overlaps your/)).toBeVisible();
    await button(takerPage, "Confirm handover").click();
    expect(await download(page, "Add to calendar")).toMatch(/DTSTART:\d{8}T151500Z/);
    await expect(button(page, "No-show? Release them")).toBeHidden();

    await clock.advance(4 * HOUR);
    await page.reload();
    await button(page, "No-show? Release them").click();
    await expect(shown(takerPage, "Handover missed")).toBeVisible();
    expect(await other.feed()).toMatchObject([{ id: response.postId }]);
});

test("a valued swap ends in a reference and a row of the CSV", async ({ server, openApp, clock }) => {
    await clock.advance(untilNoon(clock));
    const [author, responder] = await joinStreet(server, 2);
    const { response } = await dealBetween(author, responder, undefined, "=A month of bookkeeping");
    const page = await openApp(author, at(`/chat/${response.id}`));
    const otherPage = await openApp(responder, at(`/chat/${response.id}`));

    await button(page, "Fair value").click();
    await page.getByLabel("What you give").fill("120,5");
    await page.getByLabel("What you receive").fill("99.99");
    await page.getByLabel("Currency").fill("eur");
    await button(page, "Propose value").click();
    await button(otherPage, "Check value").click();
    await button(otherPage, "Agree").click();
    for (const each of [page, otherPage]) await button(each, "Mark completed").click();

    for (const each of [page, otherPage]) {
        await button(each, "Leave a reference").click();
        await each.getByRole("radio", { name: "Yes" }).click();
        await button(each, "Save reference").click();
        await expect(button(each, "References")).toBeVisible();
    }
    await otherPage.getByRole("link", { name: "Corner Café" }).click();
    await expect(shown(otherPage, "1 of 1 would deal again")).toBeVisible();

    await button(page, "Back").click();
    await pressTab(page, "Activity");
    await button(page, "My exchanges").click();
    expect(await download(page, `Export ${clock.now().getUTCFullYear()} as CSV`)).toBe(
        "\uFEFFDate,Other business,Given,Received,Value given,Value received,Currency\r\n" +
            `${today(clock)},"Corner Café","A month of morning coffee","'=A month of bookkeeping",120.50,99.99,EUR\r\n`,
    );
});
