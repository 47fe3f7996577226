import { statement } from "../statement.js";

/** Returns the key's first claim. The empty update waits for a twin in flight, and then yields its row. */
export const CLAIM_KEY = statement(
    "claim-key",
    `INSERT INTO idempotency_keys (account_id, scope, key, input_hash, record_id, expires_at)
    VALUES ($accountId, $scope, $key, $inputHash, $recordId, $expiresAt)
    ON CONFLICT (account_id, scope, key) DO UPDATE SET key = excluded.key
    RETURNING input_hash AS "inputHash", record_id AS "recordId"`,
);
