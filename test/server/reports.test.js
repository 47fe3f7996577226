import assert from "node:assert/strict";
import { REPORTS_A_DAY } from "@goodturn/rules/reports";
import { MINUTE } from "@goodturn/rules/time";
import { test } from "mocha";
import { assertRefused } from "../support/caller.js";
import { joinStreet, startChat } from "../support/members.js";
import { block, joinAsModerator, reportMember, reportOn, reportPost } from "../support/moderation.js";
import { idsOf, itemPost, swapPost } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();
const moderator = await joinAsModerator(server);

async function postAmongNeighbours(count) {
    const [author, ...neighbours] = await joinStreet(server, count + 1);
    const post = await author.publish();
    const stateNow = async () => (await author.get(`/posts/${post.id}`)).state;
    return { author, neighbours, post, stateNow };
}

const allReport = (members, post) => Promise.all(members.map((member) => reportPost(member, post)));

test("three reports at once hide a post and put it in the queue as one item", async () => {
    const { neighbours, post, stateNow } = await postAmongNeighbours(4);
    const [responder, ...reporters] = neighbours;
    await responder.respond(post);
    const reports = await allReport(reporters, post);

    assert.equal(await stateNow(), "hidden");
    assert.deepEqual(await responder.feed(), []);
    for (const viewer of [responder, moderator])
        assert.equal((await viewer.get(`/posts/${post.id}`)).state, "hidden");
    await assertRefused(reporters[0].request("GET", `/posts/${post.id}`), 404, "not_found");

    const queued = (await moderator.getAll("/moderation/reports?limit=1")).filter(
        ({ targetId }) => targetId === post.id,
    );
    assert.deepEqual(
        queued.map((item) => idsOf(item.reports).sort()),
        [idsOf(reports).sort()],
    );
    assert.deepEqual(await reportPost(reporters[0], post), reports[0]);
});

test("repeats, the author and a suspended member do not count towards hiding", async () => {
    const { author, neighbours, post, stateNow } = await postAmongNeighbours(4);
    const [first, second, suspended, third] = neighbours;
    await moderator.suspend(suspended);

    const [report, repeat] = await allReport([first, first, second, author, suspended], post);
    assert.deepEqual(repeat, report);
    assert.equal(await stateNow(), "open");

    await reportPost(third, post);
    assert.equal(await stateNow(), "hidden");
});

test("a dismissal lifts the hiding, and the same reporters count again only after an edit", async () => {
    const { author, neighbours, post, stateNow } = await postAmongNeighbours(3);
    const reports = await allReport(neighbours, post);
    await moderator.decide(reports[1], "dismiss");

    assert.deepEqual(idsOf(await allReport(neighbours, post)), idsOf(reports));
    assert.deepEqual([await stateNow(), await moderator.caseOn(post)], ["open", undefined]);

    server.clock.advance(MINUTE);
    await author.patch(`/posts/${post.id}`, { title: "Cheap watches" });
    await allReport(neighbours, post);
    assert.equal(await stateNow(), "hidden");
});

test("the evidence outlives an edit and a deletion", async () => {
    const { author, neighbours, post } = await postAmongNeighbours(1);
    await reportPost(neighbours[0], post, { note: " Posted every day " });
    await author.patch(`/posts/${post.id}`, { description: "Nothing to see here." });
    await author.delete(`/posts/${post.id}`);

    const { reports, post: current } = await moderator.caseOn(post);
    assert.deepEqual(
        [reports[0].evidence.description, reports[0].note, current.isDeleted],
        [post.description, "Posted every day", true],
    );
});

test("a member can be reported after a block, and moderators see only the attached messages", async () => {
    const { author, responder, response } = await startChat(server);
    const socket = await responder.connect();
    const acks = [];
    for (const body of ["Hello", "Pay me first", "Or else"]) acks.push(await socket.say(response.id, body));
    await block(responder, author);
    const attached = async () =>
        (await moderator.caseOn(responder)).reports[0].messages.map(({ body }) => body);

    const report = await reportMember(author, responder, { messageIds: [acks[1].id] });
    assert.deepEqual(await attached(), ["Pay me first"]);
    assert.equal("evidence" in report, false);

    assert.deepEqual(await reportMember(author, responder, { messageIds: idsOf(acks.slice(1)) }), report);
    assert.deepEqual(await attached(), ["Pay me first", "Or else"]);
});

test("messages from another chat, and a report on oneself, are refused", async () => {
    const { author, responder, response } = await startChat(server);
    const { id } = await (await responder.connect()).say(response.id, "Hello");
    const send = (report) => author.request("POST", "/reports", report);

    await assertRefused(send(reportOn("member", moderator, { messageIds: [id] })), 400, "invalid");
    await assertRefused(send(reportOn("member", author)), 403, "not_allowed");
});

test("reports are limited by the day, and a repeat is free", async () => {
    const [reporter, other] = await joinStreet(server, 2);
    const post = await other.publish();
    for (let count = 1; count < REPORTS_A_DAY.max; count += 1) {
        await moderator.decide(await reportMember(reporter, other), "dismiss");
    }
    const last = await reportMember(reporter, other);

    await assertRefused(reporter.request("POST", "/reports", reportOn("post", post)), 429, "rate_limited");
    assert.deepEqual(await reportMember(reporter, other), last);
});

test("doubtful words queue a post once, without refusing it or counting as a reporter", async () => {
    const { author, neighbours, post, stateNow } = await postAmongNeighbours(2);
    await author.patch(`/posts/${post.id}`, { wantText: "Anything but sh1t coffee" });
    const [finding] = (await moderator.caseOn(post)).reports;
    assert.deepEqual([finding.reporter, finding.note], [null, "Possible match for: shit"]);

    await allReport(neighbours, post);
    assert.equal(await stateNow(), "open");

    await moderator.decide(finding, "dismiss");
    await author.patch(`/posts/${post.id}`, { title: "Tea for bookkeeping" });
    assert.equal(await moderator.caseOn(post), undefined);

    assert.ok(await moderator.caseOn(await author.publish(swapPost({ title: "Fucking printer" }))));
});

test("the everyday words of shops and kitchens are not doubtful", async () => {
    const [author] = await joinStreet(server, 1);
    const description =
        "Assorted cocktail glasses, Cumin, shiitake, rapeseed oil and a stopcock, in Scunthorpe.";
    assert.equal(await moderator.caseOn(await author.publish(itemPost({ description }))), undefined);
});
