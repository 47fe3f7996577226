import { OPEN_POSTS_BY_AUTHOR, SEARCH_PAGE } from "../../db/queries/search.js";
import { findVisibleMember } from "../members/cards.js";
import { feedValues, pageJson, pageValues } from "../posts/feed.js";
import { lookUp } from "./lookUp.js";

/** The page of the feed that fits `q`, as JSON text. */
export async function searchPosts(context, member, { q, ...feed }) {
    const values = feedValues(context, member, feed);
    const find = async (queries) => (await context.db.run(SEARCH_PAGE, { ...values, ...queries }))[0];
    return pageJson(await lookUp(q, values.cells, find));
}

export async function listOpenPosts(context, member, authorId, page) {
    await findVisibleMember(context, member, authorId);
    const [found] = await context.db.run(OPEN_POSTS_BY_AUTHOR, { ...pageValues(context, page), authorId });
    return pageJson(found);
}
