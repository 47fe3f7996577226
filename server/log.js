import pino from "pino";

/** Database and mail errors quote the values they refused, which may be an address or a member's text. */
export const withoutValues = (text = "") => text.replace(/\S+@\S+\.\w+/g, "[address]").replace(/: ".*"/s, "");

const describeError = (error) => ({
    type: error.name,
    code: error.code ?? error.parent?.code,
    message: withoutValues(error.message),
    stack: error.stack?.split("\n").filter((line) => line.startsWith("    at ")),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
});

/** Always give a log line a message of its own: pino would otherwise use the error's, unfiltered. */
export const createLog = ({ level = "info", destination = pino.destination({ sync: false }) } = {}) =>
    pino({ level, serializers: { err: describeError } }, destination);
