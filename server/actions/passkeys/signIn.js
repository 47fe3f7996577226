import { CHALLENGE_LIFETIME } from "@goodturn/rules/passkeys";
import { generateAuthenticationOptions, verifyAuthenticationResponse } from "@simplewebauthn/server";
import { invalid } from "../../errors.js";
import { openSession } from "../accounts/sessions.js";
import { checkCeremony, issueChallenge, relyingPartyOf } from "./ceremony.js";

export async function startPasskeySignIn(context) {
    const options = await generateAuthenticationOptions({
        rpID: relyingPartyOf(context),
        timeout: CHALLENGE_LIFETIME,
        userVerification: "required",
    });
    return issueChallenge(context, null, options);
}

export async function signInByPasskey(context, response) {
    const passkey = await context.db.Passkey.findOne({ where: { credentialId: response.id } });
    if (!passkey) throw invalid({}, "That passkey is no longer in use. Continue with e-mail instead.");

    const credential = { id: response.id, publicKey: passkey.publicKey, counter: Number(passkey.counter) };
    const { authenticationInfo } = await checkCeremony(context, null, verifyAuthenticationResponse, {
        response,
        credential,
    });
    await passkey.update({ counter: authenticationInfo.newCounter, lastUsedAt: context.clock.now() });
    return openSession(context, passkey.accountId);
}
