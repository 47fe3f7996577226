import { useDialog } from "../context/DialogContext";
import { formatCount } from "../utils/format";
import { useSession } from "./useSession";

/** The warning for anything that wipes the phone's copy, or null when nothing would be lost. */
export function describeUnsent({ messages, drafts }) {
    const losses = [
        messages > 0 && formatCount(messages, "unsent message"),
        drafts > 0 && formatCount(drafts, "draft"),
    ].filter(Boolean);
    return losses.length > 0 ? `${losses.join(" and ")} on this phone will be lost.` : null;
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
