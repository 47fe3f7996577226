import { purgeAccounts } from "../actions/deletion/purge.js";
import { forgetExpired } from "../actions/forgetExpired.js";
import { noticeMatches } from "../actions/matches/announce.js";
import { sweepPhotos } from "../actions/photos/sweep.js";
import { retireExpiredPosts } from "../actions/posts/retire.js";
import { rereadOutdated } from "../actions/readings.js";
import { noticeSavedSearches } from "../actions/search/savedSearches.js";
import { noticeJobs } from "./notices.js";

export const JOBS = [
    // A schedule is a cron pattern in UTC. Each tick runs in one process only.
    { name: "forget-expired", schedule: "20 * * * *", run: forgetExpired },
    { name: "retire-expired-posts", schedule: "25 * * * *", run: retireExpiredPosts },
    { name: "purge-accounts", schedule: "40 * * * *", run: purgeAccounts },
    { name: "sweep-photos", schedule: "50 * * * *", run: sweepPhotos },
    // With nothing to do it costs one look in each index.
    { name: "reread-outdated", schedule: "* * * * *", run: rereadOutdated },
    { name: "notice-matches", run: noticeMatches },
    { name: "notice-saved-searches", run: noticeSavedSearches },
    ...noticeJobs,
];
