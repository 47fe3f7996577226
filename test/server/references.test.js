import assert from "node:assert/strict";
import { DAY } from "@goodturn/rules/time";
import { test } from "mocha";
import { assertRefused } from "../support/caller.js";
import { acceptedChat, complete, dealAndRefer, partOf, refer } from "../support/exchanges.js";
import { joinStreet } from "../support/members.js";
import { block, joinAsModerator, reportOn } from "../support/moderation.js";
import { kindsOf } from "../support/notices.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();

const sentencesOn = async (subject, viewer = subject) =>
    (await viewer.getAll(`/members/${subject.id}/references`)).map(({ sentence }) => sentence);
const recordOf = (member) => member.get(`/members/${member.id}/track-record`);
const tryReference = (member, chat) =>
    member.request("PUT", partOf(chat, "reference"), { wouldDealAgain: false, sentence: "Second thoughts." });

test("neither reference can be read, by any route, until both are in", async () => {
    const chat = await acceptedChat(server);
    const { author, responder } = chat;
    await assertRefused(tryReference(author, chat), 409, "wrong_state");
    await complete(chat);
    await refer(author, chat, true, "A first draft.");
    const { ownReference } = await refer(author, chat, false, "Came late.");

    assert.deepEqual(await sentencesOn(responder), []);
    assert.equal((await recordOf(responder)).referenceCount, 0);
    for (const path of [partOf(chat, "exchange"), "/notices", "/members/me/export"]) {
        assert.doesNotMatch(JSON.stringify(await responder.get(path)), /Came late/);
    }
    await assertRefused(
        responder.request("POST", "/reports", reportOn("reference", ownReference)),
        404,
        "not_found",
    );

    assert.equal((await refer(responder, chat, true, "Good coffee.")).otherReference.sentence, "Came late.");
    assert.deepEqual(
        [await sentencesOn(author), await sentencesOn(responder)],
        [["Good coffee."], ["Came late."]],
    );
    await assertRefused(tryReference(responder, chat), 409, "wrong_state");
});

test("a lone reference shows after 14 days, when it is too late to answer it", async () => {
    const chat = await complete(await acceptedChat(server));
    await refer(chat.author, chat, false, "Came late.");
    server.clock.advance(13 * DAY);
    assert.deepEqual(await sentencesOn(chat.responder), []);
    server.clock.advance(DAY);
    assert.deepEqual(await sentencesOn(chat.responder), ["Came late."]);
    await assertRefused(tryReference(chat.responder, chat), 409, "wrong_state");
});

test("repeat deals count once, and blocking a critic leaves the score alone", async () => {
    const [ada, friend, critic] = await joinStreet(server, 3);
    for (const sentence of ["Good.", "Better.", "Best."]) await dealAndRefer(ada, friend, true, sentence);
    await dealAndRefer(ada, critic, false, "Never again.");
    const record = { exchangeCount: 4, partnerCount: 2, referenceCount: 2, wouldDealAgainCount: 1 };
    assert.deepEqual(await recordOf(ada), record);

    await block(ada, critic);
    assert.deepEqual(await recordOf(ada), record);
    assert.deepEqual(await sentencesOn(ada), ["Best."]);
    assert.deepEqual(await sentencesOn(ada, friend), ["Never again.", "Best."]);
});

test("a reported reference is hidden, and unhidden, only by a moderator whom it is not about", async () => {
    const [subject, moderator] = [await joinAsModerator(server), await joinAsModerator(server)];
    const [critic, ...friends] = await joinStreet(server, 3);
    const reference = await dealAndRefer(subject, critic, false, "A crook.");
    for (const member of [subject, ...friends])
        await member.post("/reports", reportOn("reference", reference));
    assert.deepEqual(await sentencesOn(subject), ["A crook."]);

    const report = await moderator.caseOn(reference);
    assert.deepEqual(report.reports[0].evidence, { wouldDealAgain: false, sentence: "A crook." });
    await assertRefused(
        subject.request("PATCH", `/moderation/reports/${report.id}`, { action: "hide" }),
        403,
        "not_allowed",
    );
    await moderator.decide(report, "hide");
    assert.deepEqual([await sentencesOn(subject), (await recordOf(subject)).referenceCount], [[], 0]);
    assert.equal((await kindsOf(critic))[0], "reference_hidden");

    const list = "/moderation/hidden-references";
    const [hidden] = await moderator.getAll(list);
    assert.deepEqual(
        [hidden.sentence, hidden.author.id, hidden.subject.id],
        ["A crook.", critic.id, subject.id],
    );
    await assertRefused(subject.request("DELETE", `${list}/${hidden.id}`), 403, "not_allowed");
    await moderator.delete(`${list}/${hidden.id}`);
    assert.deepEqual([await sentencesOn(subject), await moderator.getAll(list)], [["A crook."], []]);
    assert.ok((await kindsOf(critic)).includes("reference_restored"));
});
