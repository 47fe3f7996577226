import assert from "node:assert/strict";
import { MINUTE } from "@goodturn/rules/time";
import { test } from "mocha";
import { joinStreet, startChat } from "../support/members.js";
import { joinAsModerator, reportPost } from "../support/moderation.js";
import { headerOf, inboxOf, kindsOf, subjectsOf, tick } from "../support/notices.js";
import { swapPost } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();

test("a response and an accept are mailed at once, as text and HTML, and a withdrawal is not", async () => {
    const { author, responder, response } = await startChat(server);
    await server.runQueuedJobs();
    await author.act(response, "accept");
    await server.runQueuedJobs();
    await responder.act(response, "withdraw");
    await server.runQueuedJobs();

    assert.deepEqual(subjectsOf(server, author), ["Corner Café proposed a swap"]);
    assert.deepEqual(subjectsOf(server, responder), ["Corner Café accepted your swap proposal"]);
    const [{ text, html }] = inboxOf(server, author);
    for (const part of [text, html]) {
        assert.ok(part.includes("A month of bookkeeping"));
        assert.ok(part.includes(`http://localhost/open/chat/${response.id}`));
        assert.ok(!part.includes(responder.email));
    }
});

test("the first to mark an exchange completed has the other asked by mail, unless they confirm first", async () => {
    const completionMails = async (confirmsFirst) => {
        const { author, responder, response } = await startChat(server);
        await author.act(response, "accept");
        await author.act(response, "complete");
        if (confirmsFirst) await responder.act(response, "complete");
        await server.runQueuedJobs();
        return subjectsOf(server, responder).filter((subject) => subject.includes("complete"));
    };

    assert.deepEqual(await completionMails(false), ["Corner Café marked your exchange as completed"]);
    assert.deepEqual(await completionMails(true), []);
});

test("members' words stay text in the subject and the HTML", async () => {
    const [author, responder] = await joinStreet(server, 2);
    await responder.update({ businessName: "Bits\r\nBcc: all@example.com" });
    await responder.respond(await author.publish(swapPost({ title: "<b>Bold</b> & co" })), '<img src="x">');
    await server.runQueuedJobs();

    const [mail] = inboxOf(server, author);
    assert.equal(mail.subject, "Bits Bcc: all@example.com proposed a swap");
    assert.equal(headerOf(mail, "bcc"), undefined);
    assert.doesNotMatch(mail.html, /<b>|<img/);
    assert.ok(mail.html.includes("&lt;b&gt;Bold&lt;/b&gt; &amp; co"));
});

async function startTalking() {
    const { author, responder, response } = await startChat(server);
    const socket = await author.connect();
    return {
        reader: responder,
        say: (body) => socket.say(response.id, body),
        readUpTo: ({ seq }) => responder.post(`/conversations/${response.id}/read`, { seq }),
        async mailCountAfter(minutes) {
            server.clock.advance(minutes * MINUTE);
            await tick(server);
            return inboxOf(server, responder).length;
        },
    };
}

test("a chat is mailed once after ten minutes unread, without its text, and again only once read", async () => {
    const { reader, say, readUpTo, mailCountAfter } = await startTalking();
    await say("The key is under the mat");
    assert.equal(await mailCountAfter(8), 0);
    await say("By the back door");
    assert.equal(await mailCountAfter(2), 1);
    const last = await say("Are you there?");
    assert.equal(await mailCountAfter(60), 1);

    const [{ subject, text, html }] = inboxOf(server, reader);
    assert.equal(subject, "Corner Café sent you a message");
    assert.doesNotMatch(text + html, /under the mat|back door/);
    assert.deepEqual(await kindsOf(reader), []);

    await readUpTo(last);
    await say("One more thing");
    assert.equal(await mailCountAfter(10), 2);
});

test("the ten minutes run from the oldest message that is still unread", async () => {
    const { say, readUpTo, mailCountAfter } = await startTalking();
    await readUpTo(await say("Read at once"));
    assert.equal(await mailCountAfter(8), 0);
    await say("Left unread");
    assert.equal(await mailCountAfter(3), 0);
    assert.equal(await mailCountAfter(7), 1);
});

