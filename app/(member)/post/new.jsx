import { useLocalSearchParams, useRouter } from "expo-router";
import { PostComposer } from "../../../components/posts/form/PostComposer";
import { WithPost } from "../../../components/posts/WithPost";
import { useMember } from "../../../hooks/useMember";
import { useWhyNotWrite } from "../../../hooks/useWhyNotWrite";
import { blankValues, postDraftName, valuesToRepeat } from "../../../utils/postForm";
import { publishOnce } from "../../../utils/publishing";
import { showToast } from "../../../utils/toast";

const TITLE = "Create post";

/** `?type=` chooses the type to start on, and `?from=` names a post to post again. */
export default function CreatePost() {
    const { type, from } = useLocalSearchParams();
    const router = useRouter();
    const member = useMember();
    const disabledReason = useWhyNotWrite("post");

    // It says so itself, since the member may have gone elsewhere while the photos were sent.
    async function publish(send, fields, keys) {
        const { post, earlierPost } = await publishOnce(send, member, fields, keys);
        showToast({
            title: "Post published",
            message: earlierPost && `"${earlierPost.title}" went out earlier. You'll find it in My activity.`,
        });
        return post;
    }

    const renderComposer = (original) => (
        <PostComposer
            title={TITLE}
            submitLabel="Publish"
            disabledReason={disabledReason}
            original={original}
            name={postDraftName(original)}
            startValues={original ? valuesToRepeat(original, member) : blankValues(type)}
            write={publish}
            onDone={({ id }) => router.replace(`/post/${id}`)}
        />
    );

    return from ? (
        <WithPost id={from} title={TITLE}>
            {renderComposer}
        </WithPost>
    ) : (
        renderComposer()
    );
}
