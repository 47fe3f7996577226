import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Fills a window, less its status bar, notch and keyboard. Its content leaves room for the home bar itself. */
export function ClearOfEdges({ children }) {
    const { top, bottom, left, right } = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            behavior="padding"
            // The keyboard covers the home bar, and so takes over its room.
            keyboardVerticalOffset={-bottom}
            style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}
        >
            {children}
        </KeyboardAvoidingView>
    );
}
