import { View } from "react-native";

/** One circle each for Swap, Share and Help. */
export function SoftCircles() {
    return (
        <View aria-hidden className="absolute inset-0">
            <View className="absolute -right-32 -top-24 h-96 w-96 rounded-full bg-blue-tint" />
            <View className="absolute -left-40 top-[38%] h-72 w-72 rounded-full bg-green-tint" />
            <View className="absolute -bottom-16 -right-20 h-64 w-64 rounded-full bg-amber-tint" />
        </View>
    );
}
