import { usePathname } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useAccount } from "../context/StoresContext";
import { showToast } from "../utils/toast";

const TOO_MANY = {
    title: "There wasn't room for all of those",
    message: "Only the first were added.",
    tone: "amber",
    icon: "images",
};

/** The state of a PhotoSourceSheet. `onPicked` gets up to `limit` photos, shrunk and safe on the phone. */
export function usePhotoPicker({ limit = 1, onPicked }) {
    const { photos } = useAccount();
    const [screen] = useState(usePathname());
    const [{ isOpen = false, isBusy = false, failure }, setState] = useState({});

    async function receive({ shots = [], failure: refusal }) {
        const wanted = shots.slice(0, limit);
        const kept = [];
        // One at a time, since a decoded shot can take 200 MB.
        for (const shot of wanted)
            await photos.keep(shot).then(
                (photo) => kept.push(photo),
                () => {},
            );
        if (kept.length > 0) onPicked(kept);
        if (shots.length > limit) showToast(TOO_MANY);

        const problem = refusal || (kept.length < wanted.length && "unreadable");
        setState({ isOpen: Boolean(problem), failure: problem });
    }

    const recover = useEffectEvent(() => photos.recover(screen)?.then(receive));
    useEffect(() => void recover(), []);

    return {
        isOpen,
        isBusy,
        failure,
        open: () => setState({ isOpen: true, isBusy }),
        // While photos are being prepared the sheet stays, so that the form cannot be sent without them.
        close: () => isBusy || setState({}),
        pickFrom(source) {
            setState({ isOpen: true, isBusy: true });
            photos.pick(screen, source, limit).then(receive);
        },
    };
}
