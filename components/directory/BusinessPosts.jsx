import { formatAge } from "../../utils/format";
import { ActivityRow } from "../activity/ActivityRow";
import { Section } from "../kit";
import { OpenPosts } from "./OpenPosts";

const renderPost = (post, now) => (
    <ActivityRow
        key={post.id}
        post={post}
        details={[formatAge(post.createdAt, now)]}
        href={`/post/${post.id}`}
    />
);

export function BusinessPosts({ business }) {
    return (
        <Section title="Open posts">
            <OpenPosts
                path={`/members/${business.id}/posts`}
                renderPost={renderPost}
                empty="Nothing is open just now."
            />
        </Section>
    );
}
