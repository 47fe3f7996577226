import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const outgoingFolder = () => new Directory(Paths.cache, "outgoing");

/** The `Files` interface on a phone, whose share sheet offers to save the file or to open it in another app. */
export const files = {
    create({ name, type }) {
        // The receiving app may read a file after the sheet has closed, so each stays until the next.
        files.clear();
        // In a folder of its own, a download that is cleared halfway fails, and cannot go on without its start.
        const file = new File(outgoingFolder(), randomUUID(), name);
        file.create({ intermediates: true });
        return {
            append: (bytes) => file.write(bytes, { append: true }),
            offer: () => shareAsync(file.uri, { mimeType: type, dialogTitle: name }),
        };
    },

    clear() {
        const folder = outgoingFolder();
        if (folder.exists) folder.delete();
    },
};
