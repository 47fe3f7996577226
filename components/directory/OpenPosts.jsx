import { isListed } from "@goodturn/rules/postLife";
import { useNow } from "../../hooks/useNow";
import { usePagedList } from "../../hooks/usePagedList";
import { ShortList } from "../kit";

/** The open posts at `path`, as a ShortList. `renderPost` gets the post and the time. */
export function OpenPosts({ path, renderPost, empty }) {
    const list = usePagedList(path);
    const now = useNow(list.items.map(({ expiresAt }) => expiresAt));
    const items = list.items.filter((post) => isListed(post, now));

    return (
        <ShortList list={{ ...list, items }} empty={empty} moreLabel="More posts">
            {items.map((post) => renderPost(post, now))}
        </ShortList>
    );
}
