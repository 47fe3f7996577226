export const up = ({ sql }) =>
    sql(`
    CREATE TABLE accounts (
        id uuid PRIMARY KEY,
        email text NOT NULL UNIQUE,
        created_at timestamptz NOT NULL
    );

    CREATE TABLE sign_in_codes (
        email_hash text PRIMARY KEY,
        code_hash text NOT NULL,
        wrong_tries integer NOT NULL,
        expires_at timestamptz NOT NULL
    );

    CREATE TABLE sessions (
        id uuid PRIMARY KEY,
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        token_hash text NOT NULL UNIQUE,
        created_at timestamptz NOT NULL,
        expires_at timestamptz NOT NULL
    );
    CREATE INDEX sessions_by_account ON sessions (account_id);

    CREATE TABLE allowances (
        subject text NOT NULL,
        name text NOT NULL,
        uses timestamptz[] NOT NULL,
        expires_at timestamptz NOT NULL,
        PRIMARY KEY (subject, name)
    ) WITH (fillfactor = 50);

    CREATE TABLE idempotency_keys (
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        scope text NOT NULL,
        key text NOT NULL,
        input_hash text NOT NULL,
        record_id uuid NOT NULL,
        expires_at timestamptz NOT NULL,
        PRIMARY KEY (account_id, scope, key)
    );

    CREATE TABLE members (
        id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
        display_name text NOT NULL,
        business_name text NOT NULL,
        category text NOT NULL,
        services_offered text NOT NULL DEFAULT '',
        photo_url text,
        lat double precision NOT NULL,
        lng double precision NOT NULL,
        geohash text COLLATE "C" NOT NULL,
        cell text COLLATE "C" NOT NULL GENERATED ALWAYS AS (left(geohash, 5)) STORED,
        true_lat double precision NOT NULL,
        true_lng double precision NOT NULL,
        at_home boolean NOT NULL,
        area_label text NOT NULL DEFAULT '',
        radius_km integer NOT NULL,
        role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
        status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended', 'deleting')),
        notify_prefs jsonb NOT NULL DEFAULT '{}',
        time_zone text NOT NULL DEFAULT 'UTC',
        created_at timestamptz NOT NULL,
        UNIQUE (id, status)
    );
    CREATE INDEX members_by_cell ON members (cell);

    CREATE TABLE blocks (
        id uuid PRIMARY KEY,
        blocker_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        blocked_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        created_at timestamptz NOT NULL,
        UNIQUE (blocker_id, blocked_id)
    );
    CREATE INDEX blocks_by_blocked ON blocks (blocked_id, blocker_id);

    CREATE TABLE posts (
        id uuid PRIMARY KEY,
        author_id uuid NOT NULL,
        author_status text NOT NULL DEFAULT 'active',
        type text NOT NULL CHECK (type IN ('swap', 'share', 'help')),
        title text NOT NULL,
        description text NOT NULL,
        photo_urls text[] NOT NULL DEFAULT '{}',
        lat double precision NOT NULL,
        lng double precision NOT NULL,
        geohash text COLLATE "C" NOT NULL,
        cell text COLLATE "C" NOT NULL GENERATED ALWAYS AS (left(geohash, 5)) STORED,
        at_home boolean NOT NULL,
        area_label text NOT NULL DEFAULT '',
        offer_text text,
        want_text text,
        item_kind text,
        quantity text,
        best_before timestamptz,
        urgency text,
        needed_by timestamptz,
        stage text NOT NULL DEFAULT 'open' CHECK (stage IN ('open', 'matched', 'closed', 'expired')),
        is_hidden boolean NOT NULL DEFAULT false,
        is_deleted boolean NOT NULL DEFAULT false CHECK (NOT is_deleted OR stage = 'closed'),
        accepted_count integer NOT NULL DEFAULT 0,
        pending_count integer NOT NULL DEFAULT 0,
        created_at timestamptz(3) NOT NULL,
        updated_at timestamptz NOT NULL,
        expires_at timestamptz NOT NULL,
        -- The cascade keeps author_status true, so the feed's index can leave out suspended authors.
        FOREIGN KEY (author_id, author_status) REFERENCES members (id, status)
            ON UPDATE CASCADE ON DELETE CASCADE
    );
    CREATE INDEX posts_feed ON posts (cell, created_at DESC, id DESC)
        INCLUDE (lat, lng, geohash, type, expires_at, author_id)
        WHERE stage = 'open' AND NOT is_hidden AND author_status = 'active';
    CREATE INDEX posts_by_author ON posts (author_id, created_at DESC, id DESC);

    CREATE TABLE responses (
        id uuid PRIMARY KEY,
        post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
        post_author_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        responder_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        offer_text text,
        state text NOT NULL DEFAULT 'pending'
            CHECK (state IN ('pending', 'accepted', 'declined', 'withdrawn', 'completed')),
        end_reason text,
        author_confirmed boolean NOT NULL DEFAULT false,
        responder_confirmed boolean NOT NULL DEFAULT false,
        created_at timestamptz(3) NOT NULL
    );
    CREATE UNIQUE INDEX responses_one_live ON responses (post_id, responder_id)
        WHERE state IN ('pending', 'accepted');
    CREATE INDEX responses_by_post ON responses (post_id, created_at DESC, id DESC);
    CREATE INDEX responses_by_responder ON responses (responder_id, created_at DESC, id DESC);
    CREATE INDEX responses_by_post_author ON responses (post_author_id, state);

    -- A conversation has its response's id but no foreign key to it, since it outlives a purged member's.
    CREATE TABLE conversations (
        id uuid PRIMARY KEY,
        post_id uuid REFERENCES posts ON DELETE SET NULL,
        author_id uuid REFERENCES members ON DELETE SET NULL,
        responder_id uuid REFERENCES members ON DELETE SET NULL,
        author_unread integer NOT NULL DEFAULT 0,
        responder_unread integer NOT NULL DEFAULT 0,
        last_seq integer NOT NULL DEFAULT 0,
        last_message text NOT NULL,
        is_last_from_author boolean NOT NULL DEFAULT false,
        last_at timestamptz(3) NOT NULL
    ) WITH (fillfactor = 70);
    -- No index holds a column that a message changes, so that update stays inside its page.
    CREATE INDEX conversations_by_author ON conversations (author_id);
    CREATE INDEX conversations_by_responder ON conversations (responder_id);
    CREATE INDEX conversations_by_post ON conversations (post_id);

    CREATE TABLE messages (
        id uuid PRIMARY KEY,
        conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
        seq integer NOT NULL,
        sender_id uuid REFERENCES members ON DELETE SET NULL,
        kind text NOT NULL,
        body text NOT NULL,
        sent_at timestamptz NOT NULL,
        UNIQUE (conversation_id, seq)
    );
    CREATE INDEX messages_by_sender ON messages (sender_id);
`);
