import { isLive } from "@goodturn/rules/postLife";
import { View } from "react-native";
import { formatAge, formatNumber } from "../../utils/format";
import { RESPONSE_STATE_LOOKS } from "../../utils/postKinds";
import { describeLifetime } from "../../utils/postWording";
import { isRecentSurplus } from "../../utils/surplus";
import { Tag } from "../kit";
import { PostAgainButton } from "../posts/PostAgainButton";
import { ActivityRow } from "./ActivityRow";

export function MyPostRow({ post, now }) {
    const counts = Object.entries({
        accepted: post.acceptedCount,
        pending: isLive(post, now) ? post.pendingCount : 0,
    }).filter(([, count]) => count > 0);

    return (
        <View className="gap-2">
            <ActivityRow
                post={post}
                details={[
                    post.quantity,
                    describeLifetime(post, now) ?? `Posted ${formatAge(post.createdAt, now)}`,
                ]}
                href={`/post/${post.id}`}
            >
                {counts.length > 0 && (
                    <View className="mt-1.5 flex-row flex-wrap gap-1.5">
                        {counts.map(([state, count]) => (
                            <Tag
                                key={state}
                                tone={RESPONSE_STATE_LOOKS[state].tone}
                                label={`${formatNumber(count)} ${state}`}
                            />
                        ))}
                    </View>
                )}
            </ActivityRow>
            {isRecentSurplus(post, now) && (
                <PostAgainButton post={post} variant="secondary" accessibilityHint={post.title} />
            )}
        </View>
    );
}
