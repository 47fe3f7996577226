import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

/** Runs one of the server's entry points with only these settings, and returns its exit code and output. */
export async function runEntry(entry, env, ...operands) {
    const file = fileURLToPath(new URL(`../../server/${entry}`, import.meta.url));
    const run = promisify(execFile)(process.execPath, [file, ...operands], { env });
    const { code = 0, stdout, stderr } = await run.catch((failure) => failure);
    return { code, output: `${stdout}${stderr}`.trim() };
}
