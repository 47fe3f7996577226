import { statement } from "../statement.js";

const byNearnessTo = (lng, lat) => `ORDER BY point(towns.lng, towns.lat) <-> point(${lng}, ${lat})`;

// Many files give a point and no more, so the nearest town supplies the rest.
const WITH_NEAREST_TOWN = `LEFT JOIN LATERAL (
    SELECT * FROM towns ${byNearnessTo("found.lng", "found.lat")} LIMIT 1
) nearest ON found.country IN ('', nearest.country)`;

const SURROUNDINGS = `found.lat, found.lng, found.postcode, found.town,
    coalesce(nearest.name, '') AS "nearestTown", coalesce(nearest.country, found.country) AS country,
    coalesce(nearest.region_keys, '[]') AS "regionKeys"`;

export const TOWNS_AROUND = statement(
    "towns-around",
    `SELECT name, population, lat, lng FROM towns ${byNearnessTo("$lng", "$lat")} LIMIT 24`,
);

export const TOWNS_NAMED = statement(
    "towns-named",
    `SELECT key, is_alias AS "isAlias", name, county, region, country, region_keys AS "regionKeys",
        population, lat, lng
    FROM town_names JOIN towns ON id = town_id WHERE key = ANY ($keys::text[]) ORDER BY id`,
);

/** One postcode may list hundreds of hamlets, so this takes those that were typed and a few more. */
export const POSTCODES_KEYED = statement(
    "postcodes-keyed",
    `SELECT key, town_key AS "townKey", coalesce(nullif(found.region, ''), nearest.region) AS region, ${SURROUNDINGS}
    FROM (
        SELECT *, row_number() OVER (
            PARTITION BY key, zone ORDER BY town_key = ANY ($townKeys::text[]) DESC, town_key
        ) AS rank
        FROM postcodes WHERE key = ANY ($keys::text[])
    ) found ${WITH_NEAREST_TOWN}
    WHERE rank <= CASE WHEN found.country = $country THEN 8 ELSE 2 END`,
);

/** For each reading of the street and number: its rows in each of `$cells`, and a few from anywhere. */
export const ADDRESSES_READ_AS = statement(
    "addresses-read-as",
    `WITH known AS MATERIALIZED (
        SELECT reading.*
        FROM unnest($streetKeys::text[], $numberKeys::text[]) WITH ORDINALITY AS reading (street, number, position)
        CROSS JOIN LATERAL (
            SELECT FROM addresses WHERE street_key = reading.street AND number_key = reading.number LIMIT 1
        ) anywhere
    )
    SELECT position::int - 1 AS reading, found.number, found.street, nearest.region, ${SURROUNDINGS}
    FROM (
        SELECT DISTINCT known.position, address.*
        FROM known CROSS JOIN unnest($cells::text[] || ''::text) AS prefix CROSS JOIN LATERAL (
            SELECT * FROM addresses
            WHERE street_key = known.street AND number_key = known.number
                AND cell BETWEEN prefix AND prefix || '~'
            LIMIT CASE prefix WHEN '' THEN 10 ELSE 100 END
        ) address
    ) found ${WITH_NEAREST_TOWN}
    ORDER BY position, cell`,
);
