export const up = ({ sql }) =>
    sql(`
    CREATE TABLE gazetteer_edition (edition text PRIMARY KEY);

    CREATE TABLE towns (
        id integer PRIMARY KEY,
        population integer NOT NULL,
        lat float8 NOT NULL,
        lng float8 NOT NULL,
        name text NOT NULL,
        county text NOT NULL,
        region text NOT NULL,
        country text NOT NULL,
        region_keys json NOT NULL
    );
    CREATE INDEX towns_by_point ON towns USING spgist (point(lng, lat));

    CREATE TABLE town_names (
        town_id integer NOT NULL,
        is_alias boolean NOT NULL,
        key text COLLATE "C" NOT NULL
    );
    CREATE INDEX town_names_by_key ON town_names (key);

    CREATE TABLE postcodes (
        lat float8 NOT NULL,
        lng float8 NOT NULL,
        key text COLLATE "C",
        town_key text COLLATE "C",
        zone text COLLATE "C",
        postcode text NOT NULL,
        town text NOT NULL,
        region text NOT NULL,
        country text NOT NULL,
        PRIMARY KEY (key, town_key, zone)
    );
    COMMENT ON COLUMN postcodes.zone IS 'The country, or a coarse geohash where the file names none';

    CREATE TABLE addresses (
        lat float8 NOT NULL,
        lng float8 NOT NULL,
        street_key text COLLATE "C",
        number_key text COLLATE "C",
        cell text COLLATE "C",
        number text NOT NULL,
        street text NOT NULL,
        postcode text NOT NULL,
        town text NOT NULL,
        country text NOT NULL,
        PRIMARY KEY (street_key, number_key, cell)
    );
    COMMENT ON COLUMN addresses.number_key IS 'Empty in the row that stands for the street as a whole';
`);
