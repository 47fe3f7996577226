import { seedNeighbourhood } from "./seed.js";

// This table exists only while seeding, so a start that finds it knows that the last one was cut short.
const MARKER = "unfinished_sample";

/** Seeds a database that has no members. With `reset`, or after a seeding that never ended, empties it first. */
export async function seedOnce(context, { reset = false } = {}) {
    const { Account } = context.db;
    const { sequelize } = Account;
    const wasCutShort = await sequelize.getQueryInterface().tableExists(MARKER);
    if (!reset && !wasCutShort && (await Account.count()) > 0) return;

    await sequelize.query(`CREATE TABLE IF NOT EXISTS ${MARKER} (); TRUNCATE accounts, allowances CASCADE`);
    await seedNeighbourhood(context);
    await sequelize.query(`DROP TABLE ${MARKER}`);
}
