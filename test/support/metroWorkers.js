import { availableParallelism } from "node:os";

/** Options for `expo export`, which would otherwise use only one of two cores. */
export const EVERY_CORE = ["--max-workers", `${availableParallelism()}`];
