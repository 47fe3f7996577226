export const up = ({ sql }) =>
    sql(`
    ALTER TABLE members
        ADD suspended_at timestamptz(3),
        ADD suspension_reason text;
    CREATE INDEX members_suspended ON members (suspended_at DESC, id DESC) WHERE suspended_at IS NOT NULL;
    CREATE INDEX members_moderating ON members (id) WHERE role = 'moderator';

    ALTER TABLE posts
        ADD hidden_at timestamptz(3),
        ADD hidden_by text CHECK (hidden_by IN ('reports', 'moderator'));
    CREATE INDEX posts_hidden ON posts (hidden_at DESC, id DESC) WHERE hidden_at IS NOT NULL;

    -- A target has no foreign key, since its table depends on its type. Its reports go with its subject.
    CREATE TABLE reports (
        id uuid PRIMARY KEY,
        reporter_id uuid REFERENCES members ON DELETE CASCADE,
        subject_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        target_type text NOT NULL,
        target_id uuid NOT NULL,
        reason text NOT NULL CHECK (reason IN ('spam', 'unsafe', 'offensive', 'other')),
        note text,
        evidence jsonb NOT NULL,
        messages jsonb NOT NULL DEFAULT '[]',
        is_counted boolean NOT NULL DEFAULT false,
        state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'actioned', 'dismissed')),
        created_at timestamptz(3) NOT NULL,
        decided_at timestamptz CHECK ((decided_at IS NULL) = (state = 'open'))
    );
    CREATE UNIQUE INDEX reports_one_open ON reports (target_id, reporter_id) WHERE state = 'open';
    CREATE INDEX reports_queue ON reports (created_at DESC, id DESC) WHERE state = 'open';
    CREATE INDEX reports_by_reporter ON reports (reporter_id, target_id);
    CREATE INDEX reports_by_subject ON reports (subject_id, state);

    -- Names and titles are joined in when it is read, so they leave the log with their member.
    CREATE TABLE moderation_entries (
        id uuid PRIMARY KEY,
        action text NOT NULL,
        moderator_id uuid REFERENCES members ON DELETE SET NULL,
        subject_id uuid REFERENCES members ON DELETE SET NULL,
        post_id uuid REFERENCES posts ON DELETE SET NULL,
        reason text,
        created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX moderation_entries_by_time ON moderation_entries (created_at DESC, id DESC);
    CREATE INDEX moderation_entries_by_moderator ON moderation_entries (moderator_id);
    CREATE INDEX moderation_entries_by_subject ON moderation_entries (subject_id);
    CREATE INDEX moderation_entries_by_post ON moderation_entries (post_id);
`);
