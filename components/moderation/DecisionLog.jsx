import { DELETED_MEMBER } from "@goodturn/rules/messages";
import { View } from "react-native";
import { formatDayAndClock } from "../../utils/format";
import { keepLeftToRight } from "../../utils/textDirection";
import { EmptyState, IconTile, LoadingState, PagedList, Panel, Text } from "../kit";

const ACTIONS = {
    auto_hide: { actor: "Reports", words: "hid a post by", icon: "flag", tone: "amber" },
    hide: { words: "hid a post by", icon: "eye-off", tone: "red" },
    hide_reference: { words: "hid a reference by", icon: "eye-off", tone: "red" },
    unhide: { words: "restored a post by", icon: "eye", tone: "green" },
    unhide_reference: { words: "restored a reference by", icon: "eye", tone: "green" },
    dismiss: { words: "dismissed reports about", icon: "checkmark-done", tone: "grey" },
    suspend: { words: "suspended", icon: "pause-circle", tone: "red" },
    reinstate: { words: "lifted the suspension of", icon: "play-circle", tone: "green" },
};

function renderEntry({ item: { action, moderator, subject, post, reason, createdAt } }) {
    const { actor = moderator?.displayName ?? DELETED_MEMBER, words, icon, tone } = ACTIONS[action];
    return (
        <Panel accessible tabIndex={0} className="flex-row gap-3">
            <IconTile icon={icon} tone={tone} />
            <View className="flex-1 gap-0.5">
                <Text variant="smallStrong">{`${keepLeftToRight(actor)} ${words} ${subject?.businessName ?? DELETED_MEMBER}`}</Text>
                {post && <Text variant="small">{`“${post.title}”`}</Text>}
                {reason ? (
                    <Text variant="small" tone="muted">
                        {reason}
                    </Text>
                ) : null}
                <Text variant="caption" tone="muted">
                    {formatDayAndClock(createdAt)}
                </Text>
            </View>
        </Panel>
    );
}

export function DecisionLog() {
    return (
        <PagedList
            path="/moderation/log"
            estimatedItemSize={100}
            renderItem={renderEntry}
            skeleton={<LoadingState isCompact />}
            empty={
                <EmptyState
                    icon="reader-outline"
                    tone="grey"
                    message="No decisions yet."
                    detail="Each one is listed here, with who made it."
                />
            }
        />
    );
}
