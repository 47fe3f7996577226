export const up = ({ sql }) =>
    sql(`
    -- A row outlives its owner until its files are gone, so a store that is down leaves none behind.
    CREATE TABLE photos (
        id uuid PRIMARY KEY,
        owner_id uuid REFERENCES accounts ON DELETE SET NULL,
        url text NOT NULL UNIQUE,
        attempt_key text,
        input_hash text,
        created_at timestamptz NOT NULL,
        kept_until timestamptz NOT NULL
    );
    CREATE INDEX photos_by_owner ON photos (owner_id, attempt_key);
    CREATE INDEX photos_due ON photos (kept_until) WHERE owner_id IS NOT NULL;

    CREATE INDEX posts_by_photo ON posts USING gin (photo_urls) WITH (fastupdate = off)
        WHERE photo_urls <> '{}';
    CREATE INDEX messages_by_photo ON messages (body) WHERE kind = 'photo';
`);
