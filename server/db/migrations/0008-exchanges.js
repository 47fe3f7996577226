export const up = ({ sql }) =>
    sql(`
    ALTER TABLE posts
        ADD allergens text[],
        ADD pickup_note text,
        ADD use_by timestamptz CHECK (expires_at <= use_by),
        ADD remainder_id uuid;

    CREATE TABLE handovers (
        id uuid PRIMARY KEY,
        response_id uuid NOT NULL UNIQUE REFERENCES responses ON DELETE CASCADE,
        proposer_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        starts_at timestamptz(3) NOT NULL,
        place text NOT NULL,
        confirmed_at timestamptz,
        remind_at timestamptz
    );
    CREATE INDEX handovers_by_reminder ON handovers (remind_at);
    CREATE INDEX handovers_by_proposer ON handovers (proposer_id);

    -- The latest proposal. Agreed values are copied to the entries, where a later proposal leaves them be.
    CREATE TABLE valuations (
        id uuid PRIMARY KEY,
        response_id uuid NOT NULL UNIQUE REFERENCES responses ON DELETE CASCADE,
        proposer_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        currency text NOT NULL,
        given bigint CHECK (given >= 0),
        received bigint CHECK (received >= 0),
        confirmed_at timestamptz
    );
    CREATE INDEX valuations_by_proposer ON valuations (proposer_id);

    -- Each member has their own entry for each thing given or received, which outlives the other member.
    CREATE TABLE exchange_entries (
        id uuid PRIMARY KEY,
        member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        other_id uuid REFERENCES members ON DELETE SET NULL,
        response_id uuid REFERENCES responses ON DELETE SET NULL,
        exchange_id uuid NOT NULL,
        kind text NOT NULL CHECK (kind IN ('swap', 'share', 'help', 'ring')),
        direction text NOT NULL CHECK (direction IN ('given', 'received')),
        what text NOT NULL,
        amount bigint CHECK (amount >= 0),
        currency text CHECK ((currency IS NULL) = (amount IS NULL)),
        completed_at timestamptz(3),
        UNIQUE (response_id, member_id, direction)
    );
    CREATE INDEX exchange_entries_by_member ON exchange_entries (member_id, completed_at);
    CREATE INDEX exchange_entries_by_other ON exchange_entries (other_id);

    CREATE TABLE member_references (
        id uuid PRIMARY KEY,
        response_id uuid NOT NULL REFERENCES responses ON DELETE CASCADE,
        author_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        subject_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        would_deal_again boolean NOT NULL,
        sentence text NOT NULL,
        is_hidden boolean NOT NULL DEFAULT false,
        created_at timestamptz(3) NOT NULL,
        shown_at timestamptz(3) NOT NULL,
        UNIQUE (response_id, author_id)
    );
    CREATE INDEX member_references_by_subject ON member_references (subject_id, author_id, created_at, id);
    CREATE INDEX member_references_by_author ON member_references (author_id);
    CREATE INDEX member_references_hidden ON member_references (created_at DESC, id DESC) WHERE is_hidden;
`);
