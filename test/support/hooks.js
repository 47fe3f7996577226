import { mock } from "node:test";
import { forgetStreets } from "./members.js";

const tidyings = [];

/** Runs `tidy` when the current test ends, whether it passes or fails. */
export const afterTest = (tidy) => void tidyings.push(tidy);

// A worker runs many files, so nothing may carry over from one to the next.
export const mochaHooks = {
    async afterEach() {
        mock.reset();
        for (const tidy of tidyings.splice(0)) await tidy();
    },
    afterAll: forgetStreets,
};
