import assert from "node:assert/strict";
import { STANDARD_REASONS } from "@goodturn/rules/moderation";
import { MINUTE } from "@goodturn/rules/time";
import { test } from "mocha";
import { assertRefused } from "../support/caller.js";
import { joinStreet, startChat } from "../support/members.js";
import { block, joinAsModerator, reportMember, reportPost } from "../support/moderation.js";
import { headerOf, inboxOf, subjectsOf, tick } from "../support/notices.js";
import { idsOf } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();
const moderator = await joinAsModerator(server, { displayName: "Ruth" });

const tryToDecide = (judge, { id }, action) =>
    judge.request("PATCH", `/moderation/reports/${id}`, { action });
const isOnList = async (list, { id }) => idsOf(await moderator.getAll(`/moderation/${list}`)).includes(id);
const logAbout = async ({ id }) =>
    (await moderator.getAll("/moderation/log")).filter(({ subject }) => subject?.id === id);

test("a moderator's Hide outlasts a dismissal, until Unhide, and each step is logged", async () => {
    const { author, responder, post } = await startChat(server);
    await moderator.hide(post, "No alcohol, please.");
    const reasonFor = async (reader) => (await reader.get(`/posts/${post.id}`)).hiddenReason;
    assert.deepEqual([await reasonFor(author), await reasonFor(responder)], ["No alcohol, please.", null]);
    server.clock.advance(MINUTE);
    await moderator.decide(await reportPost(responder, post), "dismiss");
    assert.deepEqual([await responder.feed(), await isOnList("hidden-posts", post)], [[], true]);

    server.clock.advance(MINUTE);
    await moderator.delete(`/moderation/hidden-posts/${post.id}`);
    assert.deepEqual(
        [idsOf(await responder.feed()), await isOnList("hidden-posts", post)],
        [[post.id], false],
    );

    assert.deepEqual(
        (await logAbout(author)).map((entry) => [entry.action, entry.moderator.displayName, entry.post.id]),
        ["unhide", "dismiss", "hide"].map((action) => [action, "Ruth", post.id]),
    );
    const [restored, hidden] = await author.getAll("/notices");
    assert.deepEqual([restored.kind, hidden.kind], ["post_restored", "post_hidden"]);
    assert.match(hidden.body, /No alcohol, please\./);
});

test("a suspended member is told why and whom to contact, at once, until it is lifted", async () => {
    const { author, responder, post, response } = await startChat(server);
    const socket = await author.connect();
    await block(author, moderator);
    await socket.next("member");
    await moderator.suspend(author, "Asking for deposits.");

    await socket.next("member");
    const { status, suspension } = await author.get("/members/me");
    assert.deepEqual(
        [status, suspension.reason, suspension.contactEmail],
        ["suspended", "Asking for deposits.", "help@goodturn.test"],
    );
    assert.ok((await author.getAll("/notices")).some(({ body }) => body === "Asking for deposits."));
    assert.equal((await socket.say(response.id, "Hello")).code, "suspended");
    assert.deepEqual([await responder.feed(), await isOnList("suspensions", author)], [[], true]);

    await moderator.delete(`/moderation/suspensions/${author.id}`);
    assert.equal((await author.get("/members/me")).suspension, null);
    assert.equal((await socket.say(response.id, "Hello")).type, "ack");
    assert.deepEqual(
        [idsOf(await responder.feed()), await isOnList("suspensions", author)],
        [[post.id], false],
    );
});

test("a suspension and its lifting are e-mailed, with no way to turn that off", async () => {
    const [member] = await joinStreet(server, 1);
    await moderator.suspend(member, "Asking for deposits.");
    await tick(server);
    await moderator.delete(`/moderation/suspensions/${member.id}`);
    await tick(server);

    assert.deepEqual(subjectsOf(server, member), [
        "Your account is suspended",
        "Your suspension has been lifted",
    ]);
    const [mail] = inboxOf(server, member);
    assert.match(mail.text, /Asking for deposits\..*write to help@goodturn\.test/s);
    assert.doesNotMatch(mail.text + mail.html, /Ruth|Unsubscribe|undefined/);
    assert.equal(headerOf(mail, "list-unsubscribe"), undefined);
});

