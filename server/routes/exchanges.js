import {
    exchangesQuerySchema,
    remainderSchema,
    valuationSchema,
    yearQuerySchema,
} from "@goodturn/rules/exchanges";
import { pageQuerySchema } from "@goodturn/rules/fields";
import { handoverSchema } from "@goodturn/rules/handovers";
import { confirmationSchema } from "@goodturn/rules/proposals";
import { referenceSchema } from "@goodturn/rules/references";
import { exportYear, listExchanges, summariseYears } from "../actions/exchanges/books.js";
import { readExchange } from "../actions/exchanges/exchange.js";
import {
    cancelHandover,
    confirmHandover,
    exportHandover,
    listAgreedHandovers,
    proposeHandover,
    releaseNoShow,
} from "../actions/exchanges/handovers.js";
import { listReferences, readTrackRecord, writeReference } from "../actions/exchanges/references.js";
import { confirmValuation, proposeValuation } from "../actions/exchanges/valuations.js";
import { listWaiting } from "../actions/exchanges/waiting.js";
import { publishRemainder } from "../actions/posts/remainder.js";
import { replyWithFile } from "../http/replyWithFile.js";

const onResponse = (method, part, action, row) => ({
    method,
    path: `/responses/:id/${part}`,
    access: "member",
    handle: (context, { member, params, body }) => action(context, member, params.id, body),
    ...row,
});

const ownList = (part, action, row) => ({
    method: "GET",
    path: `/members/me/${part}`,
    access: "member",
    handle: (context, { member, query }) => action(context, member, query),
    ...row,
});

export const exchangeRoutes = [
    onResponse("GET", "exchange", readExchange),
    onResponse("PUT", "handover", proposeHandover, { access: "contributor", body: handoverSchema }),
    onResponse("PATCH", "handover", confirmHandover, { access: "contributor", body: confirmationSchema }),
    onResponse("DELETE", "handover", cancelHandover),
    onResponse("GET", "handover.ics", exportHandover, { reply: replyWithFile }),
    onResponse("POST", "no-show", releaseNoShow),
    onResponse("PUT", "valuation", proposeValuation, { access: "contributor", body: valuationSchema }),
    onResponse("PATCH", "valuation", confirmValuation, { access: "contributor", body: confirmationSchema }),
    onResponse("PUT", "reference", writeReference, { access: "contributor", body: referenceSchema }),
    ownList("waiting", listWaiting),
    ownList("handovers", listAgreedHandovers),
    ownList("exchanges", listExchanges, { query: exchangesQuerySchema }),
    ownList("exchanges/summary", summariseYears),
    ownList("exchanges.csv", exportYear, { query: yearQuerySchema, reply: replyWithFile }),
    {
        method: "GET",
        path: "/members/:id/track-record",
        access: "member",
        handle: (context, { member, params }) => readTrackRecord(context, member, params.id),
    },
    {
        method: "GET",
        path: "/members/:id/references",
        access: "member",
        query: pageQuerySchema,
        handle: (context, { member, params, query }) => listReferences(context, member, params.id, query),
    },
    {
        method: "POST",
        path: "/posts/:id/remainder",
        access: "contributor",
        body: remainderSchema,
        status: 201,
        handle: (context, { member, params, body, attempt }) =>
            publishRemainder(context, member, params.id, body, attempt),
    },
];
