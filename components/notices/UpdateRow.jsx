import { useRouter } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { useNow } from "../../hooks/useNow";
import { formatAge } from "../../utils/format";
import { lookOfSymbol } from "../../utils/noticeSymbols";
import { keepLeftToRight } from "../../utils/textDirection";
import { IconTile, InboxRow, Text } from "../kit";

// The tabs already lie beneath this screen, so it goes back to them and opens no second set.
const TAB_PATH = /^\/\w*(\?|$)/;

export const UpdateRow = memo(function UpdateRow({ title, body, href, symbol, createdAt, isNew }) {
    const router = useRouter();
    const age = formatAge(createdAt, useNow());
    return (
        <InboxRow
            aria-label={[isNew && "New", title, body, age].filter(Boolean).join(", ")}
            onPress={() => (TAB_PATH.test(href) ? router.dismissTo(href) : router.navigate(href))}
            tone="accent"
            isUnread={isNew}
        >
            <IconTile {...lookOfSymbol(symbol)} size={44} />
            <View className="flex-1 gap-0.5">
                <Text variant="strong">{keepLeftToRight(title)}</Text>
                <Text variant="small" tone="muted">
                    {body}
                </Text>
                <View className="mt-1 flex-row items-center gap-1.5">
                    {isNew && <View className="h-2 w-2 rounded-full bg-accent" />}
                    <Text variant="caption" tone={isNew ? "accent" : "muted"}>
                        {isNew ? `New · ${age}` : age}
                    </Text>
                </View>
            </View>
        </InboxRow>
    );
});
