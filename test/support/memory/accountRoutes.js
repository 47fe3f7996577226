import { geohashOf } from "@goodturn/rules/geohash";
import {
    DEFAULT_NOTIFY_PREFS,
    DEFAULT_RADIUS_KM,
    profileChangeSchema,
    profileSchema,
} from "@goodturn/rules/members";
import { CODE_DIGITS, codeCheckSchema, codeRequestSchema } from "@goodturn/rules/signIn";
import { hash, randomInt, randomUUID } from "node:crypto";
import { claimPhotos } from "./photoRoutes";
import { openSession } from "./privacyRoutes";
import { apiError, found, parse } from "./refusals";
import { cardOf, isUnblocked } from "./views";

const newMember = (email, now, id = randomUUID()) => ({
    id,
    authId: randomUUID(),
    email,
    servicesOffered: "",
    photoUrl: null,
    areaLabel: "Bedminster",
    radiusKm: DEFAULT_RADIUS_KM,
    role: "member",
    status: "active",
    suspension: null,
    blockedIds: [],
    deletionCheckPath: `/deletion-checks/${id}/unsigned`,
    notifyPrefs: DEFAULT_NOTIFY_PREFS,
    timeZone: "UTC",
    createdAt: now.toISOString(),
});

function saveProfile({ db, member, email, now }, { acceptsRules, ...fields }) {
    if (fields.photoUrl) claimPhotos({ db, email }, "photoUrl", [fields.photoUrl]);
    const saved = member ?? { ...newMember(email, now), inDirectory: !fields.atHome };
    if (!member) db.members.push(saved);
    const notifyPrefs = { ...saved.notifyPrefs, ...fields.notifyPrefs };
    return Object.assign(saved, fields, { notifyPrefs, geohash: geohashOf({ ...saved, ...fields }) });
}

export const accountRoutes = {
    "POST /auth/email/start": ({ db, body }) => {
        const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
        db.codes.set(parse(codeRequestSchema, body).email, code);
    },

    "POST /auth/email/verify": ({ db, body }) => {
        const { email, code } = parse(codeCheckSchema, body);
        if (db.codes.get(email) !== code) throw apiError("wrong_code", "That code is wrong or has expired.");
        db.codes.delete(email);
        return openSession(db, email);
    },

    "POST /auth/sign-out": ({ token, endSession }) => endSession(token),

    "POST /auth/revoke": ({ db, body, endSession }) =>
        db.sessions.forEach((_, token) => hash("sha256", token) === body.tokenDigest && endSession(token)),

    "GET /members/me": ({ member }) => found(member),

    "PUT /members/me": (call) => saveProfile(call, parse(profileSchema, call.body)),

    "PATCH /members/me": (call) => saveProfile(call, parse(profileChangeSchema, call.body)),

    "GET /members/:id": (call) => found(isUnblocked(call, call.params.id) && cardOf(call.db, call.params.id)),
};
