import { earlier, later } from "@goodturn/rules/time";
import { statement } from "../statement.js";

/**
 * Records one use and returns a row, or returns none at the limit. `uses` holds the latest times, newest
 * first, and the row's lock makes the count exact across processes. `source` is a FROM or WHERE clause.
 */
export const spendOneUse = (source = "") => `
    INSERT INTO allowances AS allowance (subject, name, uses, expires_at)
    SELECT $subject::text, $limitName::text, ARRAY[$now::timestamptz], $windowEnd::timestamptz ${source}
    ON CONFLICT (subject, name) DO UPDATE
        SET uses = (excluded.uses || allowance.uses)[1:$maxUses::int], expires_at = excluded.expires_at
        WHERE (allowance.uses[$maxUses::int] > $windowStart::timestamptz) IS NOT TRUE
    RETURNING 1`;

export const allowanceValues = (limit, subject, now) => ({
    subject,
    now,
    limitName: limit.name,
    maxUses: limit.max,
    windowStart: earlier(now, limit.window),
    windowEnd: later(now, limit.window),
});

export const SPEND_USE = statement("spend-use", spendOneUse());

export const REFUND_USE = statement(
    "refund-use",
    "UPDATE allowances SET uses = uses[2:] WHERE subject = $subject AND name = $limitName",
);
