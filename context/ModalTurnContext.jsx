import { createContext, use, useId, useLayoutEffect, useState } from "react";
import { Platform } from "react-native";
import { useStore } from "zustand";
import { createModalTurns } from "../stores/modalTurns";

// Only iOS needs the wait. It says when a modal has gone, unless that modal was unmounted.
const LONGEST_EXIT = Platform.OS === "ios" ? 600 : 0;

const ModalTurnContext = createContext(null);

export function ModalTurnProvider({ children }) {
    const [turns] = useState(() => createModalTurns({ longestExit: LONGEST_EXIT }));
    return <ModalTurnContext value={turns}>{children}</ModalTurnContext>;
}

export const useModalTurns = () => use(ModalTurnContext);

/** The `visible` and `onDismiss` props that make a Modal wait for its turn. */
export function useModalTurn(isOpen) {
    const id = useId();
    const turns = useModalTurns();
    useLayoutEffect(() => (isOpen ? turns.request(id) : undefined), [turns, id, isOpen]);
    return {
        visible: useStore(turns, ({ shownIds }) => shownIds.includes(id)),
        onDismiss: () => turns.markGone(id),
    };
}
