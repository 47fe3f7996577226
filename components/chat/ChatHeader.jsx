import { DELETED_MEMBER } from "@goodturn/rules/messages";
import { useRouter } from "expo-router";
import { Pressable, View } from "react-native";
import { useIsCramped } from "../../hooks/useIsCramped";
import { Avatar, BackButton, Text } from "../kit";

/** Who the chat is with. `children` end the row. */
export function ChatHeader({ otherMember, children }) {
    const router = useRouter();
    const isCramped = useIsCramped();
    return (
        <View className="flex-row items-center gap-3 px-5 py-3">
            <BackButton fallback="/chats" />
            <Pressable
                role="link"
                disabled={!otherMember}
                // The React Compiler reads what a handler depends on while rendering, disabled or not.
                onPress={() => router.push(`/business/${otherMember?.id}`)}
                className="flex-1 flex-row items-center gap-3 active:opacity-70"
            >
                <View className={isCramped ? "hidden" : "hidden roomy:flex"}>
                    <Avatar name={otherMember?.businessName} photoUrl={otherMember?.photoUrl} />
                </View>
                <View className="flex-1">
                    <Text variant="strong" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                        {otherMember?.businessName ?? DELETED_MEMBER}
                    </Text>
                    {otherMember && (
                        <Text variant="small" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                            {otherMember.displayName}
                        </Text>
                    )}
                </View>
            </Pressable>
            {children}
        </View>
    );
}
