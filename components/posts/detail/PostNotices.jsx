import { Notice } from "../../kit";

const HIDDEN = "This post was reported, and is out of the feed unless a moderator restores it.";
const AT_HOME = "This is a home, so others see an approximate spot and never the address.";

export function PostNotices({ post, isAuthor }) {
    return (
        <>
            <Notice tone="amber" icon="eye-off" message={post.isHidden && HIDDEN} />
            <Notice tone="grey" icon="shield-checkmark" message={isAuthor && post.atHome && AT_HOME} />
        </>
    );
}
