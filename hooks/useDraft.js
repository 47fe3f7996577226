import { useCallback } from "react";
import { useStore } from "zustand";
import { useAccount } from "../context/StoresContext";

/**
 * Unfinished writing that outlives a restart. `draft` is there on the first render, or undefined.
 * Sign-out counts every draft in its warning, so clear one that has become blank.
 */
export function useDraft(name) {
    const { drafts } = useAccount();
    return {
        draft: useStore(drafts, (all) => all[name]),
        saveDraft: useCallback((draft) => drafts.save(name, draft), [drafts, name]),
        clearDraft: useCallback(() => drafts.clear(name), [drafts, name]),
    };
}
