import { previewOf } from "@goodturn/rules/messages";

/** For each type of frame, the notice that it gives a member, if any. */
const NOTICES = {
    async message(frame, memberId, read) {
        if (frame.senderId === memberId) return null;
        const { businessName } = await read(`/members/${frame.senderId}`);
        return {
            topic: "messages",
            title: businessName,
            body: previewOf(frame),
            href: `/chat/${frame.conversationId}`,
        };
    },

    async response({ id, state }, memberId, read) {
        const { responderId, responder, post, ringLeg, authorConfirmed, responderConfirmed } = await read(
            `/responses/${id}`,
        );
        // No one responded or accepted: the third agreement made all three legs.
        if (ringLeg) return null;
        const about = { topic: "responses", body: post.title, href: `/chat/${id}` };
        if (responderId !== memberId) {
            return state === "pending" ? { ...about, title: `${responder.businessName} responded` } : null;
        }
        const isNewlyAccepted = state === "accepted" && !authorConfirmed && !responderConfirmed;
        return isNewlyAccepted ? { ...about, title: `${post.author.businessName} accepted` } : null;
    },
};

/** The `Notifier` interface with no push service: it hears the live link, so only while the app is open. */
export function createLocalNotifier({ api, chat }) {
    const read = (path) => api.request("GET", path);
    let memberId = null;

    async function noticeOf(frame) {
        if (!NOTICES[frame.type]) return null;
        memberId ??= (await read("/members/me")).id;
        return NOTICES[frame.type](frame, memberId, read);
    }

    return {
        async register() {
            memberId = null;
        },
        onReceive: (handler) =>
            chat.on("frame", async (frame) => {
                // A notice that cannot be worded is skipped. The badges still show what happened.
                const notice = await noticeOf(frame).catch(() => null);
                if (notice) handler(notice);
            }),
    };
}
