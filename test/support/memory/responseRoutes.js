import { responseChangeSchema, responseSchemaFor, whyNotAct, whyNotRespond } from "@goodturn/rules/responses";
import { acting } from "@goodturn/rules/transitions";
import { randomUUID } from "node:crypto";
import { announceResponse, findPost, settle } from "./postRoutes";
import { found, parse, refuseIf } from "./refusals";
import { byId, isUnblocked, pageOf, postView, responsesTo, responseView } from "./views";

const involving = (member) => (response) => [response.postAuthorId, response.responderId].includes(member.id);
const madeBy = (member) => (response) => response.responderId === member.id;

const unblocked = (call) => (response) => isUnblocked(call, response.postAuthorId, response.responderId);

const findResponse = ({ db, member, params }) =>
    found(byId(db.responses.filter(involving(member)).filter(unblocked({ db, member })), params.id));

const listOf = ({ db, member, query }, responses) =>
    pageOf(responses.filter(unblocked({ db, member })), query, (each) => responseView(db, each));

export const responseRoutes = {
    "GET /members/me/responses": (call) => listOf(call, call.db.responses.filter(madeBy(call.member))),

    "GET /posts/:id/responses": (call) =>
        listOf(call, responsesTo(call.db, findPost(call)).filter(involving(call.member))),

    "POST /posts/:id/responses": (call) => {
        const { db, member, now } = call;
        const post = findPost(call);
        refuseIf(whyNotRespond(member, post, responsesTo(db, post).filter(madeBy(member)), now));
        const response = {
            id: randomUUID(),
            postId: post.id,
            postAuthorId: post.authorId,
            responderId: member.id,
            offerText: parse(responseSchemaFor(post), call.body).offerText || null,
            state: "pending",
            endReason: null,
            authorConfirmed: false,
            responderConfirmed: false,
            createdAt: now.toISOString(),
        };
        db.responses.unshift(response);
        db.conversations.unshift({
            id: response.id,
            memberIds: [post.authorId, member.id],
            opening: response.offerText ?? "",
            createdAt: response.createdAt,
            messages: [],
            readSeqs: {},
        });
        announceResponse(call, response);
        return responseView(db, response);
    },

    "GET /responses/:id": (call) => responseView(call.db, findResponse(call)),

    "PATCH /responses/:id": (call) => {
        const { db, member, now } = call;
        const { action } = parse(responseChangeSchema, call.body);
        const response = findResponse(call);
        const post = byId(db.posts, response.postId);
        refuseIf(whyNotAct(action, { member, post: postView(db, post), response, now }));
        settle(call, post, (deal) => acting(action, deal, response, member));
        return responseView(db, response);
    },
};
