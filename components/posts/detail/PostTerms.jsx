import { View } from "react-native";
import { POST_KINDS } from "../../../utils/postKinds";
import { termsOf } from "../../../utils/postWording";
import { Card, IconTile, Text } from "../../kit";

export function PostTerms({ post, now }) {
    const typeTone = POST_KINDS[post.type].tone;
    return (
        <Card tone={typeTone} className="gap-4">
            {termsOf(post, now).map(({ label, value, icon, tone = typeTone }) => (
                <View key={label} accessible className="flex-row gap-3">
                    <IconTile icon={icon} tone={tone} />
                    <View className="flex-1">
                        <Text variant="label" tone={tone}>
                            {label}
                        </Text>
                        <Text selectable>{value}</Text>
                    </View>
                </View>
            ))}
        </Card>
    );
}