test("whoever waits on a suspended member learns at once that no reply can come", async () => {
    const { author, responder, response } = await startChat(server);
    const socket = await author.connect();
    await moderator.suspend(responder);

    await socket.next("member");
    assert.deepEqual((await author.get(`/conversations/${response.id}`)).response.silentIds, [responder.id]);
    assert.deepEqual((await author.act(response, "decline")).silentIds, []);
});

test("a moderator can suspend with no report, once, and only moderators see it on the card", async () => {
    const [member, neighbour] = await joinStreet(server, 2);
    const suspend = ({ id }, reason) => moderator.request("PUT", `/moderation/suspensions/${id}`, { reason });
    assert.equal((await suspend(member, "Deposits.")).body.status, "suspended");
    await suspend(member, "A repeat.");

    const reasonFor = async (reader) => (await reader.get(`/members/${member.id}`)).suspensionReason;
    assert.deepEqual([await reasonFor(moderator), await reasonFor(neighbour)], ["Deposits.", undefined]);
    assert.equal((await logAbout(member)).length, 1);
    await assertRefused(suspend(moderator), 403, "not_allowed");
});

test("a post whose reports led to a suspension stays hidden after it", async () => {
    const [author, ...reporters] = await joinStreet(server, 4);
    const post = await author.publish();
    for (const reporter of reporters) await reportPost(reporter, post);
    await moderator.decide(await moderator.caseOn(post), "suspend");
    assert.equal((await author.get("/members/me")).suspension.reason, STANDARD_REASONS.spam);

    await moderator.delete(`/moderation/suspensions/${author.id}`);
    assert.deepEqual([await reporters[0].feed(), await moderator.caseOn(post)], [[], undefined]);
});

test("unhiding a post that reports hid dismisses them", async () => {
    const [author, latecomer, ...reporters] = await joinStreet(server, 5);
    const post = await author.publish();
    for (const reporter of reporters) await reportPost(reporter, post);
    await moderator.delete(`/moderation/hidden-posts/${post.id}`);

    await reportPost(latecomer, post);
    assert.deepEqual(idsOf(await latecomer.feed()), [post.id]);
});

test("of two moderators who disagree at the same moment, one is told it is decided", async () => {
    const colleague = await joinAsModerator(server);
    const { author, responder, post } = await startChat(server);
    const report = await reportPost(responder, post);

    const replies = await Promise.all([
        tryToDecide(moderator, report, "hide"),
        tryToDecide(colleague, report, "dismiss"),
    ]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
    assert.equal((await logAbout(author)).length, 1);
});

test("a member cannot be hidden, and a moderator neither sees nor decides a report about themselves", async () => {
    const [reporter] = await joinStreet(server, 1);
    const colleague = await joinAsModerator(server);
    const report = await reportMember(reporter, colleague);

    assert.deepEqual(
        [await colleague.caseOn(colleague), await colleague.getAll("/notices")],
        [undefined, []],
    );
    await assertRefused(tryToDecide(colleague, report, "dismiss"), 403, "not_allowed");
    await assertRefused(tryToDecide(moderator, report, "hide"), 409, "wrong_state");
});

test("suspending a member who is leaving, or lifting it, does not bring them back", async () => {
    const [reporter, leaver] = await joinStreet(server, 2);
    const report = await reportMember(reporter, leaver);
    const row = await (await server.db.Member.findByPk(leaver.id)).update({ status: "deleting" });

    await moderator.decide(report, "suspend");
    assert.deepEqual([(await row.reload()).status, Boolean(row.suspendedAt)], ["deleting", true]);
    await moderator.delete(`/moderation/suspensions/${leaver.id}`);
    assert.equal((await row.reload()).status, "deleting");
});

test("moderators get one mail for a newly reported post, and none once it is decided", async () => {
    const colleague = await joinAsModerator(server);
    const [author, ...reporters] = await joinStreet(server, 3);
    const [waiting, decided] = [await author.publish(), await author.publish()];
    for (const reporter of reporters) await reportPost(reporter, waiting);
    await moderator.decide(await reportPost(reporters[0], decided), "dismiss");
    await server.runQueuedJobs();

    const mails = server
        .mailsTo(colleague.email)
        .filter(({ subject }) => subject === "A post has been reported");
    assert.equal(mails.length, 1);
    assert.match(mails[0].text, /\/screens\/moderation/);
});
