import { useRouter } from "expo-router";
import { Pressable, ScrollView, View } from "react-native";
import { useIsKeyboardOpen } from "../../hooks/useIsKeyboardOpen";
import { POST_KINDS } from "../../utils/postKinds";
import { Icon, Text } from "../kit";
import { ResponseActions } from "../responses/ResponseActions";
import { ResponseStateTag } from "../responses/ResponseStateTag";

/** The post that a chat is about, where its response stands, and what can be done about it. */
export function DealPanel({ response }) {
    const router = useRouter();
    const isKeyboardOpen = useIsKeyboardOpen();
    const { post } = response;
    const { label, icon, tone } = POST_KINDS[post.type];

    return (
        // With the keyboard open, a small phone has room for this or for the messages.
        <View
            className={`mx-5 mb-2 max-h-[40%] overflow-hidden rounded-3xl border-2 border-line bg-panel ${isKeyboardOpen ? "hidden" : ""}`}
        >
            <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 px-4 py-3">
                <Pressable
                    role="link"
                    disabled={post.isDeleted}
                    onPress={() => router.push(`/post/${post.id}`)}
                    className="min-h-11 gap-0.5 active:opacity-70"
                >
                    <View className="flex-row items-center gap-1.5">
                        <Icon name={icon} tone={tone} size={14} />
                        <Text variant="label" tone={tone} className="flex-1">
                            {label}
                        </Text>
                        <ResponseStateTag response={response} />
                    </View>
                    <Text variant="strong" numberOfLines={2}>
                        {post.title}
                    </Text>
                </Pressable>
                <ResponseActions response={response} />
            </ScrollView>
        </View>
    );
}
