import { createStore } from "zustand";

/** Unfinished writing by name. Each change is stored at once, since an app is killed without warning. */
export function createDraftStore(shelf) {
    const store = createStore(() => Object.fromEntries(shelf.found));

    function clear(name) {
        store.setState(({ [name]: cleared, ...others }) => others, true);
        shelf.discard(name);
    }

    function save(name, draft) {
        if (!draft) return clear(name);
        store.setState({ [name]: draft });
        shelf.keep(name, draft);
    }

    return { ...store, save, clear };
}
