import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { STATUS_BY_CODE } from "@goodturn/rules/refusals";
import { test } from "mocha";
import { ROUTES } from "../../server/routes/index.js";
import { FRAME_HANDLERS } from "../../server/socket/frames.js";

const page = readFileSync(new URL("../../docs/api.md", import.meta.url), "utf8");

test("docs/api.md names every route, and no other", () => {
    const named = [...page.matchAll(/`([A-Z]+(?:, [A-Z]+)*) (\/[^`]*)`/g)].flatMap(([, methods, path]) =>
        methods.split(", ").map((method) => `${method} ${path}`),
    );
    const served = ROUTES.map(({ method, path }) => `${method} ${path}`);
    assert.deepEqual(named.sort(), served.sort());
});

test("docs/api.md names every error code beside its status, and every frame that a client can send", () => {
    for (const [code, status] of Object.entries(STATUS_BY_CODE)) {
        assert.ok(new RegExp(`${status}.*\`${code}\``).test(page), code);
    }
    for (const type of FRAME_HANDLERS.keys()) assert.ok(page.includes(`{type: "${type}"`), type);
});
