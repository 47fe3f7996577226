import assert from "node:assert/strict";
import { DAY } from "@goodturn/rules/time";
import * as fc from "fast-check";
import { test } from "mocha";
import { joinStreet } from "../support/members.js";
import { helpPost, itemPost, swapPost } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();
const [author, ...neighbours] = await joinStreet(server, 6);

const KINDS = [
    { limit: 1, build: () => swapPost() },
    { limit: 1, build: () => itemPost() },
    { limit: 3, build: () => helpPost(server.clock.now()) },
];

async function postWithResponses(fields) {
    const post = await author.publish(fields);
    return { post, responses: await Promise.all(neighbours.map((neighbour) => neighbour.respond(post))) };
}

const patch = (member, path, action) => member.request("PATCH", path, { action });

test("of four help offers accepted at the same moment, exactly three succeed", async () => {
    const { responses } = await postWithResponses(helpPost(server.clock.now()));
    const replies = await Promise.all(
        responses.slice(0, 4).map(({ id }) => patch(author, `/responses/${id}`, "accept")),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 200, 403]);
});

const anyStep = fc.record({
    action: fc.oneof(
        { weight: 3, arbitrary: fc.constant("accept") },
        {
            weight: 1,
            arbitrary: fc.constantFrom("decline", "withdraw", "complete", "reopen", "close", "respond"),
        },
    ),
    who: fc.nat(neighbours.length - 1),
});

function take({ action, who }, { post, responses }) {
    const responsePath = `/responses/${responses[who].id}`;
    switch (action) {
        case "respond":
            return [
                neighbours[who].request("POST", `/posts/${post.id}/responses`, { offerText: "Once more" }),
            ];
        case "reopen":
        case "close":
            return [patch(author, `/posts/${post.id}`, action)];
        case "complete":
            return [author, neighbours[who]].map((party) => patch(party, responsePath, action));
        default:
            return [patch(action === "withdraw" ? neighbours[who] : author, responsePath, action)];
    }
}

test("no order of concurrent actions breaks an accept limit", () =>
    fc.assert(
        fc.asyncProperty(
            fc.constantFrom(...KINDS),
            fc.array(anyStep, { minLength: 6, maxLength: 12 }),
            async ({ limit, build }, steps) => {
                server.clock.advance(DAY);
                const deal = await postWithResponses(build());
                const replies = await Promise.all(steps.flatMap((step) => take(step, deal)));
                assert.deepEqual(
                    replies.filter(({ status }) => status >= 500),
                    [],
                );

                const responses = await author.getAll(`/posts/${deal.post.id}/responses`);
                const count = (wanted) => responses.filter(({ state }) => state === wanted).length;
                const { post } = responses[0];
                assert.ok(count("accepted") + count("completed") <= limit);
                assert.deepEqual(
                    [post.acceptedCount, post.pendingCount],
                    [count("accepted"), count("pending")],
                );
                assert.ok(post.state !== "matched" || count("accepted") > 0);
                assert.ok(post.state !== "closed" || count("pending") === 0);
            },
        ),
        { seed: 20270107, numRuns: 25 },
    ));
