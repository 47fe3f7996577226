import { openLocker } from "../../stores/locker";
import { createReads } from "../../stores/reads";
import { COPY_LIMITS, COPY_VERSION, createSavedCopies } from "../../stores/savedCopies";
import { createThreadStore } from "../../stores/threads";
import { createFakePhone } from "../support/app/fakePhone";

let storage;
beforeEach(() => void ({ storage } = createFakePhone().services));

const openShelf = async (owner = "ada") => (await openLocker(storage, owner)).shelf("copies");
const openReads = async (owner) => createReads(createSavedCopies(await openShelf(owner)));

test("copies stay within half of Android's 6 MB in any script, and the oldest go first", async () => {
    const reads = await openReads();
    for (let id = 1; id <= 100; id++) reads.saveRecord(`/posts/${id}`, { text: "茶".repeat(50_000) });

    expect(Buffer.byteLength([...storage.entries].join())).toBeLessThan(3 * 2 ** 20);
    const reopened = await openReads();
    expect(reopened.known("/posts/1")).toBeUndefined();
    expect(reopened.known("/posts/100")).toBeDefined();
});

test("the number of copies and the size of each are bounded", async () => {
    const reads = await openReads();
    for (let id = 1; id <= 1000; id++) reads.saveRecord(`/posts/${id}`, { id });
    expect(storage.entries.size).toBe(COPY_LIMITS.entries);

    reads.saveRecord("/posts/1000", { text: "x".repeat(COPY_LIMITS.charactersEach) });
    expect(reads.known("/posts/1000")).toBeUndefined();
});

test("a copy of another version, or another member, is never shown", async () => {
    await (await openShelf()).put("/posts/1", { version: COPY_VERSION - 1, savedAt: 0, data: {} });
    (await openReads("ben")).saveRecord("/posts/2", {});

    const reads = await openReads();
    expect([reads.known("/posts/1"), reads.known("/posts/2")]).toEqual([undefined, undefined]);
    expect(storage.entries.size).toBe(1);
});

test("a list's row stands in for its record, over an older copy, after a restart too", async () => {
    const reads = await openReads();
    reads.saveRecord("/posts/1", { id: 1, title: "Old", acceptedCount: 2 });
    reads.saveList("feed/all", { path: "/posts?geohash=gcnh", items: [{ id: 1, title: "New" }] });

    expect((await openReads()).known("/posts/1")).toEqual({ id: 1, title: "New", acceptedCount: 2 });
});

test("forgetting a record drops all that lies beneath it, and its rows", async () => {
    const reads = await openReads();
    reads.saveList("/conversations", { path: "/conversations", items: [{ id: 1 }, { id: 12 }] });
    reads.saveRecord("/conversations/1/messages", { messages: [] });
    reads.forget("/conversations/1");

    const reopened = await openReads();
    expect(reopened.known("/conversations").items).toEqual([{ id: 12 }]);
    expect([reopened.known("/conversations/1"), reopened.known("/conversations/1/messages")]).toEqual([
        undefined,
        undefined,
    ]);
});

test("an entry that Android could not read back is refused", async () => {
    await expect((await openShelf()).put("huge", "茶".repeat(700_000))).rejects.toThrow("Too large");
    expect(storage.entries.size).toBe(0);
});

test("a deleted member's saved messages are erased as soon as the list of chats tells of it", async () => {
    const reads = await openReads();
    const threads = createThreadStore({ reads, onConfirmed: () => {} });
    threads.receive({ id: "a", conversationId: 1, seq: 1, senderId: "ada", body: "Mine" });
    threads.receive({ id: "b", conversationId: 1, seq: 2, senderId: "ben", body: "Theirs" });
    const items = [{ id: 1, memberIds: ["ada", null], otherMember: null }];
    reads.saveList("/conversations", { path: "/conversations", items });

    const { messages } = (await openReads()).known("/conversations/1/messages");
    expect(messages).toMatchObject([{ body: "Mine" }, { body: "Deleted member", senderId: null }]);
});
