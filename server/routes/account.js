import { PUBLIC_PAGES } from "@goodturn/rules/account";
import { SIGN_IN_STEPS_PER_NETWORK } from "@goodturn/rules/rateLimits";
import { codeCheckSchema, codeRequestSchema } from "@goodturn/rules/signIn";
import { sendCode } from "../actions/accounts/codes.js";
import { signOutEverywhere } from "../actions/accounts/sessions.js";
import { checkDeletion } from "../actions/deletion/check.js";
import { requestDeletion, requestDeletionByCode } from "../actions/deletion/request.js";
import { asReadableJson, filesOf, gatherOwnData } from "../actions/personalData/download.js";
import { answerForm } from "../http/answerForm.js";
import { replyWithPage } from "../http/replyWithPage.js";
import { replyWithZip } from "../http/replyWithZip.js";
import {
    addressPage,
    codePage,
    CONFIRMATION_PATH,
    NO_ACCOUNT_PAGE,
    REQUESTED_PAGE,
} from "../presenters/pages/deletionPages.js";
import { contactPage, privacyPage, rulesPage } from "../presenters/pages/policyPages.js";

const pageRoute = ({ path }, pageOf) => ({
    method: "GET",
    path,
    access: "anyone",
    handle: ({ settings }) => pageOf(settings),
    reply: replyWithPage,
});

const formRoute = (path, handle) => ({
    method: "POST",
    path,
    access: "anyone",
    networkLimit: SIGN_IN_STEPS_PER_NETWORK,
    handle,
    reply: replyWithPage,
});

async function askForCode(context, form) {
    await sendCode(context, form);
    return codePage(form);
}

const confirmDeletion = async (context, form) =>
    (await requestDeletionByCode(context, form)) ? REQUESTED_PAGE : NO_ACCOUNT_PAGE;

export const accountRoutes = [
    {
        method: "POST",
        path: "/auth/sign-out-everywhere",
        access: "session",
        handle: (context, { session }) => signOutEverywhere(context, session.accountId),
    },
    {
        method: "GET",
        path: "/members/me/export",
        access: "member",
        handle: async (context, { member }) => asReadableJson(await gatherOwnData(context, member)),
    },
    {
        method: "GET",
        path: "/members/me/export.zip",
        access: "member",
        handle: async (context, { member }) => ({
            name: "goodturn-data.zip",
            files: filesOf(context, await gatherOwnData(context, member)),
        }),
        reply: replyWithZip,
    },
    {
        method: "POST",
        path: "/deletion-requests",
        access: "session",
        status: 201,
        handle: (context, { session }) => requestDeletion(context, session.accountId),
    },
    {
        method: "GET",
        path: "/deletion-checks/:memberId/:signature",
        access: "anyone",
        handle: (context, { params }) => checkDeletion(context, params),
    },
    pageRoute(PUBLIC_PAGES.privacy, privacyPage),
    pageRoute(PUBLIC_PAGES.rules, rulesPage),
    pageRoute(PUBLIC_PAGES.contact, contactPage),
    pageRoute(PUBLIC_PAGES.deletion, () => addressPage()),
    formRoute(PUBLIC_PAGES.deletion.path, answerForm(codeRequestSchema, askForCode, addressPage)),
    formRoute(CONFIRMATION_PATH, answerForm(codeCheckSchema, confirmDeletion, codePage)),
];
