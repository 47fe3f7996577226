import { useLocalSearchParams } from "expo-router";
import { PostPage } from "../../../../components/posts/detail/PostPage";
import { WithPost } from "../../../../components/posts/WithPost";

/** `?offer=` opens the response sheet with that text filled in. */
export default function PostDetail() {
    const { id, offer } = useLocalSearchParams();
    return (
        <WithPost id={id} title="Post">
            {(post) => <PostPage key={post.id} post={post} suggestedOffer={offer?.toString()} />}
        </WithPost>
    );
}
