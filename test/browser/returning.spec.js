import { expect, test } from "../support/browser/fixtures.js";
import { delayReplies } from "../support/browser/network.js";
import { prepareVisit, slowProcessor } from "../support/browser/returnVisit.js";

test("on a slow phone, the feed, a post in it and a known chat show before any reply", async ({
    server,
    openApp,
}) => {
    const { member, openFeed, openPost, openChat, goBack } = await prepareVisit(server);
    const page = await openApp(member);
    // The post itself is never opened on the first visit.
    for (const step of [openFeed, openChat]) await step(page);

    let repliesHeld = 0;
    await delayReplies(page, () => new Promise(() => (repliesHeld += 1)));
    await slowProcessor(page, 4);

    for (const step of [openFeed, openPost, goBack, openChat]) await step(page);
    expect(repliesHeld).toBeGreaterThan(0);
});
