import { randomUUID } from "node:crypto";
import { addPasskey } from "./authenticator.js";
import { agree, complete, dealBetween, meetingIn, refer, VALUES } from "./exchanges.js";
import { joinRing, proposeRing } from "./matches.js";
import { joinStreet } from "./members.js";
import { appoint, block, joinAsModerator, reportMember, reportOn } from "./moderation.js";
import { upload } from "./photos.js";
import { swapPost } from "./posts.js";

/** A member who has used every feature. All that they write holds `mark`, and all written to them, `theirMark`. */
export async function liveAFullLife(server) {
    const [mark, theirMark] = [randomUUID(), randomUUID()].map((id) => id.slice(-12));
    const { street, ada: member, ben, cy } = await joinRing(server);
    await server.runQueuedJobs();
    const [neighbour, nuisance] = await joinStreet(server, 2, street);
    const moderator = await joinAsModerator(server);
    const photo = () => upload(server, member);

    await member.update({
        displayName: mark,
        businessName: mark,
        photoUrl: await photo(),
        acceptsRules: true,
    });
    await addPasskey(server, member);
    await member.post("/passkeys/options");
    await member.post("/auth/email/start", { email: member.email });
    await proposeRing(member);
    await server.db.Dismissal.create({
        postId: member.swap.id,
        kind: "ring",
        supplierPostId: cy.swap.id,
        receiverPostId: ben.swap.id,
    });

    const fields = swapPost({ title: `Swap ${mark}`, photoUrls: [await photo()] });
    const post = await member.post("/posts", fields, { "Idempotency-Key": mark });
    await member.post("/saved-searches", { q: mark });
    await member.post(`/posts/${post.id}/invitations`, { memberId: neighbour.id });
    await ben.post(`/posts/${ben.swap.id}/invitations`, { memberId: member.id });
    await neighbour.respond(post, theirMark);
    const response = await member.respond(await neighbour.publish(), mark);
    await neighbour.act(response, "accept");

    const [socket, neighbourSocket] = await Promise.all([member.connect(), neighbour.connect()]);
    await neighbourSocket.say(response.id, theirMark);
    await socket.say(response.id, await photo(), { kind: "photo" });
    const { id: messageId } = await socket.say(response.id, mark);
    await agree({ author: neighbour, responder: member, response }, "handover", meetingIn(server));

    // What was exchanged stays in the neighbour's own record, so this one is described without the mark.
    const deal = await dealBetween(member, neighbour);
    await agree(deal, "handover", { ...meetingIn(server), place: mark });
    await agree(deal, "valuation", VALUES);
    await complete(deal);
    await refer(member, deal, true, mark);
    await refer(neighbour, deal, true, `Thank you, ${mark}`);
    const [reference] = await ben.getAll(`/members/${member.id}/references`);
    await ben.post("/reports", reportOn("reference", reference));

    await reportMember(member, neighbour, { note: mark, messageIds: [messageId] });
    await moderator.decide(
        await reportMember(neighbour, member, { note: theirMark, messageIds: [messageId] }),
        "dismiss",
    );
    await moderator.hide(post, `About ${mark}`);
    await (await appoint(server, member)).decide(await reportMember(neighbour, nuisance), "dismiss", mark);
    await block(member, nuisance);

    return { member, neighbour, mark, theirMark, postIds: [post.id, member.swap.id] };
}
