import { SESSION_ENDED } from "@goodturn/rules/signIn";

// A reader this far behind is cut off, and catches up by sequence number when it reconnects.
const MAX_UNREAD_BYTES = 512 * 1024;

export function cutOffIfBehind(socket) {
    if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
}

export function sendText(socket, text) {
    socket.send(text);
    cutOffIfBehind(socket);
}

export const closeAsSignedOut = (socket) => socket.close(SESSION_ENDED, "signed_out");

/** This process's open sockets, by member. */
export function createHub() {
    const socketsByMember = new Map();

    function add(socket, { id: sessionId, accountId: memberId }) {
        const sessionIdBySocket = socketsByMember.get(memberId) ?? new Map();
        socketsByMember.set(memberId, sessionIdBySocket.set(socket, sessionId));
        socket.on("close", () => {
            sessionIdBySocket.delete(socket);
            if (sessionIdBySocket.size === 0) socketsByMember.delete(memberId);
        });
    }

    function deliver({ memberIds, frame, signOut }) {
        let text;
        for (const memberId of memberIds) {
            for (const [socket, sessionId] of socketsByMember.get(memberId) ?? []) {
                if (frame) sendText(socket, (text ??= JSON.stringify(frame)));
                else if (!signOut.sessionId || signOut.sessionId === sessionId) closeAsSignedOut(socket);
            }
        }
    }

    return { add, deliver };
}
