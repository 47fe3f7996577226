import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const outgoingFolder = () => new Directory(Paths.cache, "outgoing");

/** The `Files` interface on a phone, whose share sheet offers to save the file or to open it in another app. */
export const files = {
    async save({ name, type, bytes }) {
        // The receiving app may read a file after the sheet has closed, so each stays until the next.
        files.clear();
        const file = new File(outgoingFolder(), name);
        file.create({ intermediates: true });
        file.write(bytes);
        await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
    },

    clear() {
        const folder = outgoingFolder();
        if (folder.exists) folder.delete();
    },
};
