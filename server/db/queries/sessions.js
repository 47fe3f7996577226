import { MEMBER_ATTRIBUTES } from "../models/members.js";
import { columnsOf, statement } from "../statement.js";

/** Every request runs this. The member's columns are null until a profile exists. */
export const LIVE_SESSION = statement(
    "live-session",
    `SELECT session.id AS "sessionId", session.account_id AS "accountId", session.expires_at AS "expiresAt",
        ${columnsOf("member", Object.keys(MEMBER_ATTRIBUTES))}
    FROM sessions session LEFT JOIN members member ON member.id = session.account_id
    WHERE session.token_hash = $tokenHash AND session.expires_at > $now`,
);
