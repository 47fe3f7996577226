import { useRouter } from "expo-router";
import { View } from "react-native";
import { POST_KINDS } from "../../utils/postKinds";
import { Byline, Icon, IconTile, Panel, Text } from "../kit";

/** A post in one row that leads to `href`. `children` go beneath its `details`. */
export function ActivityRow({ post, details, href, children }) {
    const router = useRouter();
    const { label, icon, tone } = POST_KINDS[post.type];
    return (
        <Panel onPress={() => router.push(href)} className="flex-row gap-3">
            <IconTile icon={icon} tone={tone} />
            <View className="flex-1 gap-0.5">
                <Text variant="strong">{post.title}</Text>
                <Byline parts={[label, ...details]} />
                {children}
            </View>
            <View className="self-center">
                <Icon name="chevron-forward" tone="muted" />
            </View>
        </Panel>
    );
}
