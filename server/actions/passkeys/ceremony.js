import { CHALLENGE_LIFETIME } from "@goodturn/rules/passkeys";
import { later } from "@goodturn/rules/time";
import { BaseError as DatabaseFault, Op } from "sequelize";
import { invalid } from "../../errors.js";

export const relyingPartyOf = ({ settings }) => new URL(settings.PUBLIC_URL).hostname;

const androidOrigin = (fingerprint) =>
    `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(":", ""), "hex").toString("base64url")}`;

/** iOS names the domain, with no port. Android names the certificate that signed the app. */
const originsOf = (context) => [
    context.appOrigin ?? context.settings.PUBLIC_URL,
    `https://${relyingPartyOf(context)}`,
    ...(context.settings.ANDROID_CERT_SHA256 ?? []).map(androidOrigin),
];

/** Stores the challenge of these options, for this account to add a passkey or, with null, for a sign-in. */
export async function issueChallenge({ db, clock }, accountId, options) {
    const expiresAt = later(clock.now(), CHALLENGE_LIFETIME);
    await db.PasskeyChallenge.create({ challenge: options.challenge, accountId, expiresAt });
    return options;
}

// The challenge comes out of the caller's own JSON, where it could be an array or an object.
const spendChallenge = async ({ db, clock }, accountId, challenge, transaction) =>
    typeof challenge === "string" &&
    (await db.PasskeyChallenge.destroy({
        where: { challenge, accountId, expiresAt: { [Op.gt]: clock.now() } },
        transaction,
    })) > 0;

/** Runs one of the library's two checks, which uses up the challenge. */
export async function checkCeremony(context, accountId, verify, options, transaction) {
    const result = await verify({
        ...options,
        expectedChallenge: (challenge) => spendChallenge(context, accountId, challenge, transaction),
        expectedOrigin: originsOf(context),
        expectedRPID: relyingPartyOf(context),
    }).catch((error) => {
        if (error instanceof DatabaseFault) throw error;
    });
    if (!result?.verified) throw invalid({}, "We couldn't check that passkey. Please try again.");
    return result;
}
