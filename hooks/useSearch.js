import { isListed } from "@goodturn/rules/postLife";
import { useState } from "react";
import { useDebounce } from "use-debounce";
import { feedPath } from "../stores/feed";
import { withQuery } from "../utils/paths";
import { useMember } from "./useMember";
import { useNow } from "./useNow";
import { listPropsOf, usePagedList } from "./usePagedList";

export const TYPING_PAUSE = 200;

/** What to search for: the text as it stood at the last pause in typing. Clearing it takes effect at once. */
export function useSettledText(text) {
    const [settled] = useDebounce(text.trim(), TYPING_PAUSE);
    return text.trim() && settled;
}

/** The props of a List whose rows stay until those of its next path arrive. */
function useResults(path) {
    const list = usePagedList(path);
    const { items, isLoading, isApproximate } = list;
    const [shown, setShown] = useState({ items, isApproximate });
    if (!isLoading && shown.items !== items) setShown({ items, isApproximate });
    return { ...listPropsOf(list), ...shown };
}

export function usePostSearch(q, filter) {
    const member = useMember();
    const results = useResults(withQuery(feedPath(filter, member), { q }));
    const now = useNow(results.items.map(({ expiresAt }) => expiresAt));
    const isShown = (post) => isListed(post, now) && !member.blockedIds.includes(post.authorId);
    return { ...results, items: results.items.filter(isShown) };
}

/** The directory, narrowed by any of `{q, category}`. */
export function useBusinesses(query) {
    const { blockedIds } = useMember();
    const results = useResults(withQuery("/businesses", query));
    return { ...results, items: results.items.filter(({ id }) => !blockedIds.includes(id)) };
}
