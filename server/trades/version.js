import { hash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const sources = readdirSync(import.meta.dirname, { recursive: true })
    .filter((file) => /\.(js|yaml)$/.test(file))
    .concat("../spelling.js")
    .sort()
    .map((file) => readFileSync(path.join(import.meta.dirname, file), "utf8"));

/** Changes with the vocabulary and with the code that reads it, so no one has to remember to raise it. */
export const VOCABULARY_VERSION = hash("sha256", sources.join()).slice(0, 12);
