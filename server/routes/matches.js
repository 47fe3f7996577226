import { pageQuerySchema } from "@goodturn/rules/fields";
import { matchSchema } from "@goodturn/rules/matches";
import { ringAnswerSchema, ringProposalSchema } from "@goodturn/rules/rings";
import { dismissMatch, gatherMatches, listPostMatches } from "../actions/matches/list.js";
import { answerRing } from "../actions/rings/answer.js";
import { proposeRing } from "../actions/rings/propose.js";
import { listRings, readRing } from "../actions/rings/read.js";

export const matchRoutes = [
    {
        method: "GET",
        path: "/posts/:id/matches",
        access: "member",
        query: pageQuerySchema,
        handle: (context, { member, params, query }) => listPostMatches(context, member, params.id, query),
    },
    {
        method: "GET",
        path: "/members/me/matches",
        access: "member",
        query: pageQuerySchema,
        handle: (context, { member, query }) => gatherMatches(context, member, query),
    },
    {
        method: "POST",
        path: "/posts/:id/dismissals",
        access: "member",
        body: matchSchema,
        handle: (context, { member, params, body }) => dismissMatch(context, member, params.id, body),
    },
    {
        method: "POST",
        path: "/posts/:id/rings",
        access: "contributor",
        body: ringProposalSchema,
        status: 201,
        handle: (context, { member, params, body, attempt }) =>
            proposeRing(context, member, params.id, body, attempt),
    },
    {
        method: "GET",
        path: "/rings",
        access: "member",
        query: pageQuerySchema,
        handle: (context, { member, query }) => listRings(context, member, query),
    },
    {
        method: "GET",
        path: "/rings/:id",
        access: "member",
        handle: (context, { member, params }) => readRing(context, member, params.id),
    },
    {
        method: "PATCH",
        path: "/rings/:id",
        access: "member",
        body: ringAnswerSchema,
        handle: (context, { member, params, body }) => answerRing(context, member, params.id, body.action),
    },
];
