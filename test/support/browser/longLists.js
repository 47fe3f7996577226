import { randomUUID } from "node:crypto";
import { later, SECOND } from "@goodturn/rules/time";

export const MOST_ROWS = 40;

const numbered = (length, rowOf) =>
    Array.from({ length }, (_, index) => ({ ...rowOf(index + 1), id: randomUUID() }));

/** Gives a chat the messages "#1" to "#length". */
export async function fillChat({ db, clock }, { id }, sender, length) {
    const common = { conversationId: id, senderId: sender.id, kind: "text", sentAt: clock.now() };
    await db.Message.bulkCreate(numbered(length, (seq) => ({ ...common, seq, body: `#${seq}` })));
    await db.Conversation.update({ lastSeq: length }, { where: { id } });
}

/** Puts copies of a post after it in the feed, titled "Post #1" to "Post #length". */
export async function fillFeed({ db }, { id }, length, changes) {
    const post = await db.Post.findByPk(id, { raw: true });
    await db.Post.bulkCreate(
        numbered(length, (number) => ({
            ...post,
            ...changes,
            title: `Post #${number}`,
            createdAt: later(post.createdAt, -number * SECOND),
        })),
    );
}

/** Every numbered row in the page, whether or not it can be seen. */
export const mountedRows = (page) => page.getByText(/^(Post )?#\d+$/);

async function scrollBetween(page, first, last, step) {
    await page.getByText(first, { exact: true }).hover();
    let mostMounted = 0;
    while (!(await page.getByText(last, { exact: true }).isVisible())) {
        await page.mouse.wheel(0, step);
        mostMounted = Math.max(mostMounted, await mountedRows(page).count());
    }
    return mostMounted;
}

// Each gives the most rows that were mounted at once on the way.
export const scrollChatToStart = (page, length) => scrollBetween(page, `#${length}`, "#1", -800);
export const scrollFeedToEnd = (page, length) => scrollBetween(page, "Post #1", `Post #${length}`, 1600);
