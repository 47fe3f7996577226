import { useRef } from "react";
import { useAccount } from "../context/StoresContext";
import { chatDraftName } from "../utils/chatWording";
import { useDraft } from "./useDraft";
import { usePhotoPicker } from "./usePhotoPicker";

/** The photo that waits in a chat's composer. Nothing leaves the phone until `queue` puts it in the outbox. */
export function useChatPhoto(conversationId) {
    const { outbox } = useAccount();
    const { draft: photo, saveDraft, clearDraft } = useDraft(`${chatDraftName(conversationId)}/photo`);
    const picker = usePhotoPicker({ onPicked: ([picked]) => saveDraft(picked) });
    const lastQueued = useRef(null);

    // The draft holds the file until the outbox does, so a second tap would still find it there.
    function queue() {
        if (!photo || photo === lastQueued.current) return null;
        lastQueued.current = photo;
        return outbox.add({ conversationId, kind: "photo", body: photo }).then(clearDraft, (error) => {
            lastQueued.current = null;
            return Promise.reject(error);
        });
    }

    return { photo, picker, queue, remove: clearDraft };
}
