import { blockSchema } from "@goodturn/rules/blocks";
import { pageQuerySchema } from "@goodturn/rules/fields";
import { reportSchema } from "@goodturn/rules/reports";
import { blockMember, listBlocks, unblockMember } from "../actions/members/blocks.js";
import { fileReport } from "../actions/reports/fileReport.js";

export const safetyRoutes = [
    {
        method: "GET",
        path: "/blocks",
        access: "member",
        query: pageQuerySchema,
        handle: (context, { member, query }) => listBlocks(context, member, query),
    },
    {
        method: "POST",
        path: "/blocks",
        access: "member",
        body: blockSchema,
        status: 201,
        handle: (context, { member, body, attempt }) => blockMember(context, member, body.memberId, attempt),
    },
    {
        method: "DELETE",
        path: "/blocks/:memberId",
        access: "member",
        handle: (context, { member, params }) => unblockMember(context, member, params.memberId),
    },
    {
        method: "POST",
        path: "/reports",
        access: "member",
        body: reportSchema,
        status: 201,
        handle: (context, { member, body, attempt }) => fileReport(context, member, body, attempt),
    },
];
