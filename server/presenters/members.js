import { geohashOf } from "@goodturn/rules/geohash";
import { DEFAULT_NOTIFY_PREFS } from "@goodturn/rules/members";
import { pick } from "@goodturn/rules/pick";

export const CARD_FIELDS = [
    "id",
    "displayName",
    "businessName",
    "category",
    "servicesOffered",
    "photoUrl",
    "areaLabel",
    "lat",
    "lng",
    "atHome",
    "createdAt",
];

const OWN_FIELDS = [...CARD_FIELDS, "radiusKm", "role", "status", "timeZone"];

/** The business card: all that another member may learn. */
export const presentCard = (member) => pick(member, CARD_FIELDS);

/** Where the business really is. It centres the member's own searches, and goes to no one else. */
export const truePlaceOf = ({ trueLat, trueLng, atHome }) => ({ lat: trueLat, lng: trueLng, atHome });

export const hasLeft = (member) => !member || member.status === "deleting";

/** Premises are listed until the member leaves the directory, and a home only once they opt in. */
export const isInDirectory = ({ directoryChoice, atHome }) => directoryChoice ?? !atHome;

export const presentSelf = (member, { email, blockedIds, contactEmail, deletionCheckPath }) => ({
    ...pick(member, OWN_FIELDS),
    ...truePlaceOf(member),
    geohash: geohashOf(truePlaceOf(member)),
    authId: member.id,
    email,
    blockedIds,
    deletionCheckPath,
    inDirectory: isInDirectory(member),
    suspension: member.suspendedAt && {
        since: member.suspendedAt,
        reason: member.suspensionReason,
        contactEmail,
    },
    notifyPrefs: { ...DEFAULT_NOTIFY_PREFS, ...member.notifyPrefs },
});
