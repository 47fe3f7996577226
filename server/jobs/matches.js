import { noticeMatches } from "../actions/matches/announce.js";
import { rereadOutdated } from "../actions/matches/readings.js";

export const matchJobs = [
    { name: "notice-matches", run: noticeMatches },
    // With nothing to do it costs one look in an index.
    { name: "reread-outdated", schedule: "* * * * *", run: rereadOutdated },
];
