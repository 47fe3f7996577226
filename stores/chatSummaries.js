import { previewOf } from "@goodturn/rules/messages";

const CHATS = "/conversations";

/** The last message that the chat's unread count takes in. */
const countedSeqOf = (chat) => chat.countedSeq ?? chat.lastSeq;

/** What each type of frame makes of its chat. Frames from two servers can arrive out of order. */
const CHANGES = {
    message: (chat, frame) =>
        frame.seq > chat.lastSeq
            ? {
                  ...chat,
                  lastMessage: previewOf(frame),
                  lastAt: frame.sentAt,
                  lastSeq: frame.seq,
                  countedSeq: countedSeqOf(chat),
              }
            : chat,
    unread(chat, { count, lastSeq }) {
        // Between two messages, the count only falls.
        const isLater = lastSeq === countedSeqOf(chat) ? count < chat.unread : lastSeq > countedSeqOf(chat);
        return isLater ? { ...chat, unread: count, countedSeq: lastSeq } : chat;
    },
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
