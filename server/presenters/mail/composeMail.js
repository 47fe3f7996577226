import { mailHtml } from "./mailHtml.js";

const mailText = ({ heading, lead, code, paragraphs, facts, links, button, footnote, unsubscribeUrl }) =>
    [
        heading,
        lead,
        code,
        ...paragraphs,
        facts.map(([name, value]) => `${name}: ${value}`).join("\n"),
        ...links.map(({ label, detail, url }) => `${label}\n${detail}\n${url}`),
        button && `${button.label}: ${button.url}`,
        footnote,
        unsubscribeUrl && `Unsubscribe: ${unsubscribeUrl}`,
    ]
        .filter(Boolean)
        .join("\n\n");

/**
 * Writes a mail's plain text and HTML from the same parts, all of them plain strings.
 *
 * @param {object} parts `label`, `heading` and `footnote`, with any of `subject`, `lead`, `code`,
 *   `paragraphs`, `facts` (values by name; empty ones are left out), `links` (`{label, detail, url}` each),
 *   `button` (`{label, url}`) and `unsubscribeUrl`.
 */
export function composeMail({ subject, facts = {}, paragraphs = [], links = [], ...parts }) {
    const mail = { ...parts, paragraphs, links, facts: Object.entries(facts).filter(([, value]) => value) };
    return {
        subject: (subject ?? mail.heading).replace(/\s+/g, " "),
        text: mailText(mail),
        html: String(mailHtml(mail)),
    };
}
