import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { mock } from "node:test";
import { DAY, HOUR } from "@goodturn/rules/time";
import { test } from "mocha";
import { claimPhotos } from "../../server/actions/photos/attach.js";
import { assertRefused } from "../support/caller.js";
import { join, profileOf, signIn, startChat, withProfile } from "../support/members.js";
import { block, joinAsModerator, reportMember, reportPost } from "../support/moderation.js";
import { download, upload } from "../support/photos.js";
import { swapPost } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();

const whoSees = (url, ...callers) =>
    Promise.all(callers.map(async (caller) => (await download(server, caller, url)).status === 200));

async function countFiles(url) {
    const names = await readdir(server.context.settings.PHOTO_STORE, { recursive: true });
    return names.filter((name) => name.includes(url.match(/[0-9a-f-]{36}/)[0])).length;
}

function sweepAfter(wait) {
    server.clock.advance(wait);
    return server.runJob("sweep-photos");
}

async function sendPhoto(member, { id }, url) {
    const socket = await member.connect();
    return socket.say(id, url, { kind: "photo" }).finally(socket.close);
}

test("a post, profile or message takes only its sender's own uploads", async () => {
    const { author, responder, post, response } = await startChat(server);
    const own = await upload(server, author);

    for (const url of ["https://example.com/cat.jpg", await upload(server, responder), `${own}A`]) {
        const photoUrls = [own, url];
        for (const [field, ...call] of [
            ["photoUrls", "POST", "/posts", swapPost({ photoUrls })],
            ["photoUrls", "PATCH", `/posts/${post.id}`, { photoUrls }],
            ["photoUrl", "PUT", "/members/me", profileOf({ photoUrl: url })],
        ]) {
            const { fields, missingPhotos } = await assertRefused(author.request(...call), 400, "invalid");
            assert.deepEqual([Object.keys(fields), missingPhotos], [[field], [url]]);
        }
        assert.deepEqual((await sendPhoto(author, response, url)).missingPhotos, [url]);
    }
    assert.equal((await sendPhoto(author, response, own)).seq, 1);
});

test("an upload is its owner's alone until it is used, also before they have a profile", async () => {
    const [newcomer, neighbour] = [await signIn(server), await joinAsModerator(server)];
    const photoUrl = await upload(server, newcomer);
    assert.deepEqual(await whoSees(photoUrl, newcomer, neighbour), [true, false]);

    const member = await withProfile(newcomer, { photoUrl });
    assert.deepEqual(await whoSees(photoUrl, neighbour), [true]);
    await member.update({ photoUrl: null });
    assert.deepEqual(await whoSees(photoUrl, neighbour), [false]);
});

test("a post's photo is seen by exactly those who see the post", async () => {
    const [moderator, stranger] = [await joinAsModerator(server), await join(server)];
    for (const [change, expected] of [
        [() => {}, [true, true, true]],
        [({ author }) => block(stranger, author), [true, false, true]],
        [({ post }) => moderator.hide(post), [true, false, true]],
        [({ author }) => moderator.suspend(author), [true, false, true]],
        [({ author, post }) => author.delete(`/posts/${post.id}?confirm=true`), [false, false, false]],
    ]) {
        const { author, responder, post } = await startChat(server);
        const url = await upload(server, author);
        await author.patch(`/posts/${post.id}`, { photoUrls: [url] });
        await change({ author, post });

        const viewers = [responder, stranger, moderator];
        const replies = await Promise.all(viewers.map((each) => each.request("GET", `/posts/${post.id}`)));
        assert.deepEqual(
            replies.map(({ status }) => status === 200),
            expected,
        );
        assert.deepEqual(await whoSees(url, ...viewers), expected);
    }
});

test("a moderator sees a chat's photo only while an open report has it attached", async () => {
    const { author, responder, response } = await startChat(server);
    const moderator = await joinAsModerator(server);
    const [attached, other] = [await upload(server, author), await upload(server, author)];
    const { id } = await sendPhoto(author, response, attached);
    await sendPhoto(author, response, other);
    assert.deepEqual(await whoSees(attached, responder, moderator), [true, false]);

    const reply = await upload(server, responder);
    const messageIds = [id, (await sendPhoto(responder, response, reply)).id];
    const report = await reportMember(responder, author, { messageIds });
    assert.deepEqual(await whoSees(reply, moderator), [true]);
    await block(author, moderator);
    assert.deepEqual(await whoSees(attached, moderator), [true]);
    assert.deepEqual(await whoSees(other, moderator), [false]);
    await moderator.decide(report, "dismiss");
    assert.deepEqual(await whoSees(attached, moderator), [false]);
});

test("a reported post's photo outlives the post, for moderators", async () => {
    const [author, reporter, moderator] = [
        await join(server),
        await join(server),
        await joinAsModerator(server),
    ];
    const url = await upload(server, author);
    const post = await author.publish(swapPost({ photoUrls: [url] }));
    await reportPost(reporter, post);
    await author.delete(`/posts/${post.id}`);

    await sweepAfter(2 * DAY);
    assert.deepEqual(await whoSees(url, reporter, moderator), [false, true]);
});

test("the sweep removes an unused upload after a day, and a shared photo only after its last use", async () => {
    const { author, response } = await startChat(server);
    const urls = await Promise.all([1, 2, 3, 4].map(() => upload(server, author)));
    const [, inProfile, inChat, inPosts] = urls;
    await author.update({ photoUrl: inProfile });
    await sendPhoto(author, response, inChat);
    const first = await author.publish(swapPost({ photoUrls: [inPosts] }));
    const again = await author.publish(swapPost({ photoUrls: [inPosts] }));
    const filesLeft = () => Promise.all(urls.map(countFiles));

    await sweepAfter(23 * HOUR);
    assert.deepEqual(await filesLeft(), [2, 2, 2, 2]);
    await author.delete(`/posts/${first.id}`);
    await sweepAfter(2 * HOUR);
    assert.deepEqual(await filesLeft(), [0, 2, 2, 2]);
    await author.delete(`/posts/${again.id}`);
    await sweepAfter(8 * DAY);
    assert.deepEqual(await filesLeft(), [0, 2, 2, 0]);
});

test("the sweep leaves a photo that a publish has claimed but not yet committed", async () => {
    const author = await join(server);
    const url = await upload(server, author);
    server.clock.advance(2 * DAY);
    // Not `db.transaction`, whose guard would take the sweep for a query that forgot it.
    await server.db.sequelize.transaction(async (transaction) => {
        await claimPhotos(server.context, author.id, { field: "photoUrls", urls: [url] }, transaction);
        await sweepAfter(0);
    });
    await sweepAfter(0);
    assert.equal(await countFiles(url), 2);
});

test("an account's files go with it, even if the store is down at first", async () => {
    const member = await join(server);
    const photoUrl = await upload(server, member);
    await member.update({ photoUrl });
    await server.db.Account.destroy({ where: { id: member.id } });

    mock.method(server.context.photoStore, "remove", () => Promise.reject(new Error("Down")));
    await assert.rejects(sweepAfter(0));
    mock.restoreAll();
    await sweepAfter(0);
    assert.equal(await countFiles(photoUrl), 0);
    assert.equal(await server.db.Photo.count({ where: { url: photoUrl } }), 0);
});
