import { keepsAcceptedOnReopen, whyConfirmDeletion } from "@goodturn/rules/postLife";
import { useNavigation } from "expo-router";
import { useDialog } from "../context/DialogContext";
import { postDraftName } from "../utils/postForm";
import { CLOSING_QUESTION } from "../utils/postWording";
import { showToast } from "../utils/toast";
import { useAction } from "./useAction";
import { useDraft } from "./useDraft";
import { useGoBack } from "./useGoBack";

const ENDS_RING_PART = "This calls off a part of your ring, and both other members will be told.";

const describeDeletion = (post) => whyConfirmDeletion(post)?.message ?? "It will be gone for everyone.";

const QUESTIONS = {
    close: () => CLOSING_QUESTION,
    reopen: (post, isInRing) =>
        !keepsAcceptedOnReopen(post) && {
            title: "Reopen this post?",
            message: isInRing
                ? ENDS_RING_PART
                : "It goes back in the feed, and the response you accepted ends.",
            confirmLabel: "Reopen post",
            icon: "refresh",
        },
    delete: (post, isInRing) => ({
        title: "Delete this post?",
        message: `${isInRing ? ENDS_RING_PART : describeDeletion(post)} This can't be undone.`,
        confirmLabel: "Delete post",
        icon: "trash",
        isDanger: true,
    }),
};

/** Closes, reopens or deletes the member's own post, after saying what that will do. */
export function usePostChange(post, responses) {
    const { confirm } = useDialog();
    const { clearDraft } = useDraft(postDraftName(post));
    const navigation = useNavigation();
    const goBack = useGoBack();

    const write = useAction(async (send, action) => {
        if (action !== "delete") return send("PATCH", `/posts/${post.id}`, { action });
        // Confirms only what the member was told: the server refuses if a response was accepted meanwhile.
        await send("DELETE", `/posts/${post.id}${whyConfirmDeletion(post) ? "?confirm=true" : ""}`);
        clearDraft();
        showToast({ title: "Post deleted" });
        if (navigation.isFocused()) goBack();
    });

    async function change(action) {
        const isInRing = responses.some(({ ringLeg, state }) => ringLeg && state === "accepted");
        const question = QUESTIONS[action](post, isInRing);
        if (question && !(await confirm(question))) return;
        await write.run(action);
    }

    return { change, busyAction: write.busyWith, error: write.error };
}
