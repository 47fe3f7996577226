export const up = ({ sql }) =>
    sql(`
    CREATE TABLE notices (
        id uuid PRIMARY KEY,
        member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        kind text NOT NULL,
        actor_id uuid REFERENCES members ON DELETE CASCADE,
        post_id uuid REFERENCES posts ON DELETE CASCADE,
        response_id uuid REFERENCES responses ON DELETE CASCADE,
        details jsonb NOT NULL DEFAULT '{}',
        once_key text,
        is_listed boolean NOT NULL DEFAULT true,
        is_read boolean NOT NULL DEFAULT false,
        mail_due_at timestamptz,
        created_at timestamptz(3) NOT NULL,
        expires_at timestamptz NOT NULL
    );
    CREATE INDEX notices_by_member ON notices (member_id, created_at DESC, id DESC);
    CREATE UNIQUE INDEX notices_once ON notices (member_id, kind, once_key) WHERE once_key IS NOT NULL;
    CREATE INDEX notices_to_mail ON notices (mail_due_at) WHERE mail_due_at IS NOT NULL;
    CREATE INDEX notices_by_actor ON notices (actor_id);
    CREATE INDEX notices_by_post ON notices (post_id);
    CREATE INDEX notices_by_response ON notices (response_id) WHERE response_id IS NOT NULL;
    CREATE INDEX notices_by_expiry ON notices (expires_at);

    CREATE TABLE broadcasts (
        post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
        kind text NOT NULL,
        is_spread boolean NOT NULL DEFAULT false,
        created_at timestamptz NOT NULL,
        PRIMARY KEY (post_id, kind)
    );
    CREATE INDEX broadcasts_to_spread ON broadcasts (created_at) WHERE NOT is_spread;

    CREATE TABLE sweeps (
        name text PRIMARY KEY,
        swept_until timestamptz NOT NULL
    );

    -- A block-range index finds one minute's messages, and adds no entry for each message written.
    CREATE INDEX messages_by_time ON messages USING brin (sent_at) WITH (autosummarize = on);
    CREATE INDEX posts_by_expiry ON posts (expires_at) WHERE NOT is_deleted;
`);
