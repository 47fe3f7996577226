import { act } from "@testing-library/react-native";
import { useAccount } from "../../context/StoresContext";
import { useAction } from "../../hooks/useAction";
import { useFeed } from "../../hooks/useFeed";
import { useMember } from "../../hooks/useMember";
import { usePagedList } from "../../hooks/usePagedList";
import { useServerData } from "../../hooks/useServerData";
import { useSession } from "../../hooks/useSession";
import { loseNextReply } from "../support/app/lostReply";
import { apiError, createMemoryServer, openHook, passTime } from "../support/app/openApp";
import { postFields } from "../support/memory/neighbours";

let server, ada;

beforeEach(() => {
    server = createMemoryServer();
    ada = server.addMember();
});

const usePublish = () => useAction((send, fields) => send("POST", "/posts", postFields(fields)));
const writes = () => server.requests.filter(({ method }) => method === "POST");

describe("useAction", () => {
    test("keeps its key until the server has answered, and reports field errors", async () => {
        const publish = await openHook(server, usePublish, { as: ada });
        const recover = server.reply("POST /posts", apiError("unreachable"));
        await act(() => publish.current.run());
        expect(publish.current.error.code).toBe("unreachable");
        recover();
        await act(() => publish.current.run());
        await act(() => publish.current.run({ title: "No" }));

        const [first, retry, next] = writes().map(({ idempotencyKey }) => idempotencyKey);
        expect(retry).toBe(first);
        expect(next).not.toBe(first);
        expect(publish.current.error.fields).toEqual({ title: "Use at least 5 characters." });
    });

    test("gives a different create its own key, while the first is still unanswered", async () => {
        const publish = await openHook(server, usePublish, { as: ada });
        loseNextReply(server);
        for (const title of ["First post", "Second post", "First post"])
            await act(() => publish.current.run({ title }));

        expect(server.db.posts).toMatchObject([{ title: "Second post" }, { title: "First post" }]);
    });

    test("joins a double press, runs a different write after it, and refreshes open lists", async () => {
        const useBoth = () => ({ publish: usePublish(), own: usePagedList("/members/me/posts") });
        const hooks = await openHook(server, useBoth, { as: ada });
        const titles = ["First post", "First post", "Second post"];
        await act(() => Promise.all(titles.map((title) => hooks.current.publish.run({ title }))));
        await passTime();

        expect(hooks.current.own.items).toMatchObject([{ title: "Second post" }, { title: "First post" }]);
        expect(hooks.current.publish.isBusy).toBe(false);
    });
});

test.each([
    ["usePagedList", usePagedList, "/members/me/posts"],
    ["useFeed", useFeed, "all"],
])("%s pages, and a change keeps its length and its unchanged rows", async (_, useList, argument) => {
    const [oldest] = Array.from({ length: 70 }, () => ada.post());
    const list = await openHook(server, () => useList(argument), { as: ada });
    for (const length of [30, 60, 70]) {
        expect(list.current.items).toHaveLength(length);
        await act(() => list.current.loadMore());
    }
    const [newest] = list.current.items;

    ada.request("PATCH", `/posts/${oldest.id}`, { title: "Edited since" });
    await passTime();
    expect(list.current.items[69].title).toBe("Edited since");
    expect(list.current.items[0]).toBe(newest);
});

test("useFeed narrows to a new radius before the server answers, and widens when it does", async () => {
    server.addMember({ lat: ada.lat + 0.018 }).post({ title: "Two km away" });
    server.addMember({ lat: ada.lat + 0.036 }).post({ title: "Four km away" });
    const hooks = await openHook(server, () => ({ ...useSession(), ...useFeed("all") }), { as: ada });
    expect(hooks.current.items).toMatchObject([{ title: "Two km away" }]);

    const recover = server.reply("GET /posts", new Promise(() => {}));
    await act(() => hooks.current.saveProfile({ radiusKm: 1 }));
    expect(hooks.current.items).toEqual([]);
    recover();
    await act(() => hooks.current.saveProfile({ radiusKm: 5 }));
    expect(hooks.current.items).toHaveLength(2);
});

test("useServerData does not bring a refused record back when a later read fails", async () => {
    const { id } = ada.post();
    const post = await openHook(server, () => useServerData(`/posts/${id}`), { as: ada });
    expect(post.current.data).toMatchObject({ id });

    for (const code of ["not_found", "unreachable"]) {
        server.reply("GET /posts/:id", apiError(code));
        await act(() => post.current.refresh());
        expect(post.current).toMatchObject({ data: undefined, error: { code: "not_found" } });
    }
});

test.each([
    ["in order", [0, 1]],
    ["out of order", [1, 0]],
])("useMember takes the later of two reads answered %s", async (_, order) => {
    const hooks = await openHook(server, () => ({ ...useAccount(), member: useMember() }), { as: ada });
    const record = ada.request("GET", "/members/me");
    const answers = [5, 10].map((radiusKm) => {
        let deliver;
        server.reply("GET /members/me", new Promise((resolve) => (deliver = resolve)));
        hooks.current.reads.markStale(["/members/me"]);
        return async () => deliver({ ...record, radiusKm });
    });

    for (const index of order) await act(answers[index]);
    expect(hooks.current.member.radiusKm).toBe(10);
});
