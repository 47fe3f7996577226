import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP listener on loopback that keeps what it is sent, parsed, and passes nothing on. */
export async function startMailCatcher({ port = 0, mails = [], onMail = () => {}, ...hooks } = {}) {
    const smtp = new SMTPServer({
        authOptional: true,
        disabledCommands: ["STARTTLS"],
        disableReverseLookup: true,
        closeTimeout: 100,
        ...hooks,
        onData(stream, { envelope }, done) {
            simpleParser(stream).then((parsed) => {
                const mail = { ...parsed, recipient: envelope.rcptTo[0].address };
                mails.push(mail);
                onMail(mail);
                done();
            }, done);
        },
    });
    // A sender that hangs up halfway is no reason to stop.
    smtp.on("error", () => {});
    const listener = smtp.listen(port, "127.0.0.1");
    await once(listener, "listening");

    return {
        mails,
        port: listener.address().port,
        stop: () => new Promise((resolve) => smtp.close(resolve)),
    };
}

export const codeIn = (mail) => /\b\d{6}\b/.exec(mail.subject)?.[0];
