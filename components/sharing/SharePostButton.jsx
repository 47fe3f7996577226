import { useMember } from "../../hooks/useMember";
import { useShareLink } from "../../hooks/useShareLink";
import { IconButton } from "../kit";

// The message may reach people who are not members, so only an author's own title goes into it.
const NEIGHBOURS_POSTS = {
    swap: "A business nearby is offering a swap.",
    share: "A business nearby is giving something away.",
    help: "A business nearby needs a hand.",
};

export function SharePostButton({ post }) {
    const member = useMember();
    const shareLink = useShareLink();
    const isOwn = post.authorId === member.id;
    // No one could open the link.
    if (isOwn && member.suspension) return null;

    const gist = isOwn ? `I've posted “${post.title}”.` : NEIGHBOURS_POSTS[post.type];
    const link = {
        title: "A post on Goodturn",
        message: `${gist} See it on Goodturn:`,
        href: `/post/${post.id}`,
    };
    return (
        <IconButton icon="share-outline" label="Share this post" size={48} onPress={() => shareLink(link)} />
    );
}
