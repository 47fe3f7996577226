import { DELETED_MEMBER } from "@goodturn/rules/messages";
import { useRouter } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "../../context/StoresContext";
import { useDraft } from "../../hooks/useDraft";
import { useIsCramped } from "../../hooks/useIsCramped";
import { useNow } from "../../hooks/useNow";
import { chatDraftName, latestLineOf } from "../../utils/chatWording";
import { formatAge } from "../../utils/format";
import { POST_KINDS } from "../../utils/postKinds";
import { Avatar, CountBadge, Icon, InboxRow, Text } from "../kit";

export const ConversationRow = memo(function ConversationRow({ conversation }) {
    const { id, otherMember, response, unread, lastAt } = conversation;
    const router = useRouter();
    const isCramped = useIsCramped();
    const age = formatAge(lastAt, useNow());
    const { draft } = useDraft(chatDraftName(id));
    const unsent = useStore(useAccount().outbox, ({ messages }) => {
        const own = messages.filter(({ conversationId }) => conversationId === id);
        return own.findLast(({ status }) => status === "failed") ?? own.at(-1);
    });

    const name = otherMember?.businessName ?? DELETED_MEMBER;
    const post = response?.post;
    const { flag, flagTone, text } = latestLineOf(conversation, { unsent, draft });
    const label = [name, post?.title, unread && `${unread} unread`, flag, text, age]
        .filter(Boolean)
        .join(", ");

    return (
        <InboxRow
            aria-label={label}
            onPress={() => router.push(`/chat/${id}`)}
            tone="purple"
            isUnread={unread > 0}
            className="items-center"
        >
            {!isCramped && (
                <Avatar name={otherMember?.businessName} photoUrl={otherMember?.photoUrl} size={52} />
            )}
            <View className="flex-1 gap-0.5">
                <View className="flex-row flex-wrap items-center gap-x-2">
                    <Text
                        variant="strong"
                        numberOfLines={isCramped ? 2 : 1}
                        className={isCramped ? "w-full" : "flex-1"}
                    >
                        {name}
                    </Text>
                    <Text variant="caption" tone={unread ? "purple" : "muted"}>
                        {age}
                    </Text>
                </View>
                {post && (
                    <View className="flex-row items-center gap-1.5">
                        <Icon name={POST_KINDS[post.type].icon} tone={POST_KINDS[post.type].tone} size={14} />
                        <Text
                            variant="small"
                            tone={POST_KINDS[post.type].tone}
                            numberOfLines={1}
                            className="flex-1"
                        >
                            {post.title}
                        </Text>
                    </View>
                )}
                <View className="flex-row items-center gap-1.5">
                    {flag && <Text variant="smallStrong" tone={flagTone}>{`${flag}:`}</Text>}
                    <Text
                        variant={unread ? "smallStrong" : "small"}
                        tone={unread ? "ink" : "muted"}
                        numberOfLines={1}
                        className="flex-1"
                    >
                        {text}
                    </Text>
                    <CountBadge count={unread} tone="purple" />
                </View>
            </View>
        </InboxRow>
    );
});
