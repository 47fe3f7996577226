import { isUnder } from "../utils/paths";

// These name a blocked member on purpose.
const SPARED_PATHS = ["/blocks", "/moderation"];

const mentioning = (ids) => (data) => {
    const text = JSON.stringify(data ?? null);
    return ids.some((id) => text.includes(id));
};

/** Clears a blocked member from the phone: their card, posts and chats, and whatever points to those. */
export function forgetMember({ reads, drafts, outbox }, memberId) {
    const theirRecords = reads.records().filter(mentioning([memberId]));
    const isTheirs = mentioning([memberId, ...theirRecords.flatMap(({ id }) => id ?? [])]);

    reads.forgetWhere((path, data) => !isUnder(path, SPARED_PATHS) && isTheirs(data));
    outbox
        .getState()
        .messages.filter(isTheirs)
        .forEach(({ id }) => outbox.remove(id));
    // An unfinished report about them can still be sent.
    Object.keys(drafts.getState())
        .filter((name) => isTheirs(name) && !name.includes(memberId))
        .forEach((name) => drafts.clear(name));
}
