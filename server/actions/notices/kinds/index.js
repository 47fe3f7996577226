import { digestKinds } from "./digest.js";
import { exchangeKinds } from "./exchanges.js";
import { matchKinds } from "./matches.js";
import { neighbourhoodKinds } from "./neighbourhood.js";
import { reminderKinds } from "./reminders.js";
import { moderationKinds } from "./moderation.js";
import { responseKinds } from "./responses.js";
import { searchKinds } from "./search.js";

/**
 * Every kind of notice, by the name that is stored. Its functions take a scene: the notice's fields, with
 * `member` (the recipient), `actor`, `post` and `response` as they stand at `now`.
 *
 * @typedef {object} NoticeKind
 * @property {(scene) => {title: string, body: string, href: string}} describe `href` is the app's screen.
 * @property {string} [symbol] Which of the app's icons marks it in Updates.
 * @property {string} [toggle] The key of NOTIFY_TOGGLES that governs its mail. Mail with none is about the
 *   account itself: it cannot be turned off, and its `stillMatters` alone says who may get it.
 * @property {boolean} [needsToggle] With the toggle off, it stays out of Updates too.
 * @property {boolean} [isMailOnly]
 * @property {NoticeMail} [mail] Absent for a kind that is only listed in Updates.
 *
 * @typedef {object} NoticeMail Under a toggle, blocks and suspension are checked too. All mail has a daily cap.
 * @property {string} action The label of its button.
 * @property {(scene, context) => boolean | Promise<boolean>} [stillMatters] Asked just before sending.
 * @property {(scene, context) => object | Promise<object | null>} [content] Parts for `composeMail`, beyond
 *   the title and body. Null means that there is nothing to send.
 */
export const NOTICE_KINDS = {
    ...responseKinds,
    ...moderationKinds,
    ...neighbourhoodKinds,
    ...reminderKinds,
    ...digestKinds,
    ...matchKinds,
    ...exchangeKinds,
    ...searchKinds,
};
