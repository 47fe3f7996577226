import { explainSuspension, isModerating } from "@goodturn/rules/moderation";
import { REASON_LABELS } from "@goodturn/rules/reports";

const aboutPost = (title, sentenceOf) => ({
    symbol: "moderation",
    describe: ({ post, details }) => ({
        title,
        body: `“${post.title}” ${sentenceOf(details)}`,
        href: `/post/${post.id}`,
    }),
});

const aboutAccount = (title, bodyOf, mail) => ({
    symbol: "moderation",
    describe: ({ details }) => ({ title, body: bodyOf(details), href: "/profile" }),
    mail: { action: "Open Goodturn", ...mail },
});

const aboutReference = (title, bodyOf) => ({
    symbol: "moderation",
    describe: ({ details }) => ({ title, body: bodyOf(details), href: "/screens/exchanges" }),
});

// None of these has an actor, so none names a moderator or a reporter, and no block can hold one back.
export const moderationKinds = {
    post_held: aboutPost("Your post is hidden for now", () => "was reported. A moderator will look at it."),
    post_hidden: aboutPost("A moderator hid your post", ({ reason }) => `is no longer shown. ${reason}`),
    post_restored: aboutPost("Your post is back", () => "has been checked and is no longer hidden."),
    reference_hidden: aboutReference("A moderator hid a reference that you wrote", ({ reason }) => reason),
    reference_restored: aboutReference(
        "Your reference is back",
        () => "It has been checked and is no longer hidden.",
    ),
    account_suspended: aboutAccount("Your account is suspended", ({ reason }) => reason, {
        stillMatters: ({ member }) => member.status === "suspended",
        content: (_scene, { settings }) => ({ paragraphs: explainSuspension(settings.CONTACT_EMAIL) }),
    }),
    account_reinstated: aboutAccount(
        "Your suspension has been lifted",
        () => "You can post, respond and send messages again.",
        { stillMatters: ({ member }) => member.status === "active" },
    ),
    report_received: {
        symbol: "moderation",
        toggle: "reports",
        describe: ({ details }) => ({
            title: `A ${details.targetType} has been reported`,
            body: REASON_LABELS[details.reason],
            href: "/screens/moderation",
        }),
        mail: {
            action: "Review it",
            stillMatters: async ({ member, details: { reportId } }, { db }) =>
                isModerating(member) &&
                (await db.Report.count({ where: { id: reportId, state: "open" } })) > 0,
        },
    },
};
