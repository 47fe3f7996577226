import { expect, test } from "../support/browser/fixtures.js";
import { button, shown, signInByEmail } from "../support/browser/steps.js";
import { newAddress, newStreet, signIn } from "../support/members.js";

const EMPTY_FEED = "No posts near you yet. Be the first.";

test("a newcomer signs in by e-mail, sets up a profile where they stand, and reaches Home", async ({
    server,
    openApp,
}) => {
    const email = newAddress();
    const location = newStreet();
    const page = await openApp(null, { location });

    await signInByEmail(page, server, email);
    await page.getByLabel("Your name").fill("Ada");
    await page.getByLabel("Business name").fill("Ada's Framing");
    await page.getByRole("radio", { name: "Shop", exact: true }).click();
    await button(page, "Save").click();
    await expect(page.getByRole("alert").filter({ hasText: /^Choose a location/ })).toBeInViewport();
    await button(page, "Use my location").click();
    await page.getByRole("radio", { name: "No", exact: true }).click();
    await button(page, "Save").click();

    await expect(shown(page, EMPTY_FEED)).toBeVisible();
    await expect(button(page, "Add a passkey")).toBeVisible();
    const invitation = await button(page, "Invite a neighbour").boundingBox();
    expect(invitation.y + invitation.height).toBeLessThan((await page.getByRole("tablist").boundingBox()).y);

    const record = await (await signIn(server, email)).get("/members/me");
    expect(record).toMatchObject({ ...location, radiusKm: 3, businessName: "Ada's Framing", atHome: false });

    await page.reload();
    await expect(shown(page, EMPTY_FEED)).toBeVisible();
});
