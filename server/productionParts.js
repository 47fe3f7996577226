import { createSmtpMailer } from "./adapters/smtpMailer.js";
import { createLog } from "./log.js";
import { readSettings } from "./settings.js";

/** The real adapters, built from the operator's settings. */
export function productionParts(environment) {
    const settings = readSettings(environment);
    return { settings, log: createLog(), mailer: createSmtpMailer(settings) };
}
