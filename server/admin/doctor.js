import { openDatabase } from "../db/database.js";
import { productionParts } from "../productionParts.js";
import * as checks from "./checks.js";

const lineOf = ({ verdict, name, text }) =>
    `${verdict.padEnd(6)}${name.padEnd(13)}${text.replaceAll("\n", "\n".padEnd(20))}`;

/** Checks each part that it can reach, so that one fault hides no other. Throws the report if any failed. */
export async function doctor(environment) {
    const findings = [];
    const parts = {};

    async function examine(name, check) {
        // A refused connection to a name with several addresses has only a code.
        const asFinding = ({ message, code }) => ({ verdict: "FAIL", text: message || code });
        findings.push({ name, ...(await check(parts).catch((error) => asFinding(error.parent ?? error))) });
    }

    await examine("Settings", async () =>
        checks.checkSettings(Object.assign(parts, productionParts(environment))),
    );
    if (parts.settings) {
        await examine("Mail", checks.checkMail);
        await examine("Photo store", checks.checkPhotoStore);
        await examine("Database", async () => {
            parts.db = await openDatabase(parts.settings.DATABASE_URL);
            return checks.checkDatabase(parts);
        });
    }
    if (parts.db) {
        await examine("Jobs", checks.checkJobs);
        await examine("Deletions", checks.checkDeletions);
        await examine("Moderators", checks.checkModerators);
        await examine("Postcodes", checks.checkPostcodes);
        await parts.db.close();
    }

    const report = findings.map(lineOf).join("\n");
    if (findings.some(({ verdict }) => verdict === "FAIL")) throw new Error(report);
    return report;
}
