const path = require("node:path");
const config = require("../metro.config");

module.exports = {
    ...config,
    watchFolders: [path.dirname(__dirname)],
    // A web bundle has the address compiled in.
    cacheVersion: `server:${process.env.GOODTURN_SERVER_URL}`,
};
