import { setTimeout as sleep } from "node:timers/promises";

const PATIENCE_MILLISECONDS = 180_000;
const STEP_MILLISECONDS = 100;

/** Repeats `attempt` until it no longer throws, and returns its result. */
export async function eventually(attempt) {
    const patience = AbortSignal.timeout(PATIENCE_MILLISECONDS);
    for (;;) {
        try {
            return await attempt();
        } catch (error) {
            if (patience.aborted) throw error;
            await sleep(STEP_MILLISECONDS);
        }
    }
}
