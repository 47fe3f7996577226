import { createStore } from "zustand";

const byPosition = (a, b) => a.position - b.position;

/** The messages that the server has not yet confirmed, each "sending" or "failed", in the order written. */
export function createOutboxStore({ shelf, memberId, newId }) {
    const store = createStore(() => ({
        messages: shelf.found.map(([, message]) => message).sort(byPosition),
    }));
    const all = () => store.getState().messages;
    const find = (id) => all().find((message) => message.id === id);
    let lastPosition = all().at(-1)?.position ?? 0;
    let lastAddition = Promise.resolve();

    function amend(id, changes) {
        if (!find(id)) return;
        const amended = { ...find(id), ...changes };
        shelf.keep(id, amended);
        store.setState({ messages: all().map((message) => (message.id === id ? amended : message)) });
    }

    return {
        ...store,
        find,
        waiting: () => all().filter(({ status }) => status === "sending"),

        /** Takes `{conversationId, kind, body}`. It shows only once it is stored, and rejects if it cannot be. */
        add(content) {
            const message = {
                ...content,
                id: newId(),
                senderId: memberId,
                sentAt: new Date().toISOString(),
                status: "sending",
                position: ++lastPosition,
            };
            const addition = Promise.all([shelf.put(message.id, message), lastAddition]).then(() => {
                store.setState({ messages: [...all(), message] });
                return message;
            });
            lastAddition = Promise.allSettled([addition, lastAddition]).then(() => {});
            return addition;
        },

        fail: (id, reason) => amend(id, { status: "failed", reason }),
        resend: (id) => amend(id, { status: "sending", reason: undefined }),

        remove(id) {
            if (!find(id)) return;
            shelf.discard(id);
            store.setState({ messages: all().filter((message) => message.id !== id) });
        },
    };
}
