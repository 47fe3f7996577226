import { ConnectionError } from "sequelize";

// PostgreSQL's codes for a session that it ends (57P0x), and the network's for a link that broke.
const CUT_CODES = /^(57P0\d|ECONNRESET|EPIPE|ETIMEDOUT)$/;
// The driver gives these no code.
const CUT_MESSAGES = /^Connection terminated|is not queryable$/;

/** Whether an error says that the database was out of reach, and nothing about the statement. */
export function isOutage(error) {
    const { code, message } = error.parent ?? error;
    return error instanceof ConnectionError || CUT_CODES.test(code) || CUT_MESSAGES.test(message);
}
