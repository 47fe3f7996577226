import { expect } from "@playwright/test";
import { latestCode } from "../members.js";

/** Text on the screen in front. The screens beneath it stay in the page, hidden. */
export const shown = (within, text) =>
    within.getByText(text, { exact: true }).and(within.locator(":visible:not([aria-hidden=true] *)"));

export const button = (within, name) => within.getByRole("button", { name, exact: true });

/** A card or row that can be tapped, by any part of its text. */
export const row = (page, text) => page.getByRole("button", { name: text });

/** Opens a tab, or refreshes it if it is open already. */
export const pressTab = (page, name) => page.getByRole("tab", { name }).click();

export async function signInByEmail(page, server, email, asTyped = (code) => code) {
    await button(page, "Continue with e-mail").click();
    await page.getByLabel("E-mail address").fill(email);
    await button(page, "Send code").click();

    const field = page.getByRole("textbox", { name: "Code" });
    await expect(field).toBeVisible();
    await field.fill(asTyped(latestCode(server, email)));
}

/** Fills in and publishes a post. `choices` are the pills to pick, and `fields` maps labels to text. */
export async function publishPost(page, choices, fields) {
    await button(page, "Create post").last().click();
    for (const name of choices) await page.getByRole("radio", { name, exact: true }).click();
    for (const [label, text] of Object.entries(fields))
        await page.getByLabel(label, { exact: true }).fill(text);
    await button(page, "Publish").click();
    await expect(page.getByRole("heading", { name: fields.Title })).toBeVisible();
}

export async function sendMessage(page, text) {
    await page.getByRole("textbox", { name: "Message" }).fill(text);
    await button(page, "Send").click();
}

export const bubble = (page, text) => page.getByRole("article").filter({ hasText: text });
