import { randomBytes, randomUUID, X509Certificate } from "node:crypto";
import { readFile } from "node:fs/promises";
import { createSecureContext } from "node:tls";
import { MAX_PURGE_WAIT_DAYS } from "@goodturn/rules/account";
import { DAY, earlier, HOUR } from "@goodturn/rules/time";
import { Op } from "sequelize";
import { WORKER_NAME } from "../adapters/jobWorker.js";
import { COUNTRIES_WITHOUT_POSTCODES, DATABASE_STATE, JOB_STATE } from "../db/queries/checkup.js";
import { readDistrictPostcodes } from "../places/bundled/towns.js";
import { countryName } from "../places/countries.js";
import { postcodeKey } from "../places/words.js";

// A check returns `fine(…)` or `advice(…)`, or throws what is broken.
const fine = (text) => ({ verdict: "ok", text });
const advice = (text) => ({ verdict: "note", text });

const RENEWAL_WARNING = 14 * DAY;

export async function checkSettings({ settings: { TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY } }) {
    if (TRUST_PROXY === true) return advice("TRUST_PROXY believes every caller. Name your proxy's address.");
    if (!TLS_CERT_FILE) return fine("Complete, with TLS left to the proxy.");

    const [cert, key] = await Promise.all([readFile(TLS_CERT_FILE), readFile(TLS_KEY_FILE)]);
    createSecureContext({ cert, key });
    const { validTo } = new X509Certificate(cert);
    const timeLeft = new Date(validTo) - Date.now();
    if (timeLeft < 0) throw new Error(`The certificate ran out on ${validTo}.`);
    return (timeLeft < RENEWAL_WARNING ? advice : fine)(`The certificate lasts until ${validTo}.`);
}

export async function checkMail({ mailer }) {
    await mailer.verify();
    return fine("The relay answers and lets us in.");
}

export async function checkPhotoStore({ photoStore }) {
    const key = `doctor-${randomUUID()}`;
    const bytes = randomBytes(64);
    await photoStore.write(key, bytes);
    const stored = await photoStore.read(key).finally(() => photoStore.remove(key));
    if (!stored || !bytes.equals(stored)) throw new Error("A test file did not come back as it was written.");
    return fine("A test file was written, read and removed.");
}

export async function checkDatabase({ db }) {
    const [{ version, encoding, isDurable }] = await db.run(DATABASE_STATE);
    if (encoding !== "UTF8") throw new Error(`Its encoding is ${encoding}. Create it with ENCODING 'UTF8'.`);
    if (!isDurable) return advice("With fsync or synchronous_commit off, a power cut can lose messages.");
    return fine(`PostgreSQL ${version}, with every migration applied.`);
}

export async function checkJobs({ db }) {
    const [{ overdue, failing, hasWorker }] = await db.run(JOB_STATE, { workerName: WORKER_NAME });
    if (!hasWorker) return advice("No server is running, so no mail is sent and no account is erased.");
    if (failing) throw new Error(`These keep failing, and the server's log says why: ${failing}.`);
    if (overdue > 0) throw new Error(`Waiting for over ten minutes: ${overdue}.`);
    return fine("A server is running them, and none is late.");
}

export async function checkDeletions({ db }) {
    const dueSince = earlier(new Date(), MAX_PURGE_WAIT_DAYS * DAY + 2 * HOUR);
    const where = { state: "pending", requestedAt: { [Op.lt]: dueSince } };
    const overdue = await db.DeletionRequest.count({ where });
    if (overdue > 0) throw new Error(`Overdue: ${overdue}. Run the purge command.`);
    return fine("None is overdue.");
}

export async function checkModerators({ db }) {
    const count = await db.Member.count({ where: { role: "moderator", status: "active" } });
    if (count >= 2) return fine(`There are ${count}.`);
    return advice(
        `${count} of the 2 needed, as none can decide a report about themselves. Use grant-moderator.`,
    );
}

export async function checkPostcodes({ db }) {
    // The few city districts that come with the towns do not make a country's postcodes.
    const districts = [];
    for await (const { country, postcode } of readDistrictPostcodes()) {
        districts.push(country + postcodeKey(postcode));
    }
    const lacking = await db.run(COUNTRIES_WITHOUT_POSTCODES, { districts });
    if (lacking.length === 0) return fine("Loaded for every country that has members.");
    const names = lacking.map(({ country }) => `${countryName(country)} (${country})`);
    return advice(`No postcodes are loaded for members in: ${names.join(", ")}. Use import-places.`);
}
