import { CARD_FIELDS } from "../../presenters/members.js";
import { MEMBER_ATTRIBUTES } from "../models/members.js";
import { columnsOf, jsonColumnsOf, jsonRow, jsonRows, statement } from "../statement.js";

const SEAT_MEMBER = `SELECT ${jsonColumnsOf("member", [...CARD_FIELDS, "status"], MEMBER_ATTRIBUTES)}
    FROM members member WHERE member.id = seat.member_id`;

const SEAT_POST = `SELECT ${columnsOf("post", ["stage", "isHidden", "authorStatus", "expiresAt"])}
    FROM posts post WHERE post.id = seat.post_id`;

const SEATS = `SELECT ${columnsOf("seat", ["place", "memberId", "postId", "gives", "answer"])},
        ${jsonRow(SEAT_MEMBER)} AS member, ${jsonRow(SEAT_POST)} AS post
    FROM ring_seats seat WHERE seat.ring_id = ring.id ORDER BY seat.place`;

const LEGS = `SELECT ${columnsOf("leg", ["id", "state", "responderId", "postAuthorId"])}
    FROM responses leg WHERE leg.ring_id = ring.id`;

const SEATED_IDS = "ARRAY(SELECT member_id FROM ring_seats WHERE ring_id = ring.id)";

const BLOCKS = `SELECT ${columnsOf("block", ["blockerId", "blockedId"])} FROM blocks block
    WHERE block.blocker_id = ANY (${SEATED_IDS}) AND block.blocked_id = ANY (${SEATED_IDS})`;

/** Each ring with its seats in order, its legs, and the blocks among its members. */
const ringsWhere = (condition) => `
    SELECT ${columnsOf("ring", ["id", "state", "createdAt", "expiresAt"])},
        ${jsonRows(SEATS)} AS seats, ${jsonRows(LEGS)} AS legs, ${jsonRows(BLOCKS)} AS blocks
    FROM rings ring WHERE ${condition}`;

export const RINGS_BY_ID = statement(
    "rings-by-id",
    `${ringsWhere("ring.id = ANY ($ids::uuid[])")} ORDER BY array_position($ids, ring.id)`,
);

// In id order, so that two requests that lapse the same rings cannot wait for each other.
const proposalsWithSeat = (condition) =>
    `${ringsWhere(`ring.state = 'proposed'
    AND ring.id = ANY (ARRAY(SELECT ring_id FROM ring_seats WHERE ${condition}))`)} ORDER BY ring.id`;

export const PROPOSALS_OF_POSTS = statement(
    "proposals-of-posts",
    proposalsWithSeat("post_id = ANY ($postIds::uuid[])"),
);

export const PROPOSALS_OF_MEMBER = statement(
    "proposals-of-member",
    proposalsWithSeat("member_id = $memberId"),
);

export const AGREED_SEATS_LAPSING = statement(
    "agreed-seats-lapsing",
    `SELECT ${columnsOf("seat", ["memberId", "ringId"])}
    FROM rings ring JOIN ring_seats seat ON seat.ring_id = ring.id
    WHERE ring.expires_at > $from AND ring.expires_at <= $until
        AND ring.state IN ('proposed', 'lapsed') AND seat.answer = 'agreed'`,
);
