import { finishRestore } from "../actions/deletion/finishRestore.js";
import { purgeAccounts } from "../actions/deletion/purge.js";
import { setRole } from "../actions/members/roles.js";
import { importPlaces } from "../actions/places/importPlaces.js";
import { doctor } from "./doctor.js";

/**
 * `run` returns what to print. A command needs only DATABASE_URL, unless it has `needsAllSettings`.
 * One that must work while the settings or the database do not has `runAlone` instead.
 */
export const COMMANDS = [
    {
        name: "doctor",
        operands: [],
        summary: "Check the settings, database, mail, photo store and jobs",
        runAlone: doctor,
    },
    {
        name: "grant-moderator",
        operands: ["EMAIL"],
        summary: "Make a member a moderator",
        run: (context, email) => setRole(context, email, "moderator"),
    },
    {
        name: "revoke-moderator",
        operands: ["EMAIL"],
        summary: "Make a moderator an ordinary member",
        run: (context, email) => setRole(context, email, "member"),
    },
    {
        name: "purge",
        operands: [],
        summary: "Erase the accounts whose deletion is due",
        needsAllSettings: true,
        run: purgeAccounts,
    },
    {
        name: "finish-restore",
        operands: ["LEDGER"],
        summary: "Repeat the deletions that a restored backup undid",
        needsAllSettings: true,
        run: finishRestore,
    },
    {
        name: "import-places",
        operands: ["FILE"],
        summary: "Add postcodes or street addresses to the gazetteer",
        run: (context, file) => importPlaces(context, file, console.log),
    },
];
