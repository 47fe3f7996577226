import assert from "node:assert/strict";
import { test } from "mocha";
import { assertRefused, createCaller } from "../support/caller.js";
import { join, latestCode, newAddress, newStreet } from "../support/members.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();

test("thirty people joining over one café's Wi-Fi, each with a slip, do not lock each other out", async () => {
    const street = newStreet();
    const visitor = createCaller(server);

    async function joinClumsily(email) {
        await visitor.post("/auth/email/start", { email });
        const code = latestCode(server, email).replace(/^./, (digit) => (Number(digit) + 1) % 10);
        await assertRefused(
            visitor.request("POST", "/auth/email/verify", { email, code }),
            400,
            "wrong_code",
        );
        const member = await join(server, { email, ...street });
        await member.publish();
        return member;
    }
    const members = await Promise.all(Array.from({ length: 30 }, newAddress).map(joinClumsily));

    assert.equal((await members[0].feed()).length, 30);
});
