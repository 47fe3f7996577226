import { ACCOUNT_DELETING } from "@goodturn/rules/account";
import { randomUUID } from "node:crypto";
import { apiError, found, refuseIf } from "./refusals";

export function openSession(db, email) {
    refuseIf(db.leavers.has(email) && ACCOUNT_DELETING);
    const token = randomUUID();
    db.sessions.set(token, email);
    return { token };
}

function endEverySession({ db, email, endSession }) {
    db.sessions.forEach((owner, token) => owner === email && endSession(token));
}

const ownPasskeys = ({ db, email }) => db.passkeys.filter((passkey) => passkey.email === email);

const passkeyView = ({ email, credentialId, ...passkey }) => passkey;

const newChallenge = () => ({ challenge: randomUUID() });

// A passkey is known here by its id alone. Signatures are checked in the server's tests.
export const privacyRoutes = {
    "POST /auth/passkey/options": newChallenge,

    "POST /auth/passkey/verify": ({ db, body, now }) => {
        const passkey = db.passkeys.find(({ credentialId }) => credentialId === body.id);
        if (!passkey) throw apiError("invalid", "That passkey is no longer in use.");
        passkey.lastUsedAt = now;
        return openSession(db, passkey.email);
    },

    "POST /passkeys/options": newChallenge,

    "POST /passkeys": ({ db, email, body: { id: credentialId, name = "Passkey" }, now }) => {
        db.passkeys.unshift({
            id: randomUUID(),
            email,
            credentialId,
            name,
            createdAt: now,
            lastUsedAt: null,
        });
        return passkeyView(db.passkeys[0]);
    },

    "GET /passkeys": (call) => ({ items: ownPasskeys(call).map(passkeyView), nextCursor: null }),

    "DELETE /passkeys/:id": (call) => {
        const removed = found(ownPasskeys(call).find(({ id }) => id === call.params.id));
        call.db.passkeys = call.db.passkeys.filter((passkey) => passkey !== removed);
    },

    "POST /auth/sign-out-everywhere": endEverySession,

    "GET /deletion-checks/:memberId/:signature": ({ db, params }) => ({
        isRequested: db.members.some(({ id, status }) => id === params.memberId && status === "deleting"),
    }),

    "POST /deletion-requests": (call) => {
        const { db, email, member, now } = call;
        db.leavers.add(email);
        if (member) member.status = "deleting";
        endEverySession(call);
        return { id: randomUUID(), memberId: member?.id, requestedAt: now, state: "pending" };
    },
};
