import * as z from "zod";
import { flag, text } from "./fields.js";
import { whyNotContribute, wrongState } from "./refusals.js";
import { DAY, hasPassed, later } from "./time.js";

const REFERENCE_DAYS = 14;
export const SENTENCE_LENGTH = { max: 200 };

export const referenceSchema = z.object({
    wouldDealAgain: flag,
    sentence: text(SENTENCE_LENGTH).default(""),
});

export const referencesCloseAt = (completedAt) => later(completedAt, REFERENCE_DAYS * DAY);

/** Writing ends when reading starts, so that no reference is an answer to the other. */
export function whyNotWriteReference(member, { completedAt, ownReference }, now) {
    if (!completedAt) return wrongState("You can leave a reference once the exchange is completed.");
    if (ownReference && hasPassed(ownReference.shownAt, now)) {
        return wrongState("Your reference is showing, so it can't be changed.");
    }
    if (hasPassed(referencesCloseAt(completedAt), now)) {
        return wrongState(`References close ${REFERENCE_DAYS} days after an exchange.`);
    }
    return whyNotContribute(member);
}
