import { profileSchema } from "@goodturn/rules/members";
import { readCard } from "../actions/members/cards.js";
import { readProfile, saveProfile } from "../actions/members/profile.js";

export const memberRoutes = [
    {
        method: "GET",
        path: "/members/me",
        access: "session",
        handle: (context, { member }) => readProfile(context, member),
    },
    {
        method: "PUT",
        path: "/members/me",
        access: "session",
        body: profileSchema,
        handle: (context, { session, body }) => saveProfile(context, session, body),
    },
    {
        method: "GET",
        path: "/members/:id",
        access: "member",
        handle: (context, { member, params }) => readCard(context, member, params.id),
    },
];
