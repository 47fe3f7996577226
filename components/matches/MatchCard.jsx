import { View } from "react-native";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useIsOffline } from "../../hooks/useIsOffline";
import { MATCH_LOOKS } from "../../utils/matchWording";
import { keepLeftToRight } from "../../utils/textDirection";
import { Card, IconButton, Tag, Text } from "../kit";
import { PairMatch } from "./PairMatch";
import { RingMatch } from "./RingMatch";

/** One match for `post`, the member's own swap. */
export function MatchCard({ post, match }) {
    const isOffline = useIsOffline();
    const { kind, posts, reason, ringId } = match;
    const dismiss = useConfirmedAction(() => ({
        question: {
            title: "Dismiss this match?",
            message: "It won't be suggested for this post again. Nobody is told.",
            confirmLabel: "Dismiss",
            icon: "eye-off",
        },
        write: (send) =>
            send("POST", `/posts/${post.id}/dismissals`, { kind, postIds: posts.map(({ id }) => id) }),
        done: "Match dismissed",
    }));
    const look = MATCH_LOOKS[kind];
    const Terms = kind === "ring" ? RingMatch : PairMatch;

    return (
        <Card tone={look.tone} className="gap-3">
            <View className="-my-2 -mr-2 min-h-11 flex-row items-center justify-between gap-2">
                <Tag {...look} className="shrink" />
                {/* Two others are waiting on a proposal, so it is declined and not dismissed. */}
                {!ringId && (
                    <IconButton
                        variant="plain"
                        icon="close"
                        label={`Dismiss the match with ${posts.map(({ author }) => author.businessName).join(" and ")}`}
                        isDisabled={isOffline || dismiss.isBusy}
                        onPress={() => dismiss.run()}
                    />
                )}
            </View>
            <Text>{keepLeftToRight(reason)}</Text>
            <Terms post={post} match={match} />
        </Card>
    );
}
