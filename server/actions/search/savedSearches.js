import { isSameSearch, MAX_SEARCH_NOTICES_A_DAY, whyNotSaveSearch } from "@goodturn/rules/search";
import { findPage } from "../../db/paging.js";
import { SEARCHERS_TO_TELL } from "../../db/queries/search.js";
import { notFound, refuseIf } from "../../errors.js";
import { presentSavedSearch } from "../../presenters/search.js";
import { createOnce } from "../createOnce.js";
import { lockMember } from "../members/lockMember.js";
import { tellNeighbours } from "../notices/broadcasts.js";
import { isInFeeds } from "../posts/listed.js";
import { readingOf, SAVED_SEARCH_READING } from "../readings.js";

const SEARCHERS = { kind: "search_hit", audience: SEARCHERS_TO_TELL, maxNotices: MAX_SEARCH_NOTICES_A_DAY };

export const listSavedSearches = ({ db }, member, page) =>
    findPage(db.SavedSearch, { where: { memberId: member.id } }, page, presentSavedSearch);

/** Saving the same search again returns the first. */
export async function saveSearch(context, member, search, attempt) {
    const { SavedSearch } = context.db;
    const searchId = await createOnce(context, attempt, async (id, transaction) => {
        const { id: memberId } = await lockMember(context, member, transaction);
        const saved = await SavedSearch.findAll({ where: { memberId }, transaction });
        const twin = saved.find((other) => isSameSearch(search, other));
        if (twin) return twin.id;

        refuseIf(whyNotSaveSearch(saved));
        const reading = readingOf(SAVED_SEARCH_READING, search);
        const fields = { ...search, ...reading, id, memberId, createdAt: context.clock.now() };
        await SavedSearch.create(fields, { transaction });
    });
    const savedSearch = await SavedSearch.findByPk(searchId);
    if (!savedSearch) throw notFound("saved search");
    return presentSavedSearch(savedSearch);
}

export async function removeSavedSearch({ db }, member, id) {
    const removed = await db.SavedSearch.destroy({ where: { id, memberId: member.id } });
    if (removed === 0) throw notFound("saved search");
}

export const queueSearchNotices = ({ jobs }, post, transaction) =>
    jobs.add(
        { name: "notice-saved-searches", payload: { postId: post.id }, key: `saved-searches ${post.id}` },
        transaction,
    );

/** Tells each neighbour with a saved search that a new post fits, once. */
export async function noticeSavedSearches(context, { postId }) {
    const post = await context.db.Post.findByPk(postId);
    if (!isInFeeds(post, context.clock.now())) return;
    await context.db.transaction((transaction) => tellNeighbours(context, SEARCHERS, post, transaction));
}
