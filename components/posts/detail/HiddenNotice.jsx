import { PUBLIC_PAGES } from "@goodturn/rules/account";
import { usePublicPage } from "../../../hooks/usePublicPage";
import { Notice } from "../../kit";

const HIDDEN = "This post was reported, and is out of the feed unless a moderator restores it.";

/** Why a post is hidden. Only its author and moderators are given a `reason`. */
export function HiddenNotice({ reason, isAuthor }) {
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
