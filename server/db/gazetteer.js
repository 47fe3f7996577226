import { geohashOf } from "@goodturn/rules/geohash";
import { houseNumberKey, nameKey, postcodeKey } from "../places/words.js";
import { copyRows } from "./copyRows.js";

// Rows with the same keys in one cell of this geohash length are the same house, street or postcode.
const CELL_LENGTH = { house: 6, street: 5, postcode: 3 };

const STAGED =
    "staged (lat, lng, cell, street_key, number_key, key, town_key, number, street, postcode, town, region, country)";

const CREATE_STAGED = `CREATE TEMPORARY TABLE staged (
    position bigint GENERATED ALWAYS AS IDENTITY, lat float8, lng float8, cell text COLLATE "C",
    street_key text COLLATE "C", number_key text COLLATE "C", key text COLLATE "C", town_key text COLLATE "C",
    number text, street text, postcode text, town text, region text, country text COLLATE "C",
    zone text COLLATE "C" GENERATED ALWAYS AS (
        coalesce(nullif(country, ''), left(cell, ${CELL_LENGTH.postcode}))
    ) STORED
)`;

/** Leaves unchanged rows alone, so that a repeated import does not double the table on disk. */
function replacing(columns) {
    const of = (table) => `(${columns.map((column) => `${table}.${column}`)})`;
    return `DO UPDATE SET (${columns}) = ${of("excluded")} WHERE ${of("stored")} <> ${of("excluded")}`;
}

const POSTCODE_COLUMNS = "lat, lng, key, town_key, zone, postcode, town, region, country";

const MERGE_POSTCODES = `
    INSERT INTO postcodes AS stored (${POSTCODE_COLUMNS})
    SELECT DISTINCT ON (key, town_key, zone) ${POSTCODE_COLUMNS} FROM staged WHERE street_key = '' AND key <> ''
    ORDER BY key, town_key, zone, position DESC
    ON CONFLICT (key, town_key, zone) ${replacing(["lat", "lng", "postcode", "town", "region"])}`;

const mergeAddresses = (select) => `
    INSERT INTO addresses AS stored (lat, lng, street_key, number_key, cell, number, street, postcode, town, country)
    ${select}
    ON CONFLICT (street_key, number_key, cell)
    ${replacing(["lat", "lng", "number", "street", "postcode", "town", "country"])}`;

const MERGE_HOUSES = mergeAddresses(`
    SELECT DISTINCT ON (street_key, number_key, cell)
        lat, lng, street_key, number_key, cell, number, street, postcode, town, country
    FROM staged WHERE street_key <> '' AND number_key <> ''
    ORDER BY street_key, number_key, cell, key = '', position DESC`);

// A street's point is its middlemost house, which unlike an average lies on the street when it bends.
const MERGE_STREETS = mergeAddresses(`
    SELECT DISTINCT ON (street_key, stretch) lat, lng, street_key, '', stretch, '', street, '', town, country
    FROM (SELECT *, left(cell, ${CELL_LENGTH.street}) AS stretch FROM staged WHERE street_key <> '') house
    WINDOW neighbours AS (PARTITION BY street_key, stretch)
    ORDER BY street_key, stretch,
        point(lng, lat) <-> point(avg(lng) OVER neighbours, avg(lat) OVER neighbours), position`);

// An extract may hold only a corner of a postcode, so its houses never replace a postal file's point.
const ADD_POSTCODES_OF_HOUSES = `
    INSERT INTO postcodes (${POSTCODE_COLUMNS})
    SELECT * FROM (
        SELECT avg(lat) AS lat, avg(lng) AS lng, key, town_key, zone, min(postcode), min(town), '', min(country)
        FROM staged WHERE street_key <> '' AND key <> '' GROUP BY key, town_key, zone
    ) gathered
    WHERE NOT EXISTS (
        SELECT FROM postcodes known
        WHERE known.key = gathered.key AND point(known.lng, known.lat) <-> point(gathered.lng, gathered.lat) < 0.5
    )
    ON CONFLICT DO NOTHING`;

function stagedRow(record) {
    const {
        lat,
        lng,
        number = "",
        street = "",
        postcode = "",
        town = "",
        region = "",
        country = "",
    } = record;
    // "Paris 11" and "Dublin 6" are typed without their numbers.
    const townKey = nameKey(town.replace(/ \d+$/, ""));
    const keys = [nameKey(street), houseNumberKey(number), postcodeKey(postcode), townKey];
    return [
        lat,
        lng,
        geohashOf(record, CELL_LENGTH.house),
        ...keys,
        number,
        street,
        postcode,
        town,
        region,
        country,
    ];
}

/** Runs `work({sql, copy})` as the gazetteer's only writer. Lookups see all of its changes or none. */
export const changeGazetteer = (db, work) =>
    db.sequelize.transaction(async (transaction) => {
        const sql = async (text, values) => (await transaction.connection.query(text, values)).rows;
        await sql(
            "SELECT pg_advisory_xact_lock(hashtext('goodturn gazetteer')); SET LOCAL work_mem = '64MB'",
        );
        return work({ sql, copy: (...what) => copyRows(transaction, ...what) });
    });

/**
 * Adds or updates records of `{lat, lng, number?, street?, postcode?, town?, region?, country?}`.
 * They come in `batches`, between which the connection is free for their source to use.
 */
export async function storePlaces({ sql, copy }, batches) {
    await sql(CREATE_STAGED);
    for await (const records of batches) await copy(STAGED, records, stagedRow);
    await sql("ANALYZE staged");
    for (const step of [MERGE_POSTCODES, MERGE_HOUSES, MERGE_STREETS, ADD_POSTCODES_OF_HOUSES])
        await sql(step);
    await sql("DROP TABLE staged; ANALYZE postcodes, addresses");
}

const TOWN_COLUMNS = "id, population, lat, lng, name, county, region, country, region_keys";

function townRow({ population, lat, lng, name, county, region, country, regionKeys, keys }) {
    return [population, lat, lng, name, county, region, country, JSON.stringify(regionKeys), keys.join(" ")];
}

/** Replaces every town. The first of a town's `keys` is that of its usual name. */
export async function replaceTowns({ sql, copy }, towns) {
    let lastId = 0;
    await sql("CREATE TEMPORARY TABLE staged_towns (LIKE towns, keys text) ON COMMIT DROP");
    await copy(`staged_towns (${TOWN_COLUMNS}, keys)`, towns, (town) => [(lastId += 1), ...townRow(town)]);
    await sql(`
        DELETE FROM towns;
        DELETE FROM town_names;
        INSERT INTO towns (${TOWN_COLUMNS}) SELECT ${TOWN_COLUMNS} FROM staged_towns;
        INSERT INTO town_names (town_id, is_alias, key)
        SELECT id, position > 1, key
        FROM staged_towns, unnest(string_to_array(keys, ' ')) WITH ORDINALITY AS spelling (key, position)
        ORDER BY key COLLATE "C";
        ANALYZE towns, town_names`);
}
