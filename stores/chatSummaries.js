import { previewOf } from "@goodturn/rules/messages";

const CHATS = "/conversations";

/** What each type of frame makes of its chat. Frames from two servers can arrive out of order. */
const CHANGES = {
    message: (chat, frame) =>
        frame.seq > chat.lastSeq
            ? { ...chat, lastMessage: previewOf(frame), lastAt: frame.sentAt, lastSeq: frame.seq }
            : chat,
    unread: (chat, { count }) => ({ ...chat, unread: count }),
};

const latestFirst = (a, b) => Date.parse(b.lastAt) - Date.parse(a.lastAt);

/**
 * Brings a chat's record and its row up to date from the frame alone, since these are the commonest frames.
 * Returns the paths that have to be read again all the same.
 */
export function reviseChatSummary(reads, frame) {
    if (!CHANGES[frame.type]) return [];
    const change = (chat) => CHANGES[frame.type](chat, frame);

    function changeRow(list) {
        const row = list.items.find(({ id }) => id === frame.conversationId);
        if (!row) return null;
        const items = list.items.map((each) => (each === row ? change(row) : each));
        return { ...list, items: items.sort(latestFirst) };
    }

    const outcomes = [
        reads.revise(`${CHATS}/${frame.conversationId}`, change),
        reads.revise(CHATS, changeRow),
    ];
    return outcomes.every(Boolean) ? [] : [CHATS];
}
