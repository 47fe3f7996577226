import * as z from "zod";
import { choice, text } from "./fields.js";
import { notAllowed, whyNotContribute, wrongState } from "./refusals.js";
import { REPORT_TARGETS } from "./reports.js";

export const DECISION_REASON_LENGTH = { max: 300 };

/** What the member is told when a moderator adds no words of their own, by the report's reason. */
export const STANDARD_REASONS = {
    spam: "Spam and advertising are against the community rules.",
    unsafe: "Unsafe or misleading offers are against the community rules.",
    offensive: "Offensive or abusive content is against the community rules.",
    other: "A moderator found that the community rules were broken.",
};

/** What a suspended member reads after the reason, in the app and by e-mail. */
export const explainSuspension = (contactEmail) => [
    "Your posts are out of the feed, and you can't post, respond or send messages. You can still read, and complete or withdraw from your exchanges.",
    `If this is a mistake, write to ${contactEmail}.`,
];

export const sanctionSchema = z.object({ reason: text(DECISION_REASON_LENGTH).nullish() });

export const decisionSchema = sanctionSchema.extend({
    action: choice(["hide", "dismiss", "suspend"], "Choose hide, dismiss or suspend."),
});

export const whyNotModerate = (member) =>
    member.role === "moderator" ? whyNotContribute(member) : notAllowed("Only moderators can do that.");

export const isModerating = (member) => !whyNotModerate(member);

export const whyNotJudge = (moderator, subjectId) =>
    moderator.id === subjectId
        ? notAllowed("Another moderator has to decide this, as it is about you.")
        : null;

export const whyNotJudgeReference = (moderator, { authorId, subjectId }) =>
    whyNotJudge(moderator, authorId) ?? whyNotJudge(moderator, subjectId);

/** A report that was acted on can still lead to the other sanction, but a dismissal is final. */
export function whyNotDecide(action, { state, targetType }) {
    if (state === "dismissed" || (state === "actioned" && action === "dismiss")) {
        return wrongState("This report has already been decided.");
    }
    const isPossible = action !== "hide" || REPORT_TARGETS[targetType].canBeHidden;
    return isPossible ? null : wrongState(`A ${targetType} can't be hidden.`);
}
