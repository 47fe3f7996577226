export const up = ({ sql }) =>
    sql(`
    -- With the area in each entry, a look-up costs the same however many other towns use the word.
    CREATE FUNCTION terms_in_area(cell text, terms tsvector) RETURNS tsvector LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN array_to_tsvector(keys_in_cell(left(cell, 4), tsvector_to_array(terms)));

    ALTER TABLE posts ADD search_terms tsvector NOT NULL DEFAULT '';
    -- Publishing only appends to the pending list, which stays short because every search reads it.
    CREATE INDEX posts_by_term ON posts USING gin (terms_in_area(cell, search_terms))
        WITH (gin_pending_list_limit = 64) WHERE stage = 'open';

    ALTER TABLE members
        ADD directory_choice boolean,
        ADD search_terms tsvector NOT NULL DEFAULT '',
        ADD vocabulary_version text NOT NULL DEFAULT '';
    CREATE INDEX members_by_term ON members USING gin (terms_in_area(cell, search_terms))
        WITH (gin_pending_list_limit = 64);
    CREATE INDEX members_in_directory ON members (cell) INCLUDE (id, lat, lng, category)
        WHERE status = 'active' AND coalesce(directory_choice, NOT at_home);
    CREATE INDEX members_by_vocabulary ON members (vocabulary_version);

    CREATE TABLE saved_searches (
        id uuid PRIMARY KEY,
        member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        q text NOT NULL,
        type text CHECK (type IN ('swap', 'share', 'help')),
        standing_query tsquery,
        vocabulary_version text NOT NULL,
        created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX saved_searches_by_member ON saved_searches (member_id);
    CREATE INDEX saved_searches_by_vocabulary ON saved_searches (vocabulary_version);

    CREATE TABLE invitations (
            id uuid PRIMARY KEY,
        post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
        member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        created_at timestamptz NOT NULL,
        UNIQUE (post_id, member_id)
    );
    CREATE INDEX invitations_by_member ON invitations (member_id);
`);
