import { View } from "react-native";
import { useNow } from "../../hooks/useNow";
import { POST_KINDS } from "../../utils/postKinds";
import { termsOf } from "../../utils/postWording";
import { Icon, Text } from "../kit";

function SwapSide({ label, value }) {
    return (
        <View className="flex-1 gap-0.5">
            <Text variant="label" tone="blue">
                {label}
            </Text>
            <Text variant="small" numberOfLines={3}>
                {value}
            </Text>
        </View>
    );
}

/** Enough of a post to decide whether to open it: both sides of a swap, or the opening lines and key facts. */
export function PostGist({ post }) {
    const terms = termsOf(post, useNow());

    if (post.type === "swap") {
        const [offer, want] = terms;
        return (
            <View className="flex-row gap-2.5 rounded-2xl bg-blue-tint p-3">
                <SwapSide {...offer} />
                <View className="items-center gap-1">
                    <Icon name="swap-horizontal" size={16} tone="blue" />
                    <View className="w-px flex-1 bg-blue-edge" />
                </View>
                <SwapSide {...want} />
            </View>
        );
    }

    return (
        <>
            <Text variant="small" tone="muted" numberOfLines={2} className="-mt-2">
                {post.description}
            </Text>
            <View className="flex-row flex-wrap gap-x-4 gap-y-1">
                {terms
                    .filter(({ phrase }) => phrase)
                    .map(({ label, phrase, icon, tone }) => (
                        <View key={label} className="max-w-full flex-row items-center gap-1.5">
                            <Icon name={icon} size={16} tone={tone ?? POST_KINDS[post.type].tone} />
                            <Text variant="smallStrong" tone={tone} className="shrink">
                                {phrase}
                            </Text>
                        </View>
                    ))}
            </View>
        </>
    );
}
