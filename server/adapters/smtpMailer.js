import nodemailer from "nodemailer";

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const BULK_CONNECTIONS = 8;

// "Closing down" and "sign in first" can answer any command, and say nothing of the mail (RFC 5321, 4954).
const REPLIES_ABOUT_THE_RELAY = [421, 530];

/** Only a reply to a mail's recipient or content is about that mail. Any other failure is an outage. */
function failureOf({ command, responseCode }) {
    const isAboutMail =
        ["RCPT TO", "DATA"].includes(command) &&
        responseCode &&
        !REPLIES_ABOUT_THE_RELAY.includes(responseCode);
    if (!isAboutMail) return "unreachable";
    return responseCode < 500 ? "deferred" : "refused";
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }) {
    const isOnLoopback = LOOPBACK_HOST.test(new URL(SMTP_URL).hostname);
    const relay = {
        url: SMTP_URL,
        requireTLS: !isOnLoopback,
        ignoreTLS: isOnLoopback,
        // The defaults run to minutes.
        connectionTimeout: 5000,
        greetingTimeout: 5000,
    };
    const transportWith = (options) =>
        nodemailer.createTransport({ ...relay, ...options }, { from: MAIL_FROM });
    const direct = transportWith({ socketTimeout: 10_000 });
    const pool = transportWith({ socketTimeout: 60_000, pool: true, maxConnections: BULK_CONNECTIONS });

    return {
        /** For mail that a member is waiting for: it has a connection of its own, and rejects on failure. */
        send: (message) => direct.sendMail(message),
        /** Queues for a pooled connection. Resolves with `{}`, or with `{failure, error}`. */
        sendBulk: (message) =>
            pool.sendMail(message).then(
                () => ({}),
                (error) => ({ failure: failureOf(error), error }),
            ),
        /** Connects and signs in without sending anything. */
        verify: () => direct.verify(),
        close: () => pool.close(),
    };
}
