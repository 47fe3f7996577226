import { DAY, later, MINUTE } from "@goodturn/rules/time";
import { expect, test } from "../support/browser/fixtures.js";
import { row, signInByEmail } from "../support/browser/steps.js";
import { join, newAddress, newStreet, northOf, startChat } from "../support/members.js";
import { foodPost } from "../support/posts.js";

const ON_A_CARD = {
    "en-US": ["2.0 km", "12 min ago", /[A-Z][a-z]{2} \d+, (\d{4}, )?5:30\sPM/],
    "de-DE": ["2,0 km", "12 min ago", /\d+\. \p{L}+\.?( \d{4})?, 17:30/u],
    "ar-EG": ["٢٫٠ km", "١٢ min ago", /[٠-٩]+ \p{L}+( [٠-٩]{4})?, ٥:٣٠\sم/u],
};

test("distances, ages, dates and times follow the phone's locale", async ({ server, openApp, clock }) => {
    const street = newStreet();
    const [baker, reader] = await Promise.all([join(server, northOf(street, 2)), join(server, street)]);
    await clock.stopOnTheMinute();
    const bestBefore = new Date(later(clock.now(), 3 * DAY).setUTCHours(17, 30)).toISOString();
    const post = await baker.publish(foodPost(clock.now(), { bestBefore }));
    await clock.advance(12 * MINUTE);

    for (const [locale, figures] of Object.entries(ON_A_CARD)) {
        const page = await openApp(reader, { locale, timezoneId: "UTC" });
        for (const figure of figures) await expect(row(page, post.title)).toContainText(figure);
    }
});

test("a code can be typed on an Arabic keypad", async ({ server, openApp }) => {
    const page = await openApp(null, { locale: "ar-EG" });
    await signInByEmail(page, server, newAddress(), (code) =>
        code.replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩"[digit]),
    );
    await expect(page.getByRole("heading", { name: "Profile setup" })).toBeVisible();
});

test("a member's Hebrew runs right to left, and our sentence about them does not", async ({
    server,
    openApp,
}) => {
    const { author, responder, response } = await startChat(server);
    await responder.update({ displayName: "נועה", businessName: "מאפיית השכונה" });
    const page = await openApp(author, { path: `/chat/${response.id}` });

    await expect(page.getByRole("heading", { name: "מאפיית השכונה" })).toHaveCSS("direction", "rtl");
    await expect(page.getByText(/נועה.* proposed a swap/)).toHaveCSS("direction", "ltr");
});
