import { codeIn } from "../../dev/server/mailCatcher.js";
import { noticeJobs } from "../../server/jobs/notices.js";
import { helpPost } from "./posts.js";

/** Runs one tick of every scheduled job about notices, and all that follows from it. */
export async function tick(server) {
    for (const { name } of noticeJobs) await server.runJob(name);
    await server.runQueuedJobs();
}

/** The mail that a member has had from a server or relay, apart from sign-in codes. */
export const inboxOf = ({ mails }, { email }) =>
    mails.filter((mail) => mail.recipient === email && !codeIn(mail));

export const subjectsOf = (server, member) => inboxOf(server, member).map(({ subject }) => subject);

export const headerOf = (mail, name) =>
    mail.headerLines
        .find(({ key }) => key === name)
        ?.line.slice(name.length + 1)
        .trim();

/** The kinds in a member's Updates, newest first. */
export const kindsOf = async (member) => (await member.getAll("/notices")).map(({ kind }) => kind);

export const urgentPost = (server, fields) =>
    helpPost(server.clock.now(), { urgency: "urgent", title: "Burst pipe in the shop", ...fields });

export const countOf = async (member, kind) =>
    (await kindsOf(member)).filter((other) => other === kind).length;
