import { useRouter } from "expo-router";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { usePalette } from "../../context/PaletteContext";
import { CountBadge, Icon, IconButton, Text } from "../kit";

const LIFT = 15;
const HEIGHT = 60;
export const TAB_BAR_COVER = LIFT + HEIGHT;

const styles = StyleSheet.create({
    dock: {
        position: "absolute",
        left: 8,
        right: 8,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 8,
        pointerEvents: "box-none",
    },
});

function TabPill({ options, isActive, onPress }) {
    const { title, icon, tone, tabBarBadge: unread } = options;
    return (
        <Pressable
            role="tab"
            aria-label={unread ? `${title}, ${unread} unread` : title}
            aria-selected={isActive}
            onPress={onPress}
            className={`h-11 flex-row items-center justify-center gap-1.5 rounded-full active:opacity-70 ${isActive ? `px-2 roomy:px-4 bg-${tone}-fill` : "w-11 roomy:w-12"}`}
        >
            <Icon
                name={isActive ? icon : `${icon}-outline`}
                size={isActive ? 18 : 23}
                tone={isActive ? "white" : tone}
            />
            {isActive && (
                <Animated.View entering={FadeIn.duration(200)}>
                    <Text variant="smallStrong" tone="white" allowFontScaling={false}>
                        {title}
                    </Text>
                </Animated.View>
            )}
            <CountBadge count={unread} className="absolute -right-0.5 -top-1" />
        </Pressable>
    );
}

/** Draws each tab from its screen's `title`, `icon` and `tone` options, with "+" alongside. */
export function FloatingTabBar({ state, descriptors, navigation, insets }) {
    const router = useRouter();
    const raised = { boxShadow: `0 6px 20px ${usePalette().shadow}` };

    function handlePress(route, isActive) {
        navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
        if (!isActive) navigation.navigate(route.name, route.params);
    }

    return (
        <View style={[styles.dock, { bottom: insets.bottom + LIFT }]}>
            <View
                role="tablist"
                className="flex-row items-center rounded-[30px] border border-line bg-card px-[7px]"
                style={{ height: HEIGHT, ...raised }}
            >
                {state.routes.map((route, index) => (
                    <TabPill
                        key={route.key}
                        options={descriptors[route.key].options}
                        isActive={index === state.index}
                        onPress={() => handlePress(route, index === state.index)}
                    />
                ))}
            </View>
            <View className="rounded-full" style={raised}>
                <IconButton
                    icon="add"
                    label="Create post"
                    variant="filled"
                    size={56}
                    onPress={() => router.push("/post/new")}
                />
            </View>
        </View>
    );
}
