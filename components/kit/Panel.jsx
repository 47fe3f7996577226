import { Pressable, View } from "react-native";

/** The box of one row in a list. With `onPress` it is a button, and with `isFlush` its children pad themselves. */
export function Panel({ onPress, isFlush = false, className = "", ...props }) {
    const box = `rounded-[20px] border-2 border-line bg-panel ${isFlush ? "" : "p-3"} ${className}`;
    return onPress ? (
        <Pressable role="button" onPress={onPress} className={`active:opacity-70 ${box}`} {...props} />
    ) : (
        <View className={box} {...props} />
    );
}
