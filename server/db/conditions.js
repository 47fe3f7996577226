import { EARTH_RADIUS_KM } from "@goodturn/rules/distance";
import { literal, Op } from "sequelize";

// SQL conditions that every query shares. Their arguments are SQL expressions, never members' input.

/** The one block filter: true unless either member has blocked the other. */
export const notBlocked = (memberId, otherId) => `(${otherId} IN (
    SELECT blocked_id FROM blocks WHERE blocker_id = ${memberId}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${memberId})) IS NOT TRUE`;

/** `notBlocked` to spread into a model's `where`, over each column that may hold the other member. */
export const whereNotBlocked = (db, member, ...columns) => ({
    [Op.and]: columns.map((column) => literal(notBlocked(db.sequelize.escape(member.id), column))),
});

/** A post that neighbours are shown at `$now`. All but the expiry is the predicate of the feed's index. */
export const isListed = (post) =>
    `${post}.stage = 'open' AND NOT ${post}.is_hidden AND ${post}.author_status = 'active'
    AND ${post}.expires_at > $now`;

export const pointOf = (table) => ({ lat: `${table}.lat`, lng: `${table}.lng` });

export const GIVEN_POINT = { lat: "$lat::float8", lng: "$lng::float8" };

/** The haversine distance between two `{lat, lng}` pairs of expressions. */
export const distanceKm = (from, to) => `${2 * EARTH_RADIUS_KM} * asin(sqrt(least(1,
    sin(radians(${to.lat} - ${from.lat}) / 2) ^ 2
    + cos(radians(${from.lat})) * cos(radians(${to.lat})) * sin(radians(${to.lng} - ${from.lng}) / 2) ^ 2)))`;
