import { useRouter } from "expo-router";
import { useAccount } from "../context/StoresContext";
import { useConfirmedAction } from "./useConfirmedAction";

/** The write that blocks a member. It returns to the tabs, since any screen above them may be about that member. */
export function useBlockWrite() {
    const { forgetMember } = useAccount();
    const router = useRouter();
    return async (send, memberId) => {
        await send("POST", "/blocks", { memberId });
        if (router.canDismiss()) router.dismissAll();
        forgetMember(memberId);
    };
}

/** `run` takes a business card. */
export function useBlock() {
    const writeBlock = useBlockWrite();
    return useConfirmedAction(({ id, businessName }) => ({
        question: {
            title: `Block ${businessName}?`,
            message:
                "You won't see each other's posts or messages, and any open responses between you will end. We won't tell them.",
            confirmLabel: "Block",
            icon: "ban",
            isDanger: true,
        },
        write: (send) => writeBlock(send, id),
        done: "Member blocked",
    }));
}

/** `run` takes a row of the block list. */
export const useUnblock = () =>
    useConfirmedAction(({ memberId, businessName }) => ({
        question: {
            title: `Unblock ${businessName}?`,
            message:
                "Your block will no longer hide their posts or your old chats. Responses that ended stay ended.",
            confirmLabel: "Unblock",
            icon: "lock-open",
        },
        write: (send) => send("DELETE", `/blocks/${memberId}`),
        done: "Member unblocked",
    }));
