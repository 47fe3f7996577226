import { distanceKm } from "@goodturn/rules/distance";
import { expect, test } from "../support/browser/fixtures.js";
import { row } from "../support/browser/steps.js";
import { BRISTOL_CENTRE, loadSmallGazetteer } from "../support/gazetteer.js";
import { join, newStreet, northOf, signIn } from "../support/members.js";
import { itemPost, swapPost } from "../support/posts.js";

const press = (page, name) => row(page, name).click();

async function dragMap(page, x, y) {
    const box = await page.getByRole("group", { name: "Map" }).boundingBox();
    const from = { x: box.x + 40, y: box.y + box.height / 2 };
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(from.x + x, from.y + y, { steps: 3 });
    await page.mouse.up();
}

// Other files share the server, and their members have no area label.
test.afterEach(({ server }) => server.db.sequelize.query("DELETE FROM towns"));

test("a member who refuses location access joins by typing an address", async ({ server, openApp }) => {
    await loadSmallGazetteer(server);
    const newcomer = await signIn(server);
    const page = await openApp(newcomer, { locale: "en-GB" });
    await page.getByLabel("Your name").fill("Sam");
    await page.getByLabel("Business name").fill("Corner Café");
    await page.getByRole("radio", { name: "Food & drink" }).click();
    await press(page, "Use my location");
    await expect(page.getByRole("alert")).toContainText("Type an address");

    await press(page, "Type an address");
    const address = page.getByRole("textbox", { name: "Address" });
    await address.fill("zzqx 999");
    await press(page, "Find address");
    await expect(page.getByText("We couldn't find that address.")).toBeVisible();
    await expect(page.getByText("Is this your home?")).toBeHidden();

    await address.fill("12 London Road, Bristl");
    await address.press("Enter");
    await press(page, "Bristol, England, United Kingdom");
    await expect(page.getByText("This is only the town's centre")).toBeVisible();

    await press(page, "Move the pin");
    await dragMap(page, 0, 100);
    await press(page, "Use this spot");
    await expect(page.getByText("This is only the town's centre")).toBeHidden();
    await page.getByRole("radio", { name: "No", exact: true }).click();
    await press(page, /^Save/);

    await expect(page.getByText("No posts near you yet. Be the first.")).toBeVisible();
    const member = await newcomer.get("/members/me");
    expect(member.areaLabel).toBe("Bristol");
    expect(distanceKm(member, northOf(BRISTOL_CENTRE, 1.19))).toBeLessThan(0.02);
});

test("the map groups nearby posts, parts them on a press, and reaches each one", async ({
    server,
    openApp,
}) => {
    const street = newStreet();
    const [sam, baker, florist] = await Promise.all(
        [0, 1, 1.1].map((km) => join(server, northOf(street, km))),
    );
    await baker.publish(itemPost({ title: "Proving baskets" }));
    await baker.publish(itemPost({ title: "Flour bins" }));
    await florist.publish(swapPost({ title: "Flowers for a sign" }));

    const page = await openApp(sam);
    await press(page, "Show map");
    await expect(page.getByText("3 posts within 3 km")).toBeVisible();
    await press(page, /^3 posts.*Zoom in/);
    await press(page, /^Swap post/);
    await expect(page.getByText("Flowers for a sign")).toBeVisible();

    await page.getByRole("radio", { name: "Share" }).click();
    await expect(page.getByRole("button", { name: /^Swap post/ })).toBeHidden();
    await press(page, /^2 posts at one spot/);
    await expect(page.getByText("Flour bins")).toBeVisible();
    await press(page, "Next post");
    await press(page, /Proving baskets/);
    await expect(page.getByRole("button", { name: "Request item" })).toBeVisible();
});
