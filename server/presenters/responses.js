import { standingAt } from "@goodturn/rules/responses";
import { ringLegOf } from "@goodturn/rules/rings";
import { presentCard } from "./members.js";
import { pick } from "./pick.js";
import { presentPost } from "./posts.js";

const RESPONSE_FIELDS = [
    "id",
    "postId",
    "postAuthorId",
    "responderId",
    "offerText",
    "authorConfirmed",
    "responderConfirmed",
    "createdAt",
];

export const presentResponse = (response, { post, author, responder }, now) => ({
    ...pick(response, RESPONSE_FIELDS),
    ...standingAt(response, post, now),
    ringLeg: ringLegOf(response),
    responder: presentCard(responder),
    post: presentPost(post, author, now),
});
