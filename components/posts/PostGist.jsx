import { View } from "react-native";
import { useIsCramped } from "../../hooks/useIsCramped";
import { useNow } from "../../hooks/useNow";
import { POST_KINDS } from "../../utils/postKinds";
import { termsOf } from "../../utils/postWording";
import { Icon, Text } from "../kit";

function SwapSides({ terms }) {
    const isCramped = useIsCramped();
    return (
        <View className="rounded-2xl bg-blue-tint px-3">
            {terms.map(({ label, value }, index) => (
                <View
                    key={label}
                    className={`flex-row flex-wrap gap-x-2 py-1.5 roomy:py-2.5 ${index > 0 ? "border-t border-blue-edge" : ""}`}
                >
                    <Text variant="label" tone="blue" className="min-w-14 pt-0.5">
                        {label}
                    </Text>
                    <Text
                        variant="small"
                        numberOfLines={isCramped ? 3 : 2}
                        className={isCramped ? "w-full" : "flex-1"}
                    >
                        {value}
                    </Text>
                </View>
            ))}
        </View>
    );
}

/** Enough of a post to decide whether to open it: both sides of a swap, or the opening lines and key facts. */
export function PostGist({ post }) {
    const terms = termsOf(post, useNow());
    if (post.type === "swap") return <SwapSides terms={terms} />;

    return (
        <>
            <Text variant="small" tone="muted" numberOfLines={2} className="-mt-1 roomy:-mt-2">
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
