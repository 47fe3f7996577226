import { useRef } from "react";
import { useServices } from "../context/ServicesContext";
import { ApiError } from "../utils/apiError";
import { showToast } from "../utils/toast";
import { useAction } from "./useAction";
import { useConfirmedAction } from "./useConfirmedAction";
import { useSession } from "./useSession";

const FAILURE_MESSAGES = {
    alreadyAdded: "This phone already has a passkey for your account.",
    noneFound: "This phone has no Goodturn passkey yet. Continue with e-mail, then add one.",
    unavailable: "Passkeys aren't working on this phone. Check that it has a screen lock.",
};

/** Gives nothing if the member closed the phone's prompt, which is no failure. */
function credentialOf({ credential, failure }) {
    const message = FAILURE_MESSAGES[failure];
    if (message) throw new ApiError(0, { code: failure, message });
    return credential;
}

export function usePasskeySignIn() {
    const { passkeys } = useServices();
    const { signInWith } = useSession();
    return useAction(async (send) => {
        const credential = credentialOf(await passkeys.get(await send("POST", "/auth/passkey/options")));
        if (!credential) return;
        const { token } = await send("POST", "/auth/passkey/verify", credential);
        await signInWith(token);
    });
}

export function useAddPasskey() {
    const { passkeys } = useServices();
    const { closePasskeyOffer } = useSession();
    // Sent again as it is. If the server did store it, the phone would refuse to make a second.
    const unanswered = useRef(null);
    return useAction(
        async (send) => {
            const credential =
                unanswered.current ??
                credentialOf(await passkeys.create(await send("POST", "/passkeys/options")));
            if (!credential) return;
            unanswered.current = null;
            await send("POST", "/passkeys", { ...credential, name: passkeys.deviceName }).catch((error) => {
                if (error.isTemporary) unanswered.current = credential;
                throw error;
            });
            closePasskeyOffer();
            showToast({ icon: "finger-print", title: "Passkey added" });
        },
        { changes: ["/passkeys"] },
    );
}

export const useRemovePasskey = () =>
    useConfirmedAction(({ id }) => ({
        question: {
            icon: "trash",
            title: "Remove this passkey?",
            message: "It will no longer sign you in. You can always sign in with an e-mailed code.",
            confirmLabel: "Remove",
            isDanger: true,
        },
        write: (send) => send("DELETE", `/passkeys/${id}`),
        done: "Passkey removed",
    }));

export function useIsPasskeyOffered() {
    const { passkeys } = useServices();
    const { offersPasskey } = useSession();
    return Boolean(passkeys) && offersPasskey;
}
