import { pick } from "@goodturn/rules/pick";
import { LIVE_STATES, standingAt } from "@goodturn/rules/responses";
import { ringLegOf } from "@goodturn/rules/rings";
import { presentCard } from "./members.js";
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

/** Only someone who is waiting on a suspended member learns that no reply can come. */
const silentIdsOf = ({ state }, parties) =>
    LIVE_STATES.includes(state)
        ? parties.filter(({ status }) => status === "suspended").map(({ id }) => id)
        : [];

export const presentResponse = (response, { post, author, responder }, now) => ({
    ...pick(response, RESPONSE_FIELDS),
    ...standingAt(response, post, now),
    silentIds: silentIdsOf(standingAt(response, post, now), [author, responder]),
    ringLeg: ringLegOf(response),
    responder: presentCard(responder),
    post: presentPost(post, author, now),
});
