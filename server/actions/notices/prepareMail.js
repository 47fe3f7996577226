import { appLink } from "@goodturn/rules/links";
import { hasToggleOn, NOTIFY_TOGGLES } from "@goodturn/rules/notices";
import { hasPassed } from "@goodturn/rules/time";
import { literal } from "sequelize";
import { notBlocked } from "../../db/conditions.js";
import { composeMail } from "../../presenters/mail/composeMail.js";
import { NOTICE_KINDS } from "./kinds/index.js";
import { unsubscribeUrl } from "./unsubscribe.js";

const IS_UNBLOCKED = literal(
    ["actor.id", "post.author_id"].map((other) => notBlocked('"Notice".member_id', other)).join(" AND "),
);

/** The scenes of some notices, with everyone and everything in them as they stand now. */
export async function loadScenes({ db, clock }, ids) {
    const notices = await db.Notice.findAll({
        where: { id: ids },
        attributes: { include: [[IS_UNBLOCKED, "isUnblocked"]] },
        include: [{ association: "member", include: "account" }, "actor", "post", "response"],
    });
    return notices.map((notice) => ({ ...notice.get(), now: clock.now() }));
}

function isStillWelcome({ member, actor, post, isUnblocked, expiresAt, now }, toggle) {
    if (!toggle) return true;
    const statuses = [member.status, actor?.status, post?.authorStatus].filter(Boolean);
    return (
        isUnblocked &&
        hasToggleOn(member, toggle) &&
        !hasPassed(expiresAt, now) &&
        statuses.every((status) => status === "active")
    );
}

const ABOUT_THE_ACCOUNT = {
    label: "Your account",
    footnote: "You get this because it changes what you can do on Goodturn.",
};

/** The parts of a mail that say why it came, and how to stop it. */
function explainToggle(context, { memberId }, toggle) {
    const { label } = NOTIFY_TOGGLES[toggle];
    return {
        label,
        footnote: `You get this because “${label}” is on in your Goodturn settings.`,
        unsubscribeUrl: unsubscribeUrl(context, { memberId, toggle }),
    };
}

const oneClickHeaders = (url) => ({
    "List-Unsubscribe": { prepared: true, value: `<${url}>` },
    "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
});

/** A notice's mail, ready for the mailer, or null if it should no longer be sent. */
export async function prepareMail(context, scene) {
    const { toggle, describe, mail } = NOTICE_KINDS[scene.kind];
    const { action, stillMatters = () => true, content = () => ({}) } = mail;
    if (!isStillWelcome(scene, toggle) || !(await stillMatters(scene, context))) return null;
    const parts = await content(scene, context);
    if (!parts) return null;

    const { PUBLIC_URL } = context.settings;
    const { title, body, href } = describe(scene);
    const why = toggle ? explainToggle(context, scene, toggle) : ABOUT_THE_ACCOUNT;
    return {
        to: scene.member.account.email,
        // A repeat after a crash has the same id, by which mail programs know it.
        messageId: `<${scene.id}@${new URL(PUBLIC_URL).hostname}>`,
        headers: {
            ...(why.unsubscribeUrl && oneClickHeaders(why.unsubscribeUrl)),
            "Auto-Submitted": "auto-generated",
        },
        ...composeMail({
            ...why,
            heading: title,
            lead: body,
            button: { label: action, url: appLink(PUBLIC_URL, href) },
            ...parts,
        }),
    };
}
