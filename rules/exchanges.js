import * as z from "zod";
import { pageQuerySchema, text } from "./fields.js";
import { amount, currencyCode } from "./money.js";
import { POST_LENGTHS } from "./postFields.js";
import { stateAt, whyNotManage } from "./postLife.js";
import { whyNotContribute, wrongState } from "./refusals.js";
import { confirmationFlagOf, whyNotIn } from "./responses.js";

const GIFTS = {
    swap: (post, response) => ({
        author: response.ringId ? null : post.offerText,
        responder: response.offerText,
    }),
    share: (post) => ({ author: `${post.title} (${post.quantity})`, responder: null }),
    help: (post) => ({ author: null, responder: post.title }),
};

/** What each party gives, or null. In a leg of a ring the author gives to someone else. */
export const giftsOf = (post, response) => GIFTS[post.type](post, response);

/** A member's own "Mark completed" says so, whether or not the other has confirmed yet. */
export const hasReceivedSwap = (member, post, response) =>
    post.type === "swap" && response[confirmationFlagOf(member, response)];

/** From the caller's side. In a leg of a ring, one of the two amounts is left out. */
export const valuationSchema = z.object({
    currency: currencyCode,
    given: amount.nullable().default(null),
    received: amount.nullable().default(null),
});

export const whyNotValue = (scene) =>
    whyNotContribute(scene.member) ??
    (scene.post.type === "swap" ? null : wrongState("Only a swap has a value to agree.")) ??
    whyNotIn(["accepted", "completed"], scene);

const YEAR_MESSAGE = "Give a year, such as 2027.";

export const yearQuerySchema = z.object({
    year: z
        .string(YEAR_MESSAGE)
        .regex(/^2\d{3}$/)
        .transform(Number),
});

export const exchangesQuerySchema = pageQuerySchema.extend(yearQuerySchema.shape);

export const remainderSchema = z.object({ quantity: text(POST_LENGTHS.quantity) });

export const whyNotPostRemainder = (member, post, now) =>
    whyNotManage(member, post) ??
    whyNotContribute(member) ??
    (post.remainderId ? wrongState("You have already posted what is left.") : null) ??
    (post.type === "share" && stateAt(post, now) === "matched"
        ? null
        : wrongState("What is left can be posted while a share is matched."));
