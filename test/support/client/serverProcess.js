// Run by realServer.js, which calls these methods over the process's message channel.
import { latestCode } from "../members.js";
import { startTestServer } from "../testServer.js";

const server = await startTestServer();
// From here on, time passes only when a test says so.
server.clock.freeze();

const METHODS = {
    codeFor: (email) => latestCode(server, email),
    advanceClock: server.clock.advance,
    restart: server.restart,
};

process.on("message", async ({ id, method, argument }) => {
    process.send({ id, result: await METHODS[method](argument) });
});
process.on("disconnect", server.stop);
process.send({ url: server.url });
