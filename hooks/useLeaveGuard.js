import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useDialog } from "../context/DialogContext";
import { useAccount } from "../context/StoresContext";
import { useDraft } from "./useDraft";

const QUESTION = {
    title: "Discard your changes?",
    message: "They haven't been saved yet.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDanger: true,
};

/** Asks before a screen is left with its draft unsaved, and discards the draft if the member agrees. */
export function useLeaveGuard(draftName) {
    const navigation = useNavigation();
    const { confirm } = useDialog();
    const { drafts } = useAccount();
    const { draft, clearDraft } = useDraft(draftName);

    usePreventRemove(Boolean(draft), async ({ data }) => {
        // Read from the store, since a save clears the draft and leaves before the next render.
        if (drafts.getState()[draftName] && !(await confirm(QUESTION))) return;
        clearDraft();
        navigation.dispatch(data.action);
    });
}
