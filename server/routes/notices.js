import { APP_LINK_PREFIX } from "@goodturn/rules/links";
import { noticesQuerySchema, noticesReadSchema } from "@goodturn/rules/notices";
import { isGenuineLink, unsubscribe } from "../actions/notices/unsubscribe.js";
import { countUnreadNotices, listNotices, markNoticesRead } from "../actions/notices/updates.js";
import { replyWithPage } from "../http/replyWithPage.js";
import { openAppPage } from "../presenters/pages/openAppPage.js";
import {
    BROKEN_LINK_PAGE,
    confirmUnsubscribePage,
    unsubscribedPage,
} from "../presenters/pages/unsubscribePages.js";

const UNSUBSCRIBE_PATH = "/unsubscribe/:memberId/:toggle/:signature";

export const noticeRoutes = [
    {
        method: "GET",
        path: "/notices",
        access: "member",
        query: noticesQuerySchema,
        handle: (context, { member, query }) => listNotices(context, member, query),
    },
    {
        method: "GET",
        path: "/notices/unread",
        access: "member",
        handle: (context, { member }) => countUnreadNotices(context, member),
    },
    {
        method: "POST",
        path: "/notices/read",
        access: "member",
        body: noticesReadSchema,
        handle: (context, { member, body }) => markNoticesRead(context, member, body),
    },
    {
        // Link scanners open every address in a mail, so this one only asks.
        method: "GET",
        path: UNSUBSCRIBE_PATH,
        access: "anyone",
        handle: (context, { params }) =>
            isGenuineLink(context, params) ? confirmUnsubscribePage(params.toggle) : BROKEN_LINK_PAGE,
        reply: replyWithPage,
    },
    {
        method: "POST",
        path: UNSUBSCRIBE_PATH,
        access: "anyone",
        handle: async (context, { params }) =>
            (await unsubscribe(context, params)) ? unsubscribedPage(params.toggle) : BROKEN_LINK_PAGE,
        reply: replyWithPage,
    },
    {
        method: "GET",
        path: `${APP_LINK_PREFIX}{/*screen}`,
        access: "anyone",
        handle: ({ settings }, { params }) => openAppPage(settings, params.screen),
        reply: replyWithPage,
    },
];
