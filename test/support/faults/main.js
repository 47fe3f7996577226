import { startCluster } from "./cluster.js";
import { runFaults } from "./scenario.js";

const cluster = await startCluster();
try {
    const { messages, posts, photos } = await runFaults(
        cluster,
        { pairs: 3, kills: 20, cuts: 10 },
        console.log,
    );
    console.log(`${messages} messages, ${posts} posts and ${photos} photos were acknowledged.`);
    console.log("None was lost or doubled, every client caught up, and every job ran.");
} finally {
    await cluster.stop();
}
