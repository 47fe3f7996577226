import { whyNotEdit } from "@goodturn/rules/postLife";
import { useLocalSearchParams } from "expo-router";
import { PostComposer } from "../../../../components/posts/form/PostComposer";
import { WithPost } from "../../../../components/posts/WithPost";
import { useGoBack } from "../../../../hooks/useGoBack";
import { useMember } from "../../../../hooks/useMember";
import { useNow } from "../../../../hooks/useNow";
import { useWhyNotWrite } from "../../../../hooks/useWhyNotWrite";
import { postDraftName, valuesOf } from "../../../../utils/postForm";
import { editedFields } from "../../../../utils/publishing";
import { showToast } from "../../../../utils/toast";

const TITLE = "Edit post";

export default function EditPost() {
    const { id } = useLocalSearchParams();
    const goBack = useGoBack(`/post/${id}`);
    const member = useMember();
    const now = useNow();
    const whyNotSave = useWhyNotWrite("save");

    function handleSaved() {
        showToast({ title: "Changes saved" });
        goBack();
    }

    return (
        <WithPost id={id} title={TITLE}>
            {(post) => (
                <PostComposer
                    title={TITLE}
                    submitLabel="Save"
                    isTypeFixed
                    disabledReason={whyNotEdit(member, post, now)?.message ?? whyNotSave}
                    name={postDraftName(post)}
                    startValues={valuesOf(post, member)}
                    isEdit
                    write={(send, fields, { edited }) =>
                        send("PATCH", `/posts/${post.id}`, editedFields(member, fields, edited))
                    }
                    onDone={handleSaved}
                />
            )}
        </WithPost>
    );
}
