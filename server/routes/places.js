import { lookupSchema, pinsQuerySchema } from "@goodturn/rules/places";
import { geocode } from "../actions/places/geocode.js";
import { listPins } from "../actions/places/listPins.js";

export const placeRoutes = [
    {
        method: "POST",
        path: "/geocode",
        access: "session",
        body: lookupSchema,
        handle: (context, { session, body }) => geocode(context, session, body),
    },
    {
        method: "GET",
        path: "/map/pins",
        access: "member",
        query: pinsQuerySchema,
        handle: (context, { member, query }) => listPins(context, member, query),
    },
];
