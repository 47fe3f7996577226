import * as z from "zod";
import { instant, text } from "./fields.js";
import { deadlineProblem } from "./postFields.js";
import { whyNotManage } from "./postLife.js";
import { whyNotContribute, wrongState } from "./refusals.js";
import { whyNotIn } from "./responses.js";
import { earlier, hasPassed, HOUR, MINUTE } from "./time.js";

export const HANDOVER_LENGTH = 30 * MINUTE;
export const HANDOVER_DAYS_AHEAD = 180;
export const PLACE_LENGTH = { min: 1, max: 120 };

function timeProblem(startsAt, { useBy }, now) {
    const isTooLate = useBy && new Date(startsAt) > new Date(useBy);
    return isTooLate
        ? "Choose a time within the use-by date."
        : deadlineProblem(startsAt, HANDOVER_DAYS_AHEAD, now);
}

export const handoverSchema = z.object({ startsAt: instant(), place: text(PLACE_LENGTH) });

export const handoverSchemaFor = (post, now) =>
    handoverSchema.superRefine(({ startsAt }, parse) => {
        const message = timeProblem(startsAt, post, now);
        if (message) parse.addIssue({ code: "custom", path: ["startsAt"], message });
    });

// A scene here is `{member, post, response, now}`.

export const whyNotCancelHandover = (scene) => whyNotIn(["accepted"], scene);

export const whyNotArrange = (scene) => whyNotContribute(scene.member) ?? whyNotIn(["accepted"], scene);

export const whyNotConfirmHandover = (scene, handover) =>
    whyNotArrange(scene) ??
    (hasPassed(handover.startsAt, scene.now) ? wrongState("That time has passed. Propose another.") : null);

export function whyNotRelease(scene, handover) {
    const wasMissed =
        handover?.confirmedAt && hasPassed(handover.startsAt, scene.now) && !scene.response.authorConfirmed;
    return (
        whyNotManage(scene.member, scene.post) ??
        whyNotIn(["accepted"], scene) ??
        (wasMissed ? null : wrongState("No agreed handover has been missed."))
    );
}

/** An hour ahead, or halfway there for a handover that is agreed at short notice. */
export const reminderTimeOf = ({ startsAt }, now) =>
    earlier(startsAt, Math.min(HOUR, (new Date(startsAt) - now) / 2));

/** Those of a member's other `handovers` that share some time with this one. */
export const overlapsOf = ({ responseId, startsAt }, handovers) =>
    handovers.filter(
        (other) =>
            other.responseId !== responseId &&
            Math.abs(new Date(other.startsAt) - new Date(startsAt)) < HANDOVER_LENGTH,
    );
