import assert from "node:assert/strict";
import { test } from "mocha";
import { ROUTES } from "../../server/routes/index.js";
import { FRAME_HANDLERS } from "../../server/socket/frames.js";
import { ANYONE } from "../support/doors/outcomes.js";
import { setScene } from "../support/doors/scene.js";
import { sendExample } from "../support/doors/send.js";
import { DOORS } from "../support/doors/table.js";
import { serverForFile } from "../support/serverForFile.js";
import { storedState } from "../support/storedState.js";

const server = await serverForFile();

const HANDSHAKE_REFUSALS = { 401: "signed_out", 403: "profile_required" };

const withStatus = (status) => async (member) => {
    await server.db.Member.update({ status }, { where: { id: member.id } });
    return () => server.db.Member.update({ status: "active" }, { where: { id: member.id } });
};

// Each returns its own undoing. Only the bare fact is stored, with sessions and responses left live, so that
// a door cannot pass by relying on the tidying that comes with a real block or deletion.
const CONDITIONS = {
    suspended: withStatus("suspended"),
    deleting: withStatus("deleting"),
    async blocked(member, other) {
        const createdAt = server.clock.now();
        const block = await server.db.Block.create({ blockerId: other.id, blockedId: member.id, createdAt });
        return () => block.destroy();
    },
};

async function tryRoute({ route }, caller, example) {
    const { status, text } = await sendExample(server, route, caller.token, example);
    return { outcome: status < 400 ? "ok" : JSON.parse(text).error.code, text };
}

async function tryFrame({ frame: type }, caller, example) {
    const socket = await caller.connect().catch((error) => error);
    if (socket instanceof Error) return { outcome: HANDSHAKE_REFUSALS[socket.message.slice(-3)], text: "" };
    socket.send({ type, ...example });
    const answer = await socket.next((frame) => ["ack", "pong", "error"].includes(frame.type));
    socket.close();
    return { outcome: answer.code ?? "ok", text: JSON.stringify(answer) };
}

/** What no reply to this caller may hold, whether it is a refusal or not. */
function secretsFrom(caller, { author, responder, moderator, home, response, message }, blocker) {
    return [
        caller !== author && [author.email, String(home.lat)],
        caller !== responder && responder.email,
        caller !== author && caller !== responder && [response.id, response.offerText, message.body],
        // Blocking the moderators is no way out of their queue.
        caller !== moderator && blocker && [blocker.id, response.id, message.body],
    ]
        .flat()
        .filter(Boolean);
}

async function prepare(door) {
    const scene = await setScene(server);
    return { scene, example: await door.example(scene) };
}

async function checkCall(door, role, expected, { scene, example }) {
    const caller = scene[role] ?? scene[door.by];
    const other = caller === scene.author ? scene.responder : scene.author;
    const undo = await CONDITIONS[role]?.(caller, other);
    const before = expected !== "ok" && (await storedState(server));

    const { outcome, text } = await (door.route ? tryRoute : tryFrame)(door, caller, example);

    assert.equal(outcome, expected, `The ${role} caller got ${outcome}, not ${expected}: ${text}`);
    if (before) assert.deepEqual(await storedState(server), before);
    const leaks = secretsFrom(caller, scene, role === "blocked" && other).filter(
        (secret) => text.includes(secret) && !JSON.stringify(example).includes(secret),
    );
    assert.deepEqual(leaks, [], `The ${role} caller learnt too much: ${text}`);
    await undo?.();
}

test("every route and frame has a row in test/support/doors/rows", () => {
    const served = [
        ...ROUTES.map(({ method, path }) => `${method} ${path}`),
        ...[...FRAME_HANDLERS.keys()].map((type) => `frame ${type}`),
    ];
    assert.deepEqual(
        served.filter((name) => !DOORS.some((door) => door.name === name)),
        [],
    );
});

for (const door of DOORS) {
    test(`${door.name} admits the ${door.by}, and others as its row says`, async () => {
        const outcomes = { ...door.outcomes, rightful: "ok" };
        let stage = null;
        for (const role of [...Object.keys(ANYONE), "rightful"]) {
            stage ??= await prepare(door);
            await checkCall(door, role, outcomes[role], stage);
            const isUsedUp = outcomes[role] === "ok" && !door.name.startsWith("GET");
            if (isUsedUp) stage = null;
        }
    });
}
