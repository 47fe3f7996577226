import { useEffect, useRef } from "react";
import { useIsOffline } from "../../hooks/useIsOffline";
import { EmptyState, List, Notice } from "../kit";

const WHILE_OFFLINE = {
    error: undefined,
    isLoading: false,
    empty: (
        <EmptyState
            icon="cloud-offline-outline"
            message="You can search once you're back online."
            detail="The results will appear here by themselves."
        />
    ),
};

export const NearResults = ({ q }) => (
    <Notice tone="grey" message={`Showing what comes closest to “${q}”.`} />
);

/** A List of results, which returns to its top whenever `asked` changes. */
export function ResultList({ asked, ...list }) {
    const ref = useRef(null);
    const isOffline = useIsOffline();

    useEffect(() => {
        ref.current.scrollToOffset({ offset: 0, animated: false });
    }, [asked]);

    return <List ref={ref} keyboardDismissMode="on-drag" {...list} {...(isOffline && WHILE_OFFLINE)} />;
}
