import { useServices } from "../context/ServicesContext";
import { useAction } from "./useAction";

/** An action whose `run({path, name, type, timeout?})` fetches a file and hands it to the member. */
export function useDownload() {
    const { files } = useServices();
    return useAction(
        async (send, { path, name, type, timeout }) => {
            const bytes = await send("GET", path, undefined, { fileType: type, timeout });
            await files.save({ name, type, bytes });
        },
        { changes: [] },
    );
}
