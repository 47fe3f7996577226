import { profileChangeSchema, profileSchema } from "@goodturn/rules/members";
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
        handle: async (context, { session, member, body }) => ({
            status: member ? 200 : 201,
            profile: await saveProfile(context, session, body),
        }),
        reply: (response, { status, profile }) => response.status(status).json(profile),
    },
    {
        method: "PATCH",
        path: "/members/me",
        access: "member",
        body: profileChangeSchema,
        handle: (context, { session, body }) => saveProfile(context, session, body),
    },
    {
        method: "GET",
        path: "/members/:id",
        access: "member",
        handle: (context, { member, params }) => readCard(context, member, params.id),
    },
];
