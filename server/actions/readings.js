import { Op } from "sequelize";
import { updateRows } from "../db/queries/updateRows.js";
import { readSwap } from "../trades/fit.js";
import { standingQueryOf } from "../trades/search/query.js";
import { termsOfBusiness, termsOfPost } from "../trades/search/terms.js";
import { VOCABULARY_VERSION } from "../trades/version.js";

const BATCH_SIZE = 200;

// A reading is what the vocabulary makes of a record's text, stored with the record and the vocabulary's version.

export const POST_READING = {
    model: "Post",
    // A closed post never opens again.
    where: { stage: ["open", "matched"] },
    read(post) {
        const { wantStems, ...stored } = readSwap(post);
        return { ...stored, searchTerms: termsOfPost(post, stored) };
    },
};

export const MEMBER_READING = {
    model: "Member",
    read: (member) => ({ searchTerms: termsOfBusiness(member) }),
};

export const SAVED_SEARCH_READING = {
    model: "SavedSearch",
    read: ({ q }) => ({ standingQuery: standingQueryOf(q) }),
};

export const READINGS = [POST_READING, MEMBER_READING, SAVED_SEARCH_READING];

/** The attributes to save with a record whenever its text is written. */
export const readingOf = ({ read }, record) => ({ ...read(record), vocabularyVersion: VOCABULARY_VERSION });

// Unlike "not equal", the two ranges can be found in an index.
const IS_OUTDATED = {
    vocabularyVersion: { [Op.or]: { [Op.lt]: VOCABULARY_VERSION, [Op.gt]: VOCABULARY_VERSION } },
};

const rereadBatch = (db, reading) =>
    db.transaction(async (transaction) => {
        const records = await db[reading.model].findAll({
            where: { ...reading.where, ...IS_OUTDATED },
            limit: BATCH_SIZE,
            lock: transaction.LOCK.NO_KEY_UPDATE,
            skipLocked: true,
            raw: true,
            transaction,
        });
        const rows = records.map((record) => ({ id: record.id, ...readingOf(reading, record) }));
        await updateRows(db[reading.model], rows, transaction);
        return rows.length;
    });

/** Reads again whatever was read with another version of the vocabulary. */
export async function rereadOutdated({ db }) {
    for (const reading of READINGS) {
        let count;
        do count = await rereadBatch(db, reading);
        while (count === BATCH_SIZE);
    }
}
