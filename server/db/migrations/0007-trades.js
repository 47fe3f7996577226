export const up = ({ sql }) =>
    sql(`
    ALTER TABLE posts
        ADD offer_keys text[] NOT NULL DEFAULT '{}',
        ADD want_keys text[] NOT NULL DEFAULT '{}',
        ADD offer_stems text[] NOT NULL DEFAULT '{}',
        ADD vocabulary_version text NOT NULL DEFAULT '';

    -- With the cell in each entry, one look-up finds a trade nearby and none of it elsewhere.
    CREATE FUNCTION keys_in_cell(cell text, keys text[]) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN ARRAY(SELECT cell || key FROM unnest(keys) AS key);
    CREATE INDEX swaps_by_offer ON posts USING gin (keys_in_cell(cell, offer_keys)) WITH (fastupdate = off)
        WHERE type = 'swap' AND stage = 'open';
    CREATE INDEX swaps_by_want ON posts USING gin (keys_in_cell(cell, want_keys)) WITH (fastupdate = off)
        WHERE type = 'swap' AND stage = 'open';
    CREATE INDEX posts_by_vocabulary ON posts (vocabulary_version) WHERE stage IN ('open', 'matched');

    CREATE TABLE dismissals (
        post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
        kind text NOT NULL CHECK (kind IN ('two-way', 'ring', 'one-way')),
        supplier_post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
        receiver_post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
        PRIMARY KEY (post_id, kind, supplier_post_id, receiver_post_id)
    );
    CREATE INDEX dismissals_by_supplier ON dismissals (supplier_post_id);
    CREATE INDEX dismissals_by_receiver ON dismissals (receiver_post_id);

    -- A ring holds nothing about anyone, so it can outlive one of its members for the other two.
    CREATE TABLE rings (
        id uuid PRIMARY KEY,
        state text NOT NULL DEFAULT 'proposed' CHECK (state IN ('proposed', 'agreed', 'declined', 'lapsed')),
        created_at timestamptz(3) NOT NULL,
        expires_at timestamptz NOT NULL
    );
    CREATE INDEX rings_by_expiry ON rings (expires_at);

    CREATE TABLE ring_seats (
        ring_id uuid NOT NULL REFERENCES rings ON DELETE CASCADE,
        place integer NOT NULL CHECK (place BETWEEN 0 AND 2),
        member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
        gives text NOT NULL,
        answer text CHECK (answer IN ('agreed', 'declined')),
        PRIMARY KEY (ring_id, place)
    );
    CREATE INDEX ring_seats_by_member ON ring_seats (member_id);
    CREATE INDEX ring_seats_by_post ON ring_seats (post_id);

    ALTER TABLE responses ADD ring_id uuid REFERENCES rings;
    CREATE INDEX responses_by_ring ON responses (ring_id) WHERE ring_id IS NOT NULL;
`);
