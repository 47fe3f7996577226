import Toast from "react-native-toast-message";

/** A passing confirmation at the top of the screen. Anything to act on belongs in a Notice. */
export function showToast({ title, message, tone = "green", icon = "checkmark-circle", onPress }) {
    Toast.show({ type: "card", props: { title, message, tone, icon, onPress } });
}

export const showFailure = (title, message) =>
    showToast({ title, message, tone: "red", icon: "alert-circle" });
