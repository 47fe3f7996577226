import { DELETION_TERMS, PUBLIC_PAGES } from "@goodturn/rules/account";
import { html } from "@remix-run/html-template";

const linkTo = ({ path, title }, words = title) => html`<a href="${path}">${words}</a>`;
const mailTo = (address) => html`<a href="mailto:${address}">${address}</a>`;
const point = (lead, words) => html`<li><strong>${lead}</strong> ${words}</li>`;

export const PAGE_LINKS = Object.values(PUBLIC_PAGES).map(
    (page, index) => html`${index > 0 ? " · " : ""}${linkTo(page)}`,
);

export const DELETION_SUMMARY = html`<p>${DELETION_TERMS.atOnce}</p>
    <p>${DELETION_TERMS.removed} Only this is kept:</p>
    <ul>
        ${DELETION_TERMS.kept.map((line) => html`<li>${line}</li>`)}
    </ul>`;

export const privacyPage = ({ CONTACT_EMAIL }) => ({
    label: "Your data",
    title: PUBLIC_PAGES.privacy.title,
    body: html`<p>
            Goodturn keeps what it needs to connect you with businesses nearby. It shows no adverts, has no
            trackers and sells nothing about you.
        </p>
        <h2>What we keep, and who sees it</h2>
        <ul>
            ${point("Your business card and posts,", "with their photos and your references, are shown to signed-in members.")}
            ${point("Your location.", "Premises are shown exactly. For a home, neighbours get only the middle of an area about a kilometre across. The app reads your phone's position only when you ask it to.")}
            ${point("Responses and messages", "go to the other member. Moderators see only the messages that someone attaches to a report.")}
            ${point("Your e-mail address, settings and block list", "are shown to no other member. We use the address for sign-in codes, the notices that you choose, and to tell you of a suspension.")}
            ${point("Passkeys.", "We hold only the public half. Your face and fingerprint never leave your phone.")}
            ${point("Reports", "go to moderators, with a copy of what was reported. The reported member is not told who sent one.")}
            ${point("Your network address", "is kept as a keyed hash for up to two hours after a sign-in attempt, to limit abuse.")}
        </ul>
        <h2>How it is protected</h2>
        <p>
            Everything travels encrypted between your phone and our server. Messages are not end-to-end
            encrypted. Photos lose their hidden details, such as where they were taken.
        </p>
        <h2>Who else is involved</h2>
        <p>
            Our mail provider carries the e-mails that we send you. When you open a map, Google draws it and
            learns which area you are looking at.
        </p>
        <h2>A copy of your data</h2>
        <p>In the app, open Profile and choose Download my data. You can correct your details there too.</p>
        <h2>Deleting your account</h2>
        <p>
            Choose Request data deletion under Profile, or ${linkTo(PUBLIC_PAGES.deletion, "ask on the web")}.
        </p>
        ${DELETION_SUMMARY}
        <h2>Questions</h2>
        <p>Write to ${mailTo(CONTACT_EMAIL)}.</p>`,
    footer: PAGE_LINKS,
});

export const rulesPage = ({ CONTACT_EMAIL }) => ({
    label: "Good neighbours",
    title: PUBLIC_PAGES.rules.title,
    body: html`<p>
            Goodturn is for adults who run a business or work for themselves. Every member agrees to these
            rules.
        </p>
        <ul>
            ${point("Be who you say you are.", "Use your own name and business.")}
            ${point("Keep your word.", "Describe things honestly, turn up, and say early if plans change.")}
            ${point("Be respectful.", "There is no tolerance for harassment, threats, hate or sexual content.")}
            ${point("Keep it safe and legal.", "Share only food that you would serve, and name its allergens. Offer only work that you are qualified to do. No weapons, drugs or stolen goods.")}
            ${point("No spam.", "Posts are for swapping, sharing and asking, not for advertising.")}
            ${point("Respect privacy.", "Don't pass on anyone's address, messages or photos.")}
        </ul>
        <h2>When someone breaks them</h2>
        <p>
            Report the post or the member, and block anyone you'd rather not hear from. Moderators can hide
            posts and suspend members. If you think a decision is wrong, write to ${mailTo(CONTACT_EMAIL)}.
        </p>
        <h2>Between you and your neighbour</h2>
        <p>
            An exchange is an agreement between the members who make it. Goodturn takes no payment and checks
            no one's work or insurance. A swap may count as income for tax.
        </p>`,
    footer: PAGE_LINKS,
});

export const contactPage = ({ CONTACT_EMAIL }) => ({
    label: "Need a hand?",
    title: PUBLIC_PAGES.contact.title,
    body: html`<p>
            For help with the app, a question about your data, or to appeal a moderator's decision, write to
            <strong>${CONTACT_EMAIL}</strong>.
        </p>
        <a class="button" href="mailto:${CONTACT_EMAIL}">Write to us</a>
        <p>
            To tell us about a post or a member, Report in the app is quickest. If anyone is in danger, call
            the emergency services first.
        </p>`,
    footer: PAGE_LINKS,
});
