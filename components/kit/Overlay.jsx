import { StyleSheet, View } from "react-native";
import { ClearOfEdges } from "./ClearOfEdges";
import { ModalWindow } from "./ModalWindow";

const styles = StyleSheet.create({ stage: { flex: 1, alignItems: "center", pointerEvents: "box-none" } });

/** A modal on a dark scrim. A tap outside it, or Android's back button, closes it. */
export function Overlay({ onClose, align = "center", children, ...windowProps }) {
    return (
        <ModalWindow {...windowProps} onClose={onClose}>
            <View className="flex-1 bg-scrim">
                <ClearOfEdges>
                    <View
                        aria-hidden
                        className="absolute inset-0"
                        onStartShouldSetResponder={() => true}
                        onResponderRelease={onClose}
                    />
                    <View style={[styles.stage, { justifyContent: align }]}>{children}</View>
                </ClearOfEdges>
            </View>
        </ModalWindow>
    );
}
