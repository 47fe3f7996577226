import { unsubscribeAll } from "../utils/emitter";
import { EVERYTHING } from "../utils/paths";
import { reviseChatSummary } from "./chatSummaries";
import { createCourier } from "./courier";
import { createDraftStore } from "./drafts";
import { createFeedStore } from "./feed";
import { forgetMember } from "./forgetMember";
import { createOutboxStore } from "./outbox";
import { createPhotos } from "./photos";
import { createReads } from "./reads";
import { createSavedCopies } from "./savedCopies";
import { STALE_PATHS } from "./stalePaths";
import { dropStrandedDrafts } from "./strandedDrafts";
import { createThreadStore } from "./threads";

/** Gathers the paths that go stale during one refresh into the next, so a burst of frames costs two. */
function inBatches(markStale) {
    const pending = new Set();
    let isRunning = false;
    return async (paths) => {
        paths.forEach((path) => pending.add(path));
        if (isRunning) return;
        isRunning = true;
        while (pending.size > 0) {
            const batch = [...pending];
            pending.clear();
            await markStale(batch);
        }
        isRunning = false;
    };
}

/** All that the app holds for one member. Each session gets its own, so nothing can pass between two. */
export function createAccount(services, locker, memberId) {
    const { api, chat, connectivity, newId } = services;
    const reads = createReads(createSavedCopies(locker.shelf("copies")));
    const drafts = createDraftStore(locker.shelf("drafts"));
    const feed = createFeedStore({ api, reads });
    const outbox = createOutboxStore({ shelf: locker.shelf("outbox"), memberId, newId });
    const threads = createThreadStore({ api, reads, onConfirmed: ({ id }) => outbox.remove(id) });
    const photos = createPhotos(services, { locker, holders: [drafts, outbox] });
    const { uploads } = photos;
    const courier = createCourier({
        chat,
        connectivity,
        outbox,
        prepare: async ({ kind, body }) => (kind === "photo" ? uploads.upload(body) : body),
    });
    const markStaleSoon = inBatches(reads.markStale);
    dropStrandedDrafts({ api, reads, drafts });

    const bodyAsSent = ({ kind, body }) => (kind === "photo" ? uploads.urlOf(body) : body);

    function handleFrame(frame) {
        const acknowledged = frame.type === "ack" && outbox.find(frame.id);
        if (acknowledged)
            threads.receive({ ...acknowledged, body: bodyAsSent(acknowledged), seq: frame.seq });
        if (frame.type === "error") uploads.forgetMissing(frame);
        if (frame.type === "message") threads.receive(frame);
        if (frame.type === "member") threads.reloadWatched();
        markStaleSoon([...reviseChatSummary(reads, frame), ...(STALE_PATHS[frame.type]?.(frame) ?? [])]);
    }

    function catchUp() {
        threads.catchUp();
        reads.markStale(EVERYTHING);
    }

    /** Follows the server until the returned function is called. */
    function goLive(token) {
        const stop = unsubscribeAll([
            chat.on("frame", handleFrame),
            chat.on("open", catchUp),
            courier.start(),
            chat.disconnect,
        ]);
        chat.connect(token);
        return stop;
    }

    return {
        key: newId(),
        reads,
        drafts,
        feed,
        outbox,
        photos,
        threads,
        catchUp,
        goLive,
        forgetMember: (id) => forgetMember({ reads, drafts, outbox }, id),
    };
}
