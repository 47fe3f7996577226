import { purgeAccounts } from "../actions/deletion/purge.js";
import { setRole } from "../actions/members/roles.js";
import { importPlaces } from "../actions/places/importPlaces.js";

/** `run` returns what to print. A command needs only DATABASE_URL, unless it has `needsAllSettings`. */
export const COMMANDS = [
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
        name: "import-places",
        operands: ["FILE"],
        summary: "Add postcodes or street addresses to the gazetteer",
        run: (context, file) => importPlaces(context, file, console.log),
    },
];
