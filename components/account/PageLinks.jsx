import { PUBLIC_PAGES } from "@goodturn/rules/account";
import { Pressable, View } from "react-native";
import { usePublicPage } from "../../hooks/usePublicPage";
import { Text } from "../kit";

/** The two pages to read before joining. */
export function PageLinks() {
    const openPage = usePublicPage();
    return (
        <View className="flex-row flex-wrap justify-center gap-x-2">
            {[PUBLIC_PAGES.rules, PUBLIC_PAGES.privacy].map((page) => (
                <Pressable
                    key={page.path}
                    role="link"
                    className="min-h-11 justify-center px-3 active:opacity-70"
                    onPress={() => openPage(page)}
                >
                    <Text variant="smallStrong" tone="accent">
                        {page.title}
                    </Text>
                </Pressable>
            ))}
        </View>
    );
}
