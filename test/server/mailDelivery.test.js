import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { mock } from "node:test";
import { MAILS_A_DAY } from "@goodturn/rules/notices";
import { DAY, HOUR, MINUTE } from "@goodturn/rules/time";
import { after, test } from "mocha";
import { startMailCatcher } from "../../dev/server/mailCatcher.js";
import { recordNotices } from "../../server/actions/notices/record.js";
import { CLAIM_TIME, sendDueMail } from "../../server/actions/notices/sendMail.js";
import { createSmtpMailer } from "../../server/adapters/smtpMailer.js";
import { JOBS } from "../../server/jobs/index.js";
import { createLog } from "../../server/log.js";
import { joinStreet, startChat } from "../support/members.js";
import { block } from "../support/moderation.js";
import { inboxOf, kindsOf, subjectsOf, tick, urgentPost } from "../support/notices.js";
import { foodPost } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile({ log: createLog({ level: "silent" }) });

/** A second SMTP listener, with a real mailer that sends to it. `hooks` are smtp-server's. */
async function startRelay(hooks, urlOf = (port) => `smtp://127.0.0.1:${port}`) {
    const relay = await startMailCatcher(hooks);
    const mailer = createSmtpMailer({ ...server.context.settings, SMTP_URL: urlOf(relay.port) });
    after(() => Promise.all([mailer.close(), relay.stop()]));
    return { ...relay, mailer, sendDueMail: () => sendDueMail({ ...server.context, mailer }) };
}

/** An author with this many mails waiting. */
async function startBacklog(count) {
    const { author, responder, post, response } = await startChat(server);
    const ids = { memberId: author.id, actorId: responder.id, postId: post.id, responseId: response.id };
    const more = Array(count - 1).fill({ ...ids, kind: "response_received" });
    await server.db.transaction((transaction) => recordNotices(server.context, more, transaction));
    return author;
}

const suspend = ({ id }) => server.db.Member.update({ status: "suspended" }, { where: { id } });

const SECOND_THOUGHTS = {
    "the toggle is turned off": ({ neighbour }) => neighbour.update({ notifyPrefs: { nearbyHelp: false } }),
    "the reader blocks the author": ({ author, neighbour }) => block(neighbour, author),
    "the author blocks the reader": ({ author, neighbour }) => block(author, neighbour),
    "the author is suspended": ({ author }) => suspend(author),
    "the reader is suspended": ({ neighbour }) => suspend(neighbour),
    "the post is closed": ({ author, post }) => author.patch(`/posts/${post.id}`, { action: "close" }),
    "the post expires": () => server.clock.advance(2 * DAY),
};

for (const [change, make] of Object.entries(SECOND_THOUGHTS)) {
    test(`a waiting mail is dropped when ${change}`, async () => {
        const [author, neighbour] = await joinStreet(server, 2);
        const post = await author.publish(urgentPost(server));
        await server.runJob("spread-broadcasts");
        const notice = await server.db.Notice.findOne({ where: { memberId: neighbour.id } });
        assert.ok(notice.mailDueAt);

        await make({ author, neighbour, post });
        await server.runJob("send-mail");
        assert.deepEqual([inboxOf(server, neighbour), (await notice.reload()).mailDueAt], [[], null]);
    });
}

test("an outage delays mail, fails no request, and loses only what no longer matters", async () => {
    const [author, responder] = await joinStreet(server, 2);
    await server.stopMail();
    await responder.respond(await author.publish());
    await responder.respond(await author.publish(foodPost(server.clock.now())));
    for (const wait of [MINUTE, 5 * DAY, MINUTE]) {
        await tick(server);
        server.clock.advance(wait);
    }
    assert.deepEqual(inboxOf(server, author), []);

    await server.resumeMail();
    await tick(server);
    assert.deepEqual(subjectsOf(server, author), ["Corner Café proposed a swap"]);
});

test("two workers at once send each of many mails once", async () => {
    const [author, ...neighbours] = await joinStreet(server, 21);
    await Promise.all([author.publish(urgentPost(server)), author.publish(urgentPost(server))]);
    const twin = await server.startTwin();
    const workers = [server.context, twin.context];
    for (const name of ["spread-broadcasts", "send-mail"]) {
        await Promise.all(workers.map((context) => JOBS.find((job) => job.name === name).run(context)));
    }
    await Promise.all(workers.map((context) => context.jobs.drain(JOBS, context)));
    await twin.stop();
    for (const neighbour of neighbours) assert.equal(inboxOf(server, neighbour).length, 2);
});

