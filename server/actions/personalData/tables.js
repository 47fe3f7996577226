import * as purge from "../../db/queries/purge.js";
import * as exchanges from "./exchangeReaders.js";
import * as own from "./readers.js";
import * as search from "./searchReaders.js";

/** Deleting the account deletes the member's rows, or takes their id out of other members' rows. */
const BY_FOREIGN_KEYS = [];

const NOT_PERSONAL = { purge: [], read: null };

/**
 * Every table, with what it takes to erase a member from it and to give them a copy.
 * - `purge`: statements that run before the account is deleted.
 * - `read(context, member)`: gives sections of their download. It is null for a table of hashes and
 *   bookkeeping, and for one that another line's reader covers.
 */
export const PERSONAL_DATA = {
    accounts: { purge: BY_FOREIGN_KEYS, read: null },
    members: { purge: BY_FOREIGN_KEYS, read: own.profile },
    sessions: { purge: BY_FOREIGN_KEYS, read: own.sessions },
    passkeys: { purge: BY_FOREIGN_KEYS, read: own.passkeys },
    passkey_challenges: { purge: BY_FOREIGN_KEYS, read: null },
    sign_in_codes: { purge: [purge.DELETE_CODES], read: null },
    allowances: { purge: [purge.DELETE_ALLOWANCES], read: null },
    idempotency_keys: { purge: BY_FOREIGN_KEYS, read: null },
    posts: { purge: BY_FOREIGN_KEYS, read: own.posts },
    responses: { purge: BY_FOREIGN_KEYS, read: own.responses },
    conversations: {
        purge: [purge.DELETE_DESERTED_CHATS, purge.BLANK_PREVIEWS, purge.CLEAR_UNREAD],
        read: own.conversations,
    },
    messages: { purge: [purge.BLANK_MESSAGES], read: own.messages },
    // The rows lose their owner, and go with their files after the commit.
    photos: { purge: BY_FOREIGN_KEYS, read: own.photos },
    blocks: { purge: BY_FOREIGN_KEYS, read: own.blocks },
    reports: { purge: [purge.DELETE_REPORTS], read: own.reports },
    moderation_entries: { purge: [purge.BLANK_DECISION_REASONS], read: own.decisions },
    notices: { purge: [purge.DELETE_RING_ALERTS], read: own.notices },
    broadcasts: { purge: BY_FOREIGN_KEYS, read: null },
    dismissals: { purge: BY_FOREIGN_KEYS, read: own.dismissedMatches },
    ring_seats: { purge: BY_FOREIGN_KEYS, read: own.ringSeats },
    exchange_entries: { purge: [purge.DELETE_UNFINISHED_EXCHANGES], read: exchanges.entries },
    handovers: { purge: BY_FOREIGN_KEYS, read: exchanges.handovers },
    valuations: { purge: BY_FOREIGN_KEYS, read: exchanges.valuations },
    member_references: { purge: BY_FOREIGN_KEYS, read: exchanges.references },
    saved_searches: { purge: BY_FOREIGN_KEYS, read: search.savedSearches },
    invitations: { purge: BY_FOREIGN_KEYS, read: search.invitations },
    // A job whose payload names a member or a post ends its key with that id.
    "graphile_worker.jobs": { purge: [purge.DELETE_JOBS], read: null },

    // What a purge leaves on purpose.
    deletion_requests: { purge: [], read: null },
    address_restrictions: { purge: BY_FOREIGN_KEYS, read: null },

    rings: NOT_PERSONAL,
    sweeps: NOT_PERSONAL,
    event_senders: NOT_PERSONAL,
    migrations: NOT_PERSONAL,
    gazetteer_edition: NOT_PERSONAL,
    towns: NOT_PERSONAL,
    town_names: NOT_PERSONAL,
    postcodes: NOT_PERSONAL,
    addresses: NOT_PERSONAL,
};
