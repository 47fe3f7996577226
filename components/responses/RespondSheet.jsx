import { POST_LENGTHS } from "@goodturn/rules/postFields";
import { View } from "react-native";
import { useResponseForm } from "../../hooks/useResponseForm";
import { POST_KINDS } from "../../utils/postKinds";
import { keepLeftToRight } from "../../utils/textDirection";
import { FormTextField, Sheet, SubmitButton, Text } from "../kit";

const PROMPTS = {
    swap: { label: "Your offer", placeholder: "The service you would give in return" },
    share: { label: "Note (optional)", placeholder: "When could you collect it?" },
    help: { label: "Note (optional)", placeholder: "When are you free, and what can you bring?" },
};

export function RespondSheet({ post, suggestedOffer, disabledReason, isOpen, onClose, onSent }) {
    const form = useResponseForm(post, { suggestedOffer, onSent });
    const { respondLabel } = POST_KINDS[post.type];
    const { displayName } = post.author;
    return (
        <Sheet title={respondLabel} isOpen={isOpen} onClose={onClose}>
            {post.wantText && (
                <View className="gap-0.5 rounded-2xl bg-blue-tint px-4 py-3">
                    <Text variant="smallStrong" tone="blue">{`${keepLeftToRight(displayName)} wants`}</Text>
                    <Text variant="small" numberOfLines={3}>
                        {post.wantText}
                    </Text>
                </View>
            )}
            <FormTextField
                control={form.control}
                name="offerText"
                max={POST_LENGTHS.offerText.max}
                hint={`This starts a chat with ${displayName}.`}
                multiline
                {...PROMPTS[post.type]}
            />
            <SubmitButton
                action={form}
                label={respondLabel}
                disabledReason={disabledReason}
                onPress={form.submit}
            />
        </Sheet>
    );
}
