import { useDialog } from "../context/DialogContext";
import { useAction } from "./useAction";
import { useSession } from "./useSession";
import { describeUnsent } from "./useSignOut";

/** An action that ends every session. It asks first, and counts what this phone would lose. */
function useLeaving(leave, question) {
    const { countUnsent } = useSession();
    const { confirm } = useDialog();
    const action = useAction(() => leave(), { changes: [] });

    async function run() {
        const message = [question.message, describeUnsent(countUnsent())].filter(Boolean).join(" ");
        if (await confirm({ ...question, message, isDanger: true })) await action.run();
    }

    return { ...action, run };
}

export const useSignOutEverywhere = () =>
    useLeaving(useSession().signOutEverywhere, {
        icon: "phone-portrait",
        title: "Sign out everywhere?",
        message: "Every phone is signed out, this one too.",
        confirmLabel: "Sign out",
    });

export const useDeleteAccount = () =>
    useLeaving(useSession().requestDeletion, {
        icon: "trash",
        title: "Delete your account?",
        message: "This can't be undone.",
        confirmLabel: "Delete",
    });
