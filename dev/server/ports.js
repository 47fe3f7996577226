import { once } from "node:events";
import { createServer } from "node:net";

/** Listens for a moment, to prove that a port is free. Port 0 finds a free one. */
export async function tryPort(wanted) {
    const probe = createServer().listen(wanted);
    await once(probe, "listening");
    const { port } = probe.address();
    await once(probe.close(), "close");
    return port;
}

/** The port that a setting names, or else the usual one. */
export function claimablePort(setting, usual) {
    const port = process.env[setting] || usual;
    return tryPort(Number(port)).catch(({ code }) => {
        throw new Error(
            code === "EADDRINUSE"
                ? `Port ${port} is in use. Stop what is using it, or set ${setting} to another port.`
                : `Port ${port} can't be used. Set ${setting} to a number from 1024 to 65535.`,
        );
    });
}
