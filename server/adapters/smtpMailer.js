import nodemailer from "nodemailer";

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** `send` takes a Nodemailer message, and settles once the relay has taken or refused it. */
export function createSmtpMailer({ SMTP_URL, MAIL_FROM }) {
    const isOnLoopback = LOOPBACK_HOST.test(new URL(SMTP_URL).hostname);
    const transport = nodemailer.createTransport(
        {
            url: SMTP_URL,
            requireTLS: !isOnLoopback,
            ignoreTLS: isOnLoopback,
            // A member is waiting for their code, and the defaults run to minutes.
            connectionTimeout: 5000,
            greetingTimeout: 5000,
            socketTimeout: 10_000,
        },
        { from: MAIL_FROM },
    );

    return { send: (message) => transport.sendMail(message) };
}
