import { expect, test } from "../support/browser/fixtures.js";
import { button, pressTab, publishPost, row, shown } from "../support/browser/steps.js";
import { joinWithSwap, SERVICES } from "../support/matches.js";
import { join, newStreet } from "../support/members.js";

const publishSwap = (page, gives, wants) =>
    publishPost(page, ["Swap"], {
        Title: `My ${gives} for your ${wants}`,
        Description: "Any weekday suits me.",
        "I offer": SERVICES[gives].offer,
        "I want": SERVICES[wants].want,
    });

test("three members go from posting to a completed ring", async ({ server, openApp }) => {
    test.slow();
    const street = newStreet();
    const openAs = async (businessName) => openApp(await join(server, { ...street, businessName }));
    const [ada, ben, cy] = [
        await openAs("Ada's Ledgers"),
        await openAs("Ben's Lens"),
        await openAs("Cy's Pipes"),
    ];

    await publishSwap(ada, "books", "plumbing");
    await expect(ada.getByText(/^No matches yet/)).toBeVisible();
    await publishSwap(ben, "photos", "books");
    await publishSwap(cy, "plumbing", "photos");
    await expect(
        cy.getByText(/^You supply plumbing to Ada's Ledgers, who supplies bookkeeping/),
    ).toBeVisible();
    await button(cy, "Propose ring").click();
    await expect(cy.getByText(/^Waiting for Ada's Ledgers and Ben's Lens to agree/)).toBeVisible();

    await button(ada, "See the proposal").click();
    await button(ada, "Agree").click();
    await button(ben, "Back").click();
    await expect(ben.getByText(/^1 ring to answer/)).toBeVisible();
    await button(ben, "Your matches").click();
    await button(ben, "Cy's Pipes and Ada's Ledgers").click();
    await button(ben, "Agree").click();

    const sides = [
        [ada, "You give Ben's Lens", "books"],
        [ben, "Ada's Ledgers gives you", "books"],
        [ben, "You give Cy's Pipes", "photos"],
        [cy, "Ben's Lens gives you", "photos"],
        [cy, "You give Ada's Ledgers", "plumbing"],
        [ada, "Cy's Pipes gives you", "plumbing"],
    ];
    for (const [page, heading, service] of sides) {
        await button(page, `Open chat: ${heading}`).click();
        await expect(shown(page, `${heading}: ${SERVICES[service].offer}`)).toBeVisible();
        await button(page, "Mark completed").click();
        await expect(button(page, "Mark completed")).toBeHidden();
        await button(page, "Back").click();
    }
    for (const page of [ada, ben, cy])
        await expect(page.getByText(/^All three parts are done/)).toBeVisible();
});

test("a new two-way match rings the bell, and its proposal comes filled in", async ({ server, openApp }) => {
    const street = newStreet();
    const ada = await joinWithSwap(server, street, "books", "photos");
    await server.runQueuedJobs();
    const page = await openApp(ada);
    await pressTab(page, "Home");

    const ben = await joinWithSwap(server, { ...street, businessName: "Ben's Lens" }, "photos", "books");
    await server.runQueuedJobs();
    await button(page, "Updates, 1 new").click();
    await row(page, "Ben's Lens is a match for your swap").click();
    await button(page, "Propose swap").click();
    await expect(page.getByRole("textbox", { name: "Your offer" })).toHaveValue(SERVICES.books.offer);
    await button(page.getByRole("dialog"), "Propose swap").click();

    await expect(page).toHaveURL(/\/chat\//);
    expect(await ben.getAll(`/posts/${ben.swap.id}/responses`)).toMatchObject([
        { offerText: SERVICES.books.offer },
    ]);
});
