import { createStore } from "zustand";
import { nullIfAbsent } from "../utils/apiError";
import { unsubscribeAll } from "../utils/emitter";
import { isUnder } from "../utils/paths";
import { createAccount } from "./account";
import { createDeletionWatch } from "./deletionWatch";
import { closedLocker, openLocker, wipeLockers } from "./locker";
import { createRevocations } from "./revocations";

const OWN_RECORD = "/members/me";
const SAVED_MEMBER = "signed-in-member";
// Owns the locker of someone who has signed in but has no profile yet.
const NEWCOMER = "newcomer";

/** Who is signed in. `status` is "restoring", "signedOut", "needsProfile" or "signedIn". */
export function createSessionStore(services) {
    const { api, chat, files, keychain, photoCache, photoFiles, storage } = services;
    const nobody = () => ({ token: null, member: null, account: createAccount(services, closedLocker()) });
    const store = createStore(() => ({
        status: "restoring",
        hasLapsed: false,
        wasDeleted: false,
        offersPasskey: false,
        ...nobody(),
    }));
    const revocations = createRevocations(services);
    const deletionWatch = createDeletionWatch(services);
    let stopAccount = () => {};
    let turn = 0;
    // Reads of the member can overlap each other and a save. The one that began last is the truth.
    const memberReads = { begun: 0, adopted: 0 };
    let spentCode = null;
    let intendedExit = null;

    const wipePhone = (spared) => Promise.all([wipeLockers(storage, spared), photoFiles.wipe(spared)]);

    /** Ends the running account, and overtakes any that is still being opened. */
    function stop() {
        turn += 1;
        stopAccount();
        stopAccount = () => {};
    }

    async function enter(token, member) {
        stop();
        const ownTurn = turn;
        const locker = await openLocker(storage, member?.id ?? NEWCOMER);
        if (turn !== ownTurn) return;

        const account = createAccount(services, locker, member?.id);
        api.setSession({ token, onLapse: lapse });
        stopAccount = unsubscribeAll([
            locker.close,
            account.photos.start(token),
            account.reads.on("stale", (paths) => isUnder(OWN_RECORD, paths) && refreshMember()),
            chat.on("lapse", lapse),
            chat.on("frame", ({ code }) => code === "signed_out" && lapse()),
            // A refused handshake looks like any other failure, so only a request can tell if the token is dead.
            chat.on("close", refreshMember),
            ...(member ? [account.goLive(token)] : []),
        ]);
        store.setState({
            status: member ? "signedIn" : "needsProfile",
            hasLapsed: false,
            token,
            member,
            account,
        });
    }

    async function leave({ hasLapsed = false, wasDeleted = false } = {}) {
        const { member, account } = store.getState();
        if (hasLapsed) account.reads.forgetAll();
        stop();
        api.setSession(null);
        store.setState({ status: "signedOut", hasLapsed, wasDeleted, offersPasskey: false, ...nobody() });
        await Promise.all([
            keychain.clear(),
            storage.multiRemove([SAVED_MEMBER]),
            wipePhone({ except: hasLapsed && member?.id }),
            hasLapsed && member ? deletionWatch.start(member) : deletionWatch.stop(),
            photoCache.clear(),
            files.clear(),
        ]);
    }

    async function wipeIfDeleted() {
        if (!(await deletionWatch.isDeleted()) || store.getState().status !== "signedOut") return;
        // Only someone who saw the session end is told why. Later, the phone may be in other hands.
        if (store.getState().hasLapsed) store.setState({ hasLapsed: false, wasDeleted: true });
        await wipePhone({});
        await deletionWatch.stop();
    }

    /** Finishes what earlier sessions left undone. Whatever fails is still there for the next call. */
    const tidyUp = () => Promise.allSettled([revocations.retry(), wipeIfDeleted()]);

    /** The server ended the session. Unsent messages and drafts wait for the same member to return. */
    const lapse = () => leave(intendedExit ?? { hasLapsed: true }).then(tidyUp);

    /** The socket may close before the reply comes, or the reply be lost. Neither is then taken for a lapse. */
    async function endEverySession(path, exit) {
        intendedExit = exit;
        await api.request("POST", path);
        await leave(exit);
    }

    const readMember = () => api.request("GET", OWN_RECORD).catch(nullIfAbsent);

    const rememberMember = (member) => storage.setItem(SAVED_MEMBER, JSON.stringify(member));

    async function adoptMember(member) {
        const { status, token, account, member: known } = store.getState();
        // A block made on another phone clears this one too.
        member.blockedIds.filter((id) => !known?.blockedIds.includes(id)).forEach(account.forgetMember);
        if (status === "signedIn") store.setState({ member });
        await Promise.all([rememberMember(member), status === "needsProfile" && enter(token, member)]);
        if (status === "needsProfile") await wipePhone({ except: member.id });
    }

    async function refreshMember() {
        const { token } = store.getState();
        if (!token) return;
        const ownRead = ++memberReads.begun;
        const earlierExit = intendedExit;
        try {
            const member = await readMember();
            // The session is still live, so that request never arrived.
            if (intendedExit === earlierExit) intendedExit = null;
            const current = store.getState();
            if (!member || current.token !== token || ownRead < memberReads.adopted) return;
            memberReads.adopted = ownRead;
            if (JSON.stringify(member) !== JSON.stringify(current.member)) await adoptMember(member);
        } catch {
            // The saved member serves until the server can be reached.
        }
    }

    async function signInWith(token) {
        intendedExit = null;
        api.setSession({ token, onLapse: () => {} });
        const member = await readMember().finally(() => api.setSession(null));
        await Promise.all([wipePhone({ except: member?.id }), deletionWatch.stop()]);
        await rememberMember(member);
        await keychain.write(token);
        await enter(token, member);
    }

    return {
        ...store,
        stop,
        tidyUp,

        async restore() {
            const ownTurn = turn;
            try {
                const [token, saved] = await Promise.all([keychain.read(), storage.getItem(SAVED_MEMBER)]);
                if (turn !== ownTurn) return;
                if (!token) return store.setState({ status: "signedOut" });
                await enter(token, JSON.parse(saved));
                refreshMember();
            } catch {
                // Signing in again replaces whatever could not be read.
                store.setState({ status: "signedOut" });
            }
        },

        actions: {
            signInWith,
            requestCode: (email) => api.request("POST", "/auth/email/start", { body: { email } }),

            async verifyCode(email, code) {
                // A code works once, so if the link fails after it is spent, Retry carries on with its token.
                if (spentCode?.email !== email || spentCode.code !== code) {
                    const { token } = await api.request("POST", "/auth/email/verify", {
                        body: { email, code },
                    });
                    spentCode = { email, code, token };
                }
                await signInWith(spentCode.token);
                spentCode = null;
                store.setState({ offersPasskey: true });
            },

            closePasskeyOffer: () => store.setState({ offersPasskey: false }),

            /** Takes a whole profile at first. After that, only what is to change. */
            async saveProfile(body) {
                const { member, token } = store.getState();
                const saved = await api.request(member ? "PATCH" : "PUT", OWN_RECORD, { body });
                memberReads.adopted = ++memberReads.begun;
                if (store.getState().token === token) await adoptMember(saved);
                return saved;
            },

            signOut() {
                const { token } = store.getState();
                return Promise.all([token && revocations.add(token), leave()]);
            },

            signOutEverywhere: () => endEverySession("/auth/sign-out-everywhere", { wasDeleted: false }),
            requestDeletion: () => endEverySession("/deletion-requests", { wasDeleted: true }),

            countUnsent() {
                const { outbox, drafts } = store.getState().account;
                return {
                    messages: outbox.getState().messages.length,
                    drafts: Object.keys(drafts.getState()).length,
                };
            },
        },
    };
}
