// The purge clears several keys of one row in turn, and each change has the rest checked again. Whether that
// passes depends on the order in which the keys were created, which a restore changes. So it checks at the commit.
export const up = ({ sql }) =>
    sql(`
    DO $block$
    DECLARE key record;
    BEGIN
        FOR key IN
            SELECT conrelid::regclass AS owner, conname FROM pg_constraint
            WHERE contype = 'f' AND connamespace = current_schema()::regnamespace
                AND conrelid IN (SELECT conrelid FROM pg_constraint WHERE confdeltype = 'n')
        LOOP
            EXECUTE format('ALTER TABLE %s ALTER CONSTRAINT %I DEFERRABLE', key.owner, key.conname);
        END LOOP;
    END $block$;
`);
