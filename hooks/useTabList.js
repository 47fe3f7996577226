import { useRef } from "react";
import { listPropsOf } from "./usePagedList";
import { useTabReselect } from "./useTabReselect";

/** A paged read as the props of a tab's List. Pressing the active tab goes to the top and refreshes. */
export function useTabList(list) {
    const ref = useRef(null);
    useTabReselect(() => {
        ref.current?.scrollToOffset({ offset: 0, animated: true });
        list.refresh();
    });
    return { ref, ...listPropsOf(list) };
}
