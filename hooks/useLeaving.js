import { useDialog } from "../context/DialogContext";
import { formatCount } from "../utils/format";
import { useAction } from "./useAction";
import { useSession } from "./useSession";

/** The warning for anything that wipes the phone's copy, or null when nothing would be lost. */
function describeUnsent({ messages, drafts }) {
    const losses = [
        messages > 0 && formatCount(messages, "unsent message"),
        drafts > 0 && formatCount(drafts, "draft"),
    ].filter(Boolean);
    return losses.length > 0 ? `${losses.join(" and ")} on this phone will be lost.` : null;
}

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

/** Gives a function that asks, then signs out. */
export function useSignOut() {
    const { signOut, countUnsent } = useSession();
    const { confirm } = useDialog();

    return async () => {
        const warning = describeUnsent(countUnsent());
        const isConfirmed = await confirm({
            icon: "log-out",
            title: "Sign out?",
            message: warning ?? "You can sign in again with your e-mail address.",
            confirmLabel: "Sign out",
            isDanger: warning !== null,
        });
        if (isConfirmed) await signOut();
    };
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
