import assert from "node:assert/strict";
import { CHALLENGE_LIFETIME, MAX_PASSKEYS } from "@goodturn/rules/passkeys";
import { test } from "mocha";
import { addPasskey, createAuthenticator } from "../support/authenticator.js";
import { assertRefused, createCaller } from "../support/caller.js";
import { join, signIn } from "../support/members.js";
import { serverForFile } from "../support/serverForFile.js";

const FINGERPRINT = Array(32).fill("FB").join(":");
const ANDROID_ORIGIN = `android:apk-key-hash:${"-_v7".repeat(10)}-_s`;

const server = await serverForFile({
    settings: {
        PUBLIC_URL: "https://goodturn.example:8443",
        IOS_APP_ID: "ABCDE12345.app.goodturn",
        ANDROID_PACKAGE: "app.goodturn",
        ANDROID_CERT_SHA256: [FINGERPRINT],
    },
});
const visitor = createCaller(server);

const assertProofRefused = (proof) =>
    assertRefused(visitor.request("POST", "/auth/passkey/verify", proof), 400, "invalid");

for (const origin of ["https://goodturn.example", ANDROID_ORIGIN]) {
    test(`a passkey from ${origin} signs its member in, once for each challenge`, async () => {
        const member = await join(server);
        const proof = await (await addPasskey(server, member, { origin })).prove();
        const replies = await Promise.all(
            [proof, proof, proof].map((body) => visitor.request("POST", "/auth/passkey/verify", body)),
        );

        assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400, 400]);
        const { token } = replies.find(({ status }) => status === 200).body;
        assert.equal((await createCaller(server, token).get("/members/me")).id, member.id);
        assert.ok((await member.getAll("/passkeys"))[0].lastUsedAt);
    });
}

test("a proof needs our origin, the right key, an unlocked phone and a live challenge for signing in", async () => {
    const member = await join(server);
    const { prove, authenticator } = await addPasskey(server, member);
    await assertProofRefused(await prove({ origin: "https://elsewhere.example" }));
    await assertProofRefused(await prove({ origin: "android:apk-key-hash:another" }));
    await assertProofRefused(await prove({ isUnlocked: false }));

    const options = await visitor.post("/auth/passkey/options");
    const { challenge: forAdding } = await member.post("/passkeys/options");
    for (const challenge of ["invented", "\0", forAdding, [options.challenge], undefined]) {
        await assertProofRefused(authenticator.get({ ...options, challenge }));
    }
    await assertProofRefused({ ...(await prove()), response: createAuthenticator().get(options).response });

    const late = await prove();
    server.clock.advance(CHALLENGE_LIFETIME);
    await assertProofRefused(late);
});

test("a passkey belongs to one account, and signs no one in once removed", async () => {
    const [member, other] = await Promise.all([join(server), join(server)]);
    const { id, prove, authenticator } = await addPasskey(server, member);
    const copy = authenticator.create(await other.post("/passkeys/options"));
    await assertRefused(other.request("POST", "/passkeys", copy), 409, "wrong_state");

    await member.delete(`/passkeys/${id}`);
    await assertProofRefused(await prove());
});

test("adding a passkey can be retried with its key, though its challenge works only once", async () => {
    const member = await join(server);
    const credential = createAuthenticator().create(await member.post("/passkeys/options"));
    const [first, retry] = await Promise.all(
        [1, 2].map(() => member.post("/passkeys", credential, { "Idempotency-Key": "same" })),
    );
    assert.deepEqual([retry, await member.getAll("/passkeys")], [first, [first]]);

    await member.delete(`/passkeys/${first.id}`);
    await assertRefused(member.request("POST", "/passkeys", credential), 400, "invalid");
});

test(`a member keeps ${MAX_PASSKEYS} passkeys at most`, async () => {
    const member = await join(server);
    const oneTooMany = createAuthenticator().create(await member.post("/passkeys/options"));
    for (let count = 0; count < MAX_PASSKEYS; count += 1) await addPasskey(server, member);
    await assertRefused(member.request("POST", "/passkeys/options"), 409, "wrong_state");
    await assertRefused(member.request("POST", "/passkeys", oneTooMany), 409, "wrong_state");
});

test("the association files name the apps in the settings", async () => {
    assert.deepEqual(await visitor.get("/.well-known/apple-app-site-association"), {
        applinks: {
            details: [
                { appIDs: ["ABCDE12345.app.goodturn"], components: [{ "/": "/open" }, { "/": "/open/*" }] },
            ],
        },
        webcredentials: { apps: ["ABCDE12345.app.goodturn"] },
    });
    const [{ relation, target }] = await visitor.get("/.well-known/assetlinks.json");
    assert.match(relation.join(), /handle_all_urls.*get_login_creds/);
    assert.deepEqual(target, {
        namespace: "android_app",
        package_name: "app.goodturn",
        sha256_cert_fingerprints: [FINGERPRINT],
    });
});

test("signing out everywhere ends each of the member's sessions and sockets, and no one else's", async () => {
    const [member, other] = await Promise.all([join(server), join(server)]);
    const secondPhone = await signIn(server, member.email);
    const socket = await secondPhone.connect();
    await member.post("/auth/sign-out-everywhere");

    assert.equal(await socket.closed, 4401);
    for (const phone of [member, secondPhone])
        await assertRefused(phone.request("GET", "/members/me"), 401, "signed_out");
    assert.equal((await other.get("/members/me")).id, other.id);
});
