import { useDialog } from "../../../context/DialogContext";
import { useAccount } from "../../../context/StoresContext";
import { useDraftForm } from "../../../hooks/useDraftForm";
import { resolvePost, withoutDatesOf } from "../../../utils/postForm";
import { Button, FormBody, InnerScreen, Notice, SubmitButton } from "../../kit";
import { FoodCheck } from "./FoodCheck";
import { PostFields } from "./PostFields";
import { RecentSurplus } from "./RecentSurplus";

// Looking round a new post's types is not yet writing one. Urgent brings its own date.
const FIRST_CHOICES = ["type", "itemKind", "urgency", "neededBy"];

const DISCARD_QUESTION = {
    title: "Discard this draft?",
    message: "What you have typed here will be cleared.",
    confirmLabel: "Discard",
    cancelLabel: "Keep writing",
    icon: "trash",
    isDanger: true,
};

/** The page on which a post is written, edited, or made from an `original`. Other props go to `useDraftForm`. */
export function PostComposer({
    title,
    submitLabel,
    disabledReason,
    isTypeFixed = false,
    original,
    write,
    ...draft
}) {
    const { confirm } = useDialog();
    const { uploads } = useAccount().photos;
    const isBlank = !isTypeFixed && !original;
    const form = useDraftForm({
        ...draft,
        write: (send, fields, keys) =>
            uploads.withUrls(fields.photoUrls, (photoUrls) => write(send, { ...fields, photoUrls }, keys)),
        incidental: isBlank ? FIRST_CHOICES : ["type"],
        restore: original && withoutDatesOf(original),
        resolver: resolvePost,
    });

    async function handleDiscard() {
        if (await confirm(DISCARD_QUESTION)) form.discard();
    }

    return (
        <InnerScreen
            label={form.hasDraft ? "Draft saved" : "For your neighbours"}
            title={title}
            footer={
                <>
                    {original?.bestBefore && <FoodCheck control={form.control} original={original} />}
                    <SubmitButton
                        action={form}
                        label={submitLabel}
                        disabledReason={disabledReason}
                        onPress={form.submit}
                    />
                </>
            }
        >
            <FormBody form={form}>
                {isBlank && <RecentSurplus />}
                <Notice
                    icon="document-text"
                    message={form.isRestored && "Your draft is as you left it."}
                    actionLabel="Discard draft"
                    onAction={handleDiscard}
                />
                <PostFields form={form} isTypeFixed={isTypeFixed} />
                {form.hasDraft && !form.isRestored && (
                    <Button
                        variant="quiet"
                        isCompact
                        icon="trash-outline"
                        label="Discard draft"
                        onPress={handleDiscard}
                    />
                )}
            </FormBody>
        </InnerScreen>
    );
}
