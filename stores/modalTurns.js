import { createStore } from "zustand";

const without = (ids, unwanted) => ids.filter((id) => id !== unwanted);

/**
 * Which modals may be on the screen. iOS ignores one that arrives while another is leaving, and told to dismiss
 * one that lies under another, it dismisses only the upper. So they leave one at a time, from the top.
 * `longestExit` is how long to wait for word that one has gone. With 0 there is no wait.
 */
export function createModalTurns({ longestExit }) {
    const store = createStore(() => ({ shownIds: [] }));
    let wantedIds = [];
    let leaving = null;
    const waiting = [];

    function advance() {
        if (leaving) return;
        const { shownIds } = store.getState();
        if (longestExit === 0 || shownIds.every((id) => wantedIds.includes(id))) {
            store.setState({ shownIds: wantedIds });
            return waiting.splice(0).forEach((then) => then());
        }
        const id = shownIds.at(-1);
        leaving = { id, timer: setTimeout(() => markGone(id), longestExit) };
        store.setState({ shownIds: without(shownIds, id) });
    }

    function markGone(id) {
        if (leaving?.id !== id) return;
        clearTimeout(leaving.timer);
        leaving = null;
        advance();
    }

    /** Asks for the screen until the returned function is called. */
    function request(id) {
        wantedIds = [...wantedIds, id];
        advance();
        return () => {
            wantedIds = without(wantedIds, id);
            advance();
        };
    }

    const whenNoneLeaving = (then) => (leaving ? waiting.push(then) : then());

    return { ...store, request, markGone, whenNoneLeaving };
}
