import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useDialog } from "../context/DialogContext";
import { useGoBack } from "./useGoBack";

const QUESTION = {
    title: "Discard your changes?",
    message: "They haven't been saved yet.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDanger: true,
};

/** Asks before a screen with unsaved changes is left. Gives a function that leaves without asking. */
export function useLeaveGuard(hasChanges) {
    const navigation = useNavigation();
    const { confirm } = useDialog();
    const goBack = useGoBack();
    const isFreeToLeave = useRef(false);

    usePreventRemove(hasChanges, async ({ data }) => {
        if (isFreeToLeave.current || (await confirm(QUESTION))) navigation.dispatch(data.action);
    });

    return () => {
        isFreeToLeave.current = true;
        // A slow save must not move a member who has gone elsewhere.
        if (navigation.isFocused()) goBack();
    };
}
