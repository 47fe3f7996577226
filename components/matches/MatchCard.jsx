import { View } from "react-native";
import { useDialog } from "../../context/DialogContext";
import { useAction } from "../../hooks/useAction";
import { useIsOffline } from "../../hooks/useIsOffline";
import { MATCH_LOOKS } from "../../utils/matchWording";
import { Card, IconButton, Notice, Tag, Text } from "../kit";
import { PairMatch } from "./PairMatch";
import { RingMatch } from "./RingMatch";

/** One match for `post`, the member's own swap. */
export function MatchCard({ post, match }) {
    const { confirm } = useDialog();
    const isOffline = useIsOffline();
    const { kind, posts, reason } = match;
    const dismiss = useAction((send) =>
        send("POST", `/posts/${post.id}/dismissals`, { kind, postIds: posts.map(({ id }) => id) }),
    );
    const look = MATCH_LOOKS[kind];
    const Terms = kind === "ring" ? RingMatch : PairMatch;

    async function handleDismiss() {
        const isSure = await confirm({
            title: "Dismiss this match?",
            message: "It won't be suggested for this post again. Nobody is told.",
            confirmLabel: "Dismiss",
            icon: "eye-off",
        });
        if (isSure) await dismiss.run();
    }

    return (
        <Card tone={look.tone} className="gap-3">
            <View className="-my-2 -mr-2 flex-row items-center justify-between gap-2">
                <Tag {...look} className="shrink" />
                <IconButton
                    variant="plain"
                    icon="close"
                    label={`Dismiss the match with ${posts.map(({ author }) => author.businessName).join(" and ")}`}
                    isDisabled={isOffline || dismiss.isBusy}
                    onPress={handleDismiss}
                />
            </View>
            <Notice tone="red" message={dismiss.error?.message} onAction={dismiss.run} />
            <Text>{reason}</Text>
            <Terms post={post} match={match} />
        </Card>
    );
}