test("a chat that is read just before its mail leaves is not mailed", async () => {
    const { say, readUpTo, mailCountAfter } = await startTalking();
    const message = await say("Hello");
    server.clock.advance(10 * MINUTE);
    await server.runJob("notice-unread-chats");
    await readUpTo(message);
    assert.equal(await mailCountAfter(0), 0);
});

test("with the messages toggle off, an unread chat is not mailed", async () => {
    const { reader, say, mailCountAfter } = await startTalking();
    await reader.update({ notifyPrefs: { messages: false } });
    await say("Hello");
    assert.equal(await mailCountAfter(10), 0);
});

test("a new report is mailed only to the moderators who have its toggle on", async () => {
    const onDuty = await joinAsModerator(server);
    const away = await joinAsModerator(server, { notifyPrefs: { reports: false } });
    const [author, reporter] = await joinStreet(server, 2);
    await reportPost(reporter, await author.publish());
    await server.runQueuedJobs();
    assert.deepEqual(subjectsOf(server, onDuty), ["A post has been reported"]);
    assert.deepEqual([inboxOf(server, away), await kindsOf(away)], [[], ["report_received"]]);
});

async function startSubscribed() {
    const chat = await startChat(server);
    await server.runQueuedJobs();
    const [mail] = inboxOf(server, chat.author);
    const link = /^<(\S+)>$/.exec(headerOf(mail, "list-unsubscribe"))[1];
    const readToggles = async () => (await chat.author.get("/members/me")).notifyPrefs;
    return { ...chat, mail, link, url: server.url + new URL(link).pathname, readToggles };
}

test("one POST unsubscribes from one kind of mail, and a link scanner changes nothing", async () => {
    const { author, responder, mail, link, url, readToggles } = await startSubscribed();
    assert.equal(headerOf(mail, "list-unsubscribe-post"), "List-Unsubscribe=One-Click");
    assert.ok(mail.text.includes(link) && mail.html.includes(link));

    await fetch(url, { method: "HEAD" });
    assert.match(await (await fetch(url)).text(), /<form method="post">/);
    const before = await readToggles();
    assert.equal(before.responses, true);

    const multipart = new FormData();
    multipart.set("List-Unsubscribe", "One-Click");
    for (const body of [multipart, new URLSearchParams(multipart)]) {
        assert.equal((await fetch(url, { method: "POST", body, redirect: "error" })).status, 200);
        assert.deepEqual(await readToggles(), { ...before, responses: false });
    }

    await responder.respond(await author.publish());
    await server.runQueuedJobs();
    assert.equal(inboxOf(server, author).length, 1);
    assert.deepEqual(await kindsOf(author), ["response_received", "response_received"]);
});

test("an unsubscribe link serves no other member or toggle", async () => {
    const { author, responder, url, readToggles } = await startSubscribed();
    const before = await readToggles();
    const altered = [
        url.replace(author.id, responder.id),
        url.replace("responses", "messages"),
        url.slice(0, -1),
    ];
    for (const address of altered) {
        for (const method of ["GET", "POST"]) assert.equal((await fetch(address, { method })).status, 404);
    }
    assert.deepEqual(await readToggles(), before);
    assert.deepEqual((await responder.get("/members/me")).notifyPrefs, before);
});

test("a shared link's web page is the same whether or not the post exists", async () => {
    const { post } = await startChat(server);
    const pageAt = async (path) => (await fetch(`${server.url}/open${path}`)).text();
    const page = await pageAt(`/post/${post.id}`);
    assert.ok(page.includes(`href="goodturn:///post/${post.id}"`));
    assert.equal(page.replace(post.id, "none"), await pageAt("/post/none"));

    for (const path of ["", "/"]) assert.match(await pageAt(path), /Join your neighbours/);
    assert.doesNotMatch(await pageAt(`/${encodeURIComponent('"><b>')}`), /<b>/);
});
