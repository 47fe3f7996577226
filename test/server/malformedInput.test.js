import assert from "node:assert/strict";
import * as fc from "fast-check";
import { test } from "mocha";
import { ROUTES } from "../../server/routes/index.js";
import { mangledJson, mangledRequest } from "../support/doors/mangle.js";
import { setScene } from "../support/doors/scene.js";
import { sendExample } from "../support/doors/send.js";
import { DOORS } from "../support/doors/table.js";
import { serverForFile } from "../support/serverForFile.js";
import { storedState } from "../support/storedState.js";

const TOTAL_CALLS = 10_000;
const SEED = 2027;
const CALLS_AT_ONCE = 8;
const FRAME_TOO_BIG = 1009;

// A network's limit counts malformed calls too, and would turn most of these away unread.
const server = await serverForFile({ routes: ROUTES.map(({ networkLimit, ...route }) => route) });

const brief = (value) => JSON.stringify(value).slice(0, 400);

async function sendRequests({ door, caller, example }, changes) {
    const waiting = changes.values();
    const misses = [];
    async function sendInTurn() {
        for (const change of waiting) {
            const { status, text } = await sendExample(server, door.route, caller.token, {
                ...example,
                ...change,
            });
            // A path that ends in a wildcard has no wrong value.
            const isRefused = status >= 400 || door.route.includes("*");
            if (!isRefused || status >= 500) misses.push(`${brief(change)} got ${status}: ${brief(text)}`);
        }
    }
    await Promise.all(Array.from({ length: CALLS_AT_ONCE }, sendInTurn));
    assert.deepEqual(misses, []);
}

async function sendFrames({ caller }, frames) {
    let socket = await caller.connect();
    for (const frame of frames) {
        socket.send(frame);
        const answer = await Promise.race([socket.next(() => true), socket.closed]);
        if (answer === FRAME_TOO_BIG) socket = await caller.connect();
        else assert.equal(answer.code, "invalid", `${brief(frame)} got ${brief(answer)}`);
    }
    await socket.settle();
}

const targets = [];
for (const door of DOORS) {
    const scene = await setScene(server);
    const example = await door.example(scene);
    const mangled = door.route ? mangledRequest(example) : mangledJson({ type: door.frame, ...example });
    // A body can go wrong in many more ways than a path or a query.
    const share = door.frame || example.body ? 5 : 1;
    if (mangled) targets.push({ door, caller: scene[door.by], example, mangled, share });
}
const allShares = targets.reduce((sum, { share }) => sum + share, 0);

for (const [index, target] of targets.entries()) {
    const { door, caller, example, mangled, share } = target;
    const numRuns = Math.ceil((TOTAL_CALLS * share) / allShares);

    test(`${door.name} refuses ${numRuns} malformed calls and stores nothing`, async () => {
        const before = await storedState(server);
        const calls = fc.sample(mangled, { seed: SEED + index, numRuns });
        await (door.route ? sendRequests : sendFrames)(target, calls);
        assert.deepEqual(await storedState(server), before);

        // The untouched example still works, so each refusal was for what had been spoilt.
        if (door.route)
            assert.ok((await sendExample(server, door.route, caller.token, example)).status < 400);
    });
}
