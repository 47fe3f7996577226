import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useModalTurn } from "../../context/ModalTurnContext";
import { ThemeScope } from "./ThemeScope";

// Left to its default, a modal turns an iPhone's screen upright.
const ANY_WAY_UP = ["portrait", "portrait-upside-down", "landscape"];

/** A clear window over the whole app, and its only use of Modal. Android's back button calls `onClose`. */
export function ModalWindow({ label, isOpen, isCovered, onClose, children }) {
    return (
        <Modal
            {...useModalTurn(isOpen)}
            aria-label={label}
            aria-hidden={isCovered}
            onRequestClose={onClose}
            supportedOrientations={ANY_WAY_UP}
            animationType="fade"
            transparent
            statusBarTranslucent
            navigationBarTranslucent
        >
            <GestureHandlerRootView onAccessibilityEscape={onClose}>
                <ThemeScope>{children}</ThemeScope>
            </GestureHandlerRootView>
        </Modal>
    );
}
