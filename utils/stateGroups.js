import { stateAt } from "@goodturn/rules/postLife";
import { outcomeAt } from "@goodturn/rules/responses";
import { POST_STATE_LOOKS, RESPONSE_STATE_LOOKS } from "./postKinds";

/** `{label, items}` for each state that has any, in the order of `looks`. */
const groupByState = (records, looks, stateOf) =>
    Object.entries(looks)
        .map(([state, { label }]) => ({
            label,
            items: records.filter((record) => stateOf(record) === state),
        }))
        .filter(({ items }) => items.length > 0);

export const postsByState = (posts, now) =>
    groupByState(posts, POST_STATE_LOOKS, (post) => stateAt(post, now));

export const responsesByState = (responses, now) =>
    groupByState(responses, RESPONSE_STATE_LOOKS, (response) => outcomeAt(response, response.post, now));