test("past the daily cap a notice is only listed", async () => {
    const author = await startBacklog(MAILS_A_DAY.max + 5);
    await server.runQueuedJobs();
    server.clock.advance(DAY);
    await tick(server);
    assert.equal(inboxOf(server, author).length, MAILS_A_DAY.max);
    assert.equal((await kindsOf(author)).length, MAILS_A_DAY.max + 5);
});

test("a sent mail is not sent again when other work in its job fails three times", async () => {
    const [lucky, unlucky] = [await startBacklog(1), await startBacklog(1)];
    const { mailer } = server.context;
    const sendBulk = (mail) =>
        mail.to === unlucky.email ? Promise.reject(new Error("A fault")) : mailer.sendBulk(mail);
    for (let tries = 0; tries < 3; tries += 1) {
        await sendDueMail({ ...server.context, mailer: { sendBulk } });
        server.clock.advance(CLAIM_TIME);
    }
    await tick(server);
    assert.deepEqual([inboxOf(server, lucky).length, inboxOf(server, unlucky).length], [1, 1]);
});

test("a crash between sending and recording repeats the mail with the same Message-ID", async () => {
    const author = await startBacklog(1);
    await new Promise((onSent) => {
        const sendBulk = (mail) => new Promise(() => server.context.mailer.sendBulk(mail).then(onSent));
        sendDueMail({ ...server.context, mailer: { sendBulk } });
    });
    await tick(server);
    assert.equal(inboxOf(server, author).length, 1);

    server.clock.advance(CLAIM_TIME);
    await tick(server);
    const [first, repeat] = inboxOf(server, author);
    assert.equal(repeat.messageId, first.messageId);
});

const REPLIES = [
    ["a mailbox that does not exist is tried once", "onRcptTo", 550, 1],
    ["a full mailbox is tried for three days", "onRcptTo", 452, 3],
    ["a relay that refuses our sender is an outage", "onMailFrom", 550, 4],
];

for (const [name, hook, responseCode, expectedTries] of REPLIES) {
    test(name, async () => {
        const refuse = mock.fn((_address, _session, done) =>
            done(Object.assign(new Error("No"), { responseCode })),
        );
        const relay = await startRelay({ [hook]: refuse });
        await tick(server);
        await startBacklog(1);
        for (const wait of [0, HOUR, 3 * DAY, HOUR]) {
            server.clock.advance(wait);
            await relay.sendDueMail();
        }
        assert.equal(refuse.mock.callCount(), expectedTries);
    });
}

test("with every bulk connection stuck, codes still leave and requests still finish", async () => {
    await tick(server);
    const author = await startBacklog(20);
    const gate = new EventEmitter();
    const [stuck, released] = [once(gate, "stuck"), once(gate, "release")];
    const relay = await startRelay({
        onRcptTo({ address }, _session, done) {
            if (address !== author.email) return done();
            gate.emit("stuck");
            released.then(() => done());
        },
    });
    const sending = relay.sendDueMail();
    await stuck;

    await relay.mailer.send({ to: "new@example.com", subject: "123456 is your Goodturn code" });
    const [newest] = await author.getAll("/notices");
    await author.post("/notices/read", { newestId: newest.id });
    assert.equal(relay.mails.length, 1);

    gate.emit("release");
    await sending;
    assert.equal(inboxOf(relay, author).length, 20);
});

for (const query of ["", "?requireTLS=false&ignoreTLS=true&opportunisticTLS=true"]) {
    test(`a relay off loopback that offers no TLS is given nothing${query && ", whatever its address asks"}`, async () => {
        // 0.0.0.0 reaches this test's own listener, under a name that the mailer does not count as loopback.
        const relay = await startRelay({}, (port) => `smtp://0.0.0.0:${port}${query}`);
        const mail = { to: "sam@example.com", text: "Private" };
        await assert.rejects(relay.mailer.send(mail), { code: "ETLS" });
        const { failure, error } = await relay.mailer.sendBulk(mail);
        assert.deepEqual([failure, error.code, relay.mails], ["unreachable", "ETLS", []]);
    });
}
