import { createContext, use, useEffect, useId, useState } from "react";
import { createStore, useStore } from "zustand";
import { useModalTurns } from "./ModalTurnContext";
import { useAccount } from "./StoresContext";

const DialogContext = createContext(null);

const createDialogStore = () =>
    createStore((set, get) => ({
        question: null,
        resolve: null,
        reply: null,
        hostIds: [],
        confirm(question) {
            get().answer(false);
            return new Promise((resolve) => set({ question, resolve }));
        },
        // The question stays, so that the dialog keeps its words while it fades.
        answer(isConfirmed) {
            const { resolve } = get();
            if (resolve) set({ resolve: null, reply: () => resolve(isConfirmed) });
        },
        addHost(id) {
            set({ hostIds: [...get().hostIds, id] });
            return () => set({ hostIds: get().hostIds.filter((other) => other !== id) });
        },
    }));

export function DialogProvider({ children }) {
    const [store] = useState(createDialogStore);
    const reply = useStore(store, (state) => state.reply);
    const turns = useModalTurns();
    const account = useAccount();

    // A question can name neighbours, and its answer acts for the member, so it ends with their session.
    useEffect(() => () => store.getState().answer(false), [store, account]);

    // The asker may unmount the sheet beneath the dialog, which iOS allows only once the dialog has gone.
    useEffect(() => {
        if (reply) turns.whenNoneLeaving(reply);
    }, [turns, reply]);

    return <DialogContext value={store}>{children}</DialogContext>;
}

/** `await confirm({title, message, confirmLabel, cancelLabel?, icon?, isDanger?})` gives true or false. */
export function useDialog() {
    return { confirm: useStore(use(DialogContext), (state) => state.confirm) };
}

export const useIsAsking = () => useStore(use(DialogContext), ({ resolve }) => resolve !== null);

/** iOS shows a modal over another only when it is nested in it, so the newest host takes the question. */
export function useDialogHost() {
    const id = useId();
    const { question, hostIds, answer, addHost } = useStore(use(DialogContext));
    const isAsking = useIsAsking();
    useEffect(() => addHost(id), [addHost, id]);
    return { question, answer, isOpen: isAsking && hostIds.at(-1) === id };
}
