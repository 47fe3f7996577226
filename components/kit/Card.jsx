import { Pressable, View } from "react-native";

/** With `onPress` the whole card is one button, so it should hold no other. */
export function Card({ tone = "accent", onPress, className = "", children, ...props }) {
    const box = `overflow-hidden rounded-[32px] border border-line bg-card p-4 roomy:p-5 ${className}`;
    const strip = <View className={`absolute left-0 right-0 top-0 h-1 bg-${tone}-edge`} />;
    return onPress ? (
        <Pressable role="button" onPress={onPress} className={`active:opacity-70 ${box}`} {...props}>
            {strip}
            {children}
        </Pressable>
    ) : (
        <View className={box} {...props}>
            {strip}
            {children}
        </View>
    );
}
