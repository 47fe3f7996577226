import { randomUUID } from "node:crypto";
import { dropDatabase, ensureDatabase } from "../../dev/server/databases.js";
import { findChromium } from "./browser/chromium.js";

// Runs before the tests, so that a missing program is one sentence and not hundreds of failures.
try {
    findChromium();
    const name = `goodturn_test_${randomUUID()}`;
    await ensureDatabase(name);
    await dropDatabase(name);
} catch (error) {
    console.error(error.message);
    process.exit(1);
}
