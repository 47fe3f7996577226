import { runInThisContext } from "node:vm";

// Jest gives each file a copy of `process.env`, and only the real one moves the time zone.
const { env } = runInThisContext("process");
const usualZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Runs a test with the phone in `timeZone` and its clock at `instant`. */
export async function travelTo(timeZone, instant, run) {
    env.TZ = timeZone;
    jest.useFakeTimers({ now: new Date(instant) });
    try {
        await run();
    } finally {
        env.TZ = usualZone;
    }
}
