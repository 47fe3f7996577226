export const up = ({ sql }) =>
    sql(`
    ALTER TABLE members ADD rules_accepted_at timestamptz;

    CREATE TABLE passkeys (
        id uuid PRIMARY KEY,
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        credential_id text NOT NULL UNIQUE,
        public_key bytea NOT NULL,
        counter bigint NOT NULL,
        name text NOT NULL,
        created_at timestamptz(3) NOT NULL,
        last_used_at timestamptz
    );
    CREATE INDEX passkeys_by_account ON passkeys (account_id);

    CREATE TABLE passkey_challenges (
        challenge text PRIMARY KEY,
        account_id uuid REFERENCES accounts ON DELETE CASCADE,
        expires_at timestamptz NOT NULL
    );

    -- No foreign key: the request outlives the account, as the record that it was carried out.
    CREATE TABLE deletion_requests (
        id uuid PRIMARY KEY,
        member_id uuid NOT NULL UNIQUE,
        state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'done')),
        requested_at timestamptz NOT NULL
    );
    CREATE INDEX deletion_requests_pending ON deletion_requests (requested_at) WHERE state = 'pending';

    CREATE TABLE address_restrictions (
        id uuid PRIMARY KEY,
        email_hash text NOT NULL,
        blocker_id uuid REFERENCES members ON DELETE CASCADE,
        expires_at timestamptz NOT NULL
    );
    CREATE INDEX address_restrictions_by_address ON address_restrictions (email_hash);
    CREATE INDEX address_restrictions_by_blocker ON address_restrictions (blocker_id);
`);
