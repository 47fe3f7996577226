import { remindOfHandovers } from "../actions/exchanges/handovers.js";
import { spreadBroadcast } from "../actions/notices/broadcasts.js";
import { noticeDigests } from "../actions/notices/digests.js";
import {
    noticeExpiringPosts,
    noticeLapsedResponses,
    noticeLapsedRings,
    noticeUnreadChats,
} from "../actions/notices/reminders.js";
import { sendDueMail } from "../actions/notices/sendMail.js";

const EVERY_MINUTE = "* * * * *";

export const noticeJobs = [
    // These two are also queued as soon as they have work. The schedule covers crashes and outages.
    { name: "spread-broadcasts", schedule: EVERY_MINUTE, run: spreadBroadcast },
    { name: "send-mail", schedule: EVERY_MINUTE, run: sendDueMail },
    { name: "notice-unread-chats", schedule: EVERY_MINUTE, run: noticeUnreadChats },
    { name: "notice-expiring-posts", schedule: EVERY_MINUTE, run: noticeExpiringPosts },
    { name: "notice-lapsed-responses", schedule: EVERY_MINUTE, run: noticeLapsedResponses },
    { name: "notice-lapsed-rings", schedule: EVERY_MINUTE, run: noticeLapsedRings },
    { name: "remind-of-handovers", schedule: EVERY_MINUTE, run: remindOfHandovers },
    { name: "notice-digests", schedule: "1 * * * *", run: noticeDigests },
];
