import { expect } from "@playwright/test";
import { newAddress, signIn } from "../members.js";
import { sampleMember } from "../sample.js";

const MENU_SWAP = "Breakfasts for new menu photos";
const CHAIRS = "Six beech café chairs";

/**
 * Every screen and sheet, under the person who sees it. A stop is `[route, {of, fill, press, type}]`: `of` is part
 * of the sample record that fills `[id]`, `fill` maps labels to text, and `press` names the controls that lead on
 * to a sheet or another view.
 */
export const TOURS = {
    visitor: [
        ["/welcome"],
        ["/screens/sign-in", { press: ["Send code"] }],
        ["/screens/sign-in", { fill: { "E-mail address": newAddress() }, press: ["Send code", "Sign in"] }],
    ],
    newcomer: [
        ["/setup", { press: ["Save"] }],
        ["/setup", { press: ["Type an address"] }],
    ],
    maya: [
        ["/"],
        ["/", { press: ["Show map"] }],
        ["/chats"],
        ["/activity"],
        ["/profile"],
        ["/post/new", { press: ["Share", "Food", "Publish"] }],
        ["/post/[id]", { of: MENU_SWAP }],
        ["/post/[id]", { of: MENU_SWAP, press: ["Delete"] }],
        ["/post/[id]/edit", { of: MENU_SWAP }],
        ["/post/[id]/edit", { of: MENU_SWAP, press: ["Add photos"] }],
        ["/post/[id]/matches", { of: MENU_SWAP }],
        ["/post/[id]", { of: CHAIRS }],
        ["/post/[id]", { of: CHAIRS, press: ["Photo 1 of 2"] }],
        ["/post/[id]", { of: CHAIRS, press: ["Some left?"] }],
        ["/post/[id]", { of: "A bike service for morning coffee", press: ["Propose swap"] }],
        ["/post/[id]", { of: "Two pavement chalkboards", press: ["Report post"] }],
        ["/chat/[id]", { of: "Northlight Photography" }],
        ["/chat/[id]", { of: "Northlight Photography", press: ["Report member"] }],
        ["/chat/[id]", { of: "Oak offcuts" }],
        ["/chat/[id]", { of: "Oak offcuts", press: ["Change handover"] }],
        ["/chat/[id]", { of: "Oak offcuts", press: ["Change handover", "Call off handover"] }],
        ["/chat/[id]", { of: "Your VAT return", press: ["Fair value"] }],
        ["/chat/[id]", { of: "Closing-time pastries", press: ["Leave a reference"] }],
        ["/ring/[id]", { of: "Stan's Van" }],
        ["/business/[id]", { of: "Inkwell Print Room" }],
        ["/business/[id]", { of: "Inkwell Print Room", press: ["Invite to my post"] }],
        ["/screens/search"],
        ["/screens/search", { type: "photo" }],
        ["/screens/businesses"],
        ["/screens/matches"],
        ["/screens/updates"],
        ["/screens/exchanges"],
        ["/screens/edit-profile"],
        ["/screens/location"],
        ["/screens/location", { press: ["Move the pin"] }],
        ["/screens/notifications"],
        ["/screens/blocked"],
        ["/screens/passkeys"],
        ["/screens/delete-account"],
        ["/+not-found"],
    ],
    ruth: [
        ["/screens/moderation"],
        ["/screens/moderation", { press: ["Hidden"] }],
        ["/screens/moderation", { press: ["Hidden", "References"] }],
        ["/screens/moderation", { press: ["Suspended"] }],
        ["/screens/moderation", { press: ["Log"] }],
        ["/screens/moderation", { press: ["Queue", "Suspend member"] }],
    ],
};

export function travellerOf(server, name) {
    if (name === "visitor") return null;
    return name === "newcomer" ? signIn(server) : sampleMember(server, name);
}

const RECORDS = {
    post: (server) => server.db.Post.findAll(),
    business: (server) => server.db.Member.findAll(),
    chat: (_server, member) => member.getAll("/conversations"),
    ring: (_server, member) => member.getAll("/rings"),
};

async function pathOf(server, member, [route, { of } = {}]) {
    if (!of) return route;
    const records = await RECORDS[route.split("/")[1]](server, member);
    return route.replace("[id]", records.find((record) => JSON.stringify(record).includes(of)).id);
}

async function closeModals(page) {
    const modals = page.locator("[aria-modal]");
    for (let open = await modals.count(); open > 0; open--) {
        await page.keyboard.press("Escape");
        await expect(modals).toHaveCount(open - 1);
    }
}

/** Gives a function that takes the page to a stop, with no restart of the app, and waits until it is drawn. */
export async function startTour(page, server, member) {
    const awaited = new Set();
    page.on("request", (request) => awaited.add(request));
    page.on("requestfinished", (request) => awaited.delete(request));
    page.on("requestfailed", (request) => awaited.delete(request));

    async function expectStillness() {
        await page.evaluate(async () => {
            await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
        });
        expect(awaited.size).toBe(0);
        expect(
            await page.evaluate(
                () =>
                    document
                        .getAnimations()
                        .filter(
                            ({ playState, effect }) =>
                                playState === "running" && effect.getTiming().iterations === 1,
                        ).length,
            ),
        ).toBe(0);
        // The browser's modal takes its role one render after its fade ends.
        const roles = await page
            .locator("[aria-modal]")
            .evaluateAll((modals) => modals.map(({ role }) => role));
        expect(roles.at(-1)).not.toBeNull();
    }

    // Twice, because the end of one modal's fade can start the next one's.
    const settle = () =>
        expect(() => expectStillness().then(expectStillness)).toPass({ intervals: [50], timeout: 20_000 });

    await expect(page.getByRole("heading").first()).toBeVisible();

    return async (stop) => {
        const { fill = {}, press = [], type } = stop[1] ?? {};
        await closeModals(page);

        await page.evaluate(
            (path) => {
                if (location.pathname === path) return;
                history.pushState(null, "", path);
                dispatchEvent(new PopStateEvent("popstate"));
            },
            await pathOf(server, member, stop),
        );
        await settle();

        for (const [label, text] of Object.entries(fill)) await page.getByLabel(label).fill(text);
        for (const name of press) {
            const named = (role) => page.getByRole(role, { name, exact: true });
            await named("button").or(named("radio")).first().click();
            await settle();
        }
        if (type) {
            await Promise.all([
                page.waitForResponse((response) => response.url().includes(type)),
                page.keyboard.insertText(type),
            ]);
            await settle();
        }
    };
}
