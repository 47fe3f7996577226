import { View } from "react-native";
import { Wordmark } from "./Wordmark";

/** The bar above the tabs' screens. `children` are the tiles at its end. */
export function Masthead({ children }) {
    return (
        <View className="h-14 flex-row items-center justify-between border-b border-line px-5">
            <Wordmark />
            <View className="flex-row gap-2">{children}</View>
        </View>
    );
}
