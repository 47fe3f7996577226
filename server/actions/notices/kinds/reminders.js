import { stageAt } from "@goodturn/rules/postLife";
import { UNREAD_IN_CHAT } from "../../../db/queries/unreadChats.js";
import { timeFor } from "../../../presenters/mail/wording.js";

const AFTER_THE_WARNING = {
    expired: "Your post has expired. You can post it again",
    closed: "Your post has closed. You can post it again",
};

export const reminderKinds = {
    post_expiring: {
        symbol: "reminder",
        describe: ({ post, member, now }) => ({
            title:
                AFTER_THE_WARNING[stageAt(post, now)] ??
                `Your post expires on ${timeFor(member, post.expiresAt)}`,
            body: post.title,
            href: `/post/${post.id}`,
        }),
    },
    chat_unread: {
        toggle: "messages",
        isMailOnly: true,
        describe: ({ actor, post, responseId }) => ({
            title: `${actor.businessName} sent you a message`,
            body: post.title,
            href: `/chat/${responseId}`,
        }),
        mail: {
            action: "Open the chat",
            async stillMatters({ memberId, responseId, details }, { db }) {
                const [unread] = await db.run(UNREAD_IN_CHAT, { memberId, conversationId: responseId });
                return unread?.firstSeq === details.seq;
            },
            content: () => ({
                paragraphs: [
                    "Messages stay in the app. We won't e-mail you about this chat again until you've read it.",
                ],
            }),
        },
    },
};
