import { KeyboardAvoidingView, Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ThemeScope } from "./ThemeScope";

const styles = StyleSheet.create({ stage: { flex: 1, alignItems: "center", pointerEvents: "box-none" } });

/** A modal on a dark scrim. A tap outside it, or Android's back button, closes it. */
export function Overlay({ label, isOpen, onClose, align = "center", children }) {
    const { top } = useSafeAreaInsets();
    return (
        <Modal
            aria-label={label}
            visible={isOpen}
            onRequestClose={onClose}
            animationType="fade"
            transparent
            statusBarTranslucent
            navigationBarTranslucent
        >
            <ThemeScope>
                <View
                    aria-hidden
                    className="absolute inset-0 bg-scrim"
                    onStartShouldSetResponder={() => true}
                    onResponderRelease={onClose}
                />
                <KeyboardAvoidingView
                    behavior="padding"
                    style={[styles.stage, { justifyContent: align, paddingTop: top }]}
                >
                    {children}
                </KeyboardAvoidingView>
            </ThemeScope>
        </Modal>
    );
}
