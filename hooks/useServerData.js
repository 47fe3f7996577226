import { useServices } from "../context/ServicesContext";
import { useAccount } from "../context/StoresContext";
import { useSavedRead } from "./useSavedRead";

/**
 * Reads one path, or nothing while it is null. `data` is the saved copy until the server answers, and stays
 * beside an `error`, unless that is a 403 or 404 (`error.isGone`). `isLoading` means there is nothing to show.
 */
export function useServerData(path) {
    const { api } = useServices();
    const { reads } = useAccount();
    const { value, error, isLoading, mutate } = useSavedRead(path, async () => {
        const record = await api.request("GET", path);
        reads.saveRecord(path, record);
        return record;
    });
    return { data: value, error, isLoading, refresh: () => mutate() };
}
