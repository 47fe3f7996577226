import { PUBLIC_PAGES } from "@goodturn/rules/account";
import { usePublicPage } from "../../../hooks/usePublicPage";
import { Notice } from "../../kit";

const HIDDEN = "This post was reported, and is out of the feed unless a moderator restores it.";
const AT_HOME = "This is a home, so others see an approximate spot and never the address.";

function HiddenNotice({ reason, isAuthor }) {
    const openPage = usePublicPage();
    if (!reason) return <Notice tone="amber" icon="eye-off" message={HIDDEN} />;
    return (
        <Notice
            tone="amber"
            icon="eye-off"
            title="A moderator hid this post"
            message={reason}
            actionLabel="Ask us about this"
            onAction={isAuthor ? () => openPage(PUBLIC_PAGES.contact) : undefined}
        />
    );
}

export function PostNotices({ post, isAuthor }) {
    return (
        <>
            {post.isHidden && <HiddenNotice reason={post.hiddenReason} isAuthor={isAuthor} />}
            <Notice tone="grey" icon="shield-checkmark" message={isAuthor && post.atHome && AT_HOME} />
        </>
    );
}
