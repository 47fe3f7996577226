import { CHALLENGE_LIFETIME, PASSKEY_TRIES_AN_HOUR, whyNotAddPasskey } from "@goodturn/rules/passkeys";
import { wrongState } from "@goodturn/rules/refusals";
import { generateRegistrationOptions, verifyRegistrationResponse } from "@simplewebauthn/server";
import { UniqueConstraintError } from "sequelize";
import { findPage } from "../../db/paging.js";
import { notFound, Refusal, refuseIf } from "../../errors.js";
import { presentPasskey } from "../../presenters/passkeys.js";
import { lockStayingAccount } from "../accounts/lockAccount.js";
import { spendAllowance } from "../allowances.js";
import { createOnce } from "../createOnce.js";
import { checkCeremony, issueChallenge, relyingPartyOf } from "./ceremony.js";

export async function startAddingPasskey(context, { id: accountId }) {
    const { email } = await context.db.Account.findByPk(accountId);
    const existing = await context.db.Passkey.findAll({ where: { accountId } });
    refuseIf(whyNotAddPasskey(existing.length));
    await spendAllowance(context, PASSKEY_TRIES_AN_HOUR, accountId);

    const options = await generateRegistrationOptions({
        rpName: "Goodturn",
        rpID: relyingPartyOf(context),
        userID: Buffer.from(accountId),
        userName: email,
        userDisplayName: email,
        timeout: CHALLENGE_LIFETIME,
        excludeCredentials: existing.map(({ credentialId }) => ({ id: credentialId })),
        // A resident key is what lets a member sign in with no address typed.
        authenticatorSelection: { residentKey: "required", userVerification: "required" },
    });
    return issueChallenge(context, accountId, options);
}

function refuseIfKnown(error) {
    throw error instanceof UniqueConstraintError
        ? new Refusal(wrongState("That passkey is already added."))
        : error;
}

export async function addPasskey(context, { id: accountId }, { name, ...response }, attempt) {
    const { db, clock } = context;
    const passkeyId = await createOnce(context, attempt, async (id, transaction) => {
        await lockStayingAccount(context, accountId, transaction);
        const proof = await checkCeremony(
            context,
            accountId,
            verifyRegistrationResponse,
            { response },
            transaction,
        );
        refuseIf(whyNotAddPasskey(await db.Passkey.count({ where: { accountId }, transaction })));

        const { id: credentialId, publicKey, counter } = proof.registrationInfo.credential;
        const key = { credentialId, publicKey: Buffer.from(publicKey), counter };
        const fields = { ...key, id, accountId, name, createdAt: clock.now() };
        await db.Passkey.create(fields, { transaction }).catch(refuseIfKnown);
    });

    const passkey = await db.Passkey.findByPk(passkeyId);
    if (!passkey) throw notFound("passkey");
    return presentPasskey(passkey);
}

export const listPasskeys = ({ db }, member, page) =>
    findPage(db.Passkey, { where: { accountId: member.id } }, page, presentPasskey);

export async function removePasskey({ db }, member, id) {
    if ((await db.Passkey.destroy({ where: { id, accountId: member.id } })) === 0) throw notFound("passkey");
}
