import { after } from "mocha";
import { startTestServer } from "./testServer.js";

/** A test server that lasts as long as the calling file's tests. */
export async function serverForFile(parts) {
    const server = await startTestServer(parts);
    after(() => server.stop());
    return server;
}
