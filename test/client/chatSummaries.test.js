import * as fc from "fast-check";
import { reviseChatSummary } from "../../stores/chatSummaries";

const EMPTY_CHAT = { id: "chat", lastMessage: "", lastSeq: 0, unread: 0 };

/** The frames that the server pushes for these events, and the chat as it then stands there. */
function play(events) {
    let { lastMessage, lastSeq, unread } = EMPTY_CHAT;
    const frames = [];
    for (const event of events) {
        if (event === "read") unread = Math.max(0, unread - 1);
        else {
            lastSeq += 1;
            lastMessage = `Message ${lastSeq}`;
            frames.push({ type: "message", kind: "text", body: lastMessage, seq: lastSeq });
        }
        if (event === "received") unread += 1;
        if (event !== "sent") frames.push({ type: "unread", count: unread, lastSeq });
    }
    return { frames, onServer: { lastMessage, lastSeq, unread } };
}

function rowAfter(frames) {
    const known = { "/conversations": { items: [EMPTY_CHAT] }, "/conversations/chat": EMPTY_CHAT };
    const reads = { revise: (path, change) => (known[path] = change(known[path])) };
    for (const frame of frames) reviseChatSummary(reads, { ...frame, conversationId: EMPTY_CHAT.id });
    return known["/conversations"].items[0];
}

test("a chat's row ends as the server has it, in whatever order the frames arrive", () => {
    const histories = fc
        .array(fc.constantFrom("received", "sent", "read"))
        .map(play)
        .chain(({ frames, onServer }) =>
            fc.tuple(fc.shuffledSubarray(frames, { minLength: frames.length }), fc.constant(onServer)),
        );

    fc.assert(
        fc.property(histories, ([frames, onServer]) => expect(rowAfter(frames)).toMatchObject(onServer)),
        { seed: 1, numRuns: 300 },
    );
});
