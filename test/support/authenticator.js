import { generateKeyPairSync, hash, randomBytes, sign } from "node:crypto";
import { isoCBOR } from "@simplewebauthn/server/helpers";
import { createCaller } from "./caller.js";

const FLAGS = { present: 0x01, verified: 0x04, hasKey: 0x40 };

const sha256 = (data) => hash("sha256", data, "buffer");
const encode = (bytes) => Buffer.from(bytes).toString("base64url");

function coseKeyOf(publicKey) {
    const { x, y } = publicKey.export({ format: "jwk" });
    const es256 = new Map().set(1, 2).set(3, -7).set(-1, 1);
    return isoCBOR.encode(es256.set(-2, Buffer.from(x, "base64url")).set(-3, Buffer.from(y, "base64url")));
}

/** One passkey in software. Like a phone's synced one, its counter stays at zero. By default it speaks as iOS. */
export function createAuthenticator() {
    const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
    const id = randomBytes(16);
    const credential = { id: encode(id), rawId: encode(id), type: "public-key" };
    const headerOf = (rpId, flags) => Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);

    return {
        create({ rp, challenge }, { origin = `https://${rp.id}` } = {}) {
            const header = headerOf(rp.id, FLAGS.present | FLAGS.verified | FLAGS.hasKey);
            const authData = Buffer.concat([
                header,
                Buffer.alloc(16),
                Buffer.from([0, id.length]),
                id,
                coseKeyOf(publicKey),
            ]);
            const attestation = new Map(Object.entries({ fmt: "none", attStmt: new Map(), authData }));
            const clientDataJSON = encode(JSON.stringify({ type: "webauthn.create", challenge, origin }));
            return {
                ...credential,
                response: { clientDataJSON, attestationObject: encode(isoCBOR.encode(attestation)) },
            };
        },

        get({ rpId, challenge }, { origin = `https://${rpId}`, isUnlocked = true } = {}) {
            const header = headerOf(rpId, FLAGS.present | (isUnlocked ? FLAGS.verified : 0));
            const clientData = JSON.stringify({ type: "webauthn.get", challenge, origin });
            const signature = encode(sign("sha256", Buffer.concat([header, sha256(clientData)]), privateKey));
            return {
                ...credential,
                response: {
                    clientDataJSON: encode(clientData),
                    authenticatorData: encode(header),
                    signature,
                },
            };
        },
    };
}

/** Gives the member a passkey. `prove()` answers a new challenge with it, as the body of a sign-in. */
export async function addPasskey(server, member, manner) {
    const authenticator = createAuthenticator();
    const credential = authenticator.create(await member.post("/passkeys/options"), manner);
    return {
        ...(await member.post("/passkeys", credential)),
        authenticator,
        prove: async (how = manner) =>
            authenticator.get(await createCaller(server).post("/auth/passkey/options"), how),
    };
}
