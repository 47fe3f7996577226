import { useAction } from "./useAction";
import { usePagedList } from "./usePagedList";

const PATH = "/saved-searches";

export function useSavedSearches() {
    const list = usePagedList(PATH);
    const save = useAction((send, search) => send("POST", PATH, search), { changes: [PATH] });
    const remove = useAction((send, { id }) => send("DELETE", `${PATH}/${id}`), { changes: [PATH] });
    return { ...list, save, remove };
}
