import { useServices } from "../context/ServicesContext";
import { useAction } from "./useAction";

/** An action whose `run({path, name, type})` fetches a file and hands it to the member. */
export function useDownload() {
    const { files } = useServices();
    return useAction(
        async (send, { path, name, type }) => {
            const { append, offer } = files.create({ name, type });
            await send("GET", path, undefined, { file: { type, append } });
            await offer();
        },
        { changes: [] },
    );
}
