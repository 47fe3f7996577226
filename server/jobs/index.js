import { forgetExpired } from "../actions/forgetExpired.js";

export const JOBS = [
    // A schedule is a cron pattern in UTC. Each tick runs in one process only.
    { name: "forget-expired", schedule: "20 * * * *", run: forgetExpired },
];
