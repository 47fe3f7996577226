import { ScrollView, View } from "react-native";
import { useBottomRoom } from "../../context/BottomRoomContext";

/** The scrolling part of a page, with its margins and the gaps between its children. */
export function ScrollBody({ className = "gap-5", children, ...props }) {
    const paddingBottom = useBottomRoom();
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1, paddingBottom }}
            {...props}
        >
            <View className={`grow px-5 pt-4 ${className}`}>{children}</View>
        </ScrollView>
    );
}
