import { once } from "node:events";
import { createServer } from "node:http";
import { createRestApi } from "../../services/restApi";

let listener;
afterEach(() => listener.close().closeAllConnections());

async function apiServedBy(answer) {
    listener = createServer((_request, response) => answer(response));
    await once(listener.listen(0, "127.0.0.1"), "listening");
    return createRestApi({ serverUrl: `http://127.0.0.1:${listener.address().port}` });
}

const apiAnswering = (status, body) =>
    apiServedBy((response) => status && response.writeHead(status).end(body));

const refusal = (error) => JSON.stringify({ error });
const UNREACHABLE = { code: "unreachable", isTemporary: true, isGone: false };

test.each([200, 401, 404, 502])("a %d page from a proxy or a Wi-Fi login is no verdict", async (status) => {
    const api = await apiAnswering(status, "<html>Log in to continue</html>");
    const onLapse = jest.fn();
    api.setSession({ token: "secret", onLapse });

    await expect(api.request("GET", "/posts/1")).rejects.toMatchObject(UNREACHABLE);
    expect(onLapse).not.toHaveBeenCalled();
});

test("a server that never answers times out", async () => {
    const api = await apiAnswering(null);
    await expect(api.request("GET", "/posts/1", { timeout: 20 })).rejects.toMatchObject(UNREACHABLE);
});

test("a body that never ends times out, even where aborting it has no effect", async () => {
    const api = await apiAnswering(null);
    jest.spyOn(globalThis, "fetch").mockResolvedValueOnce(new Response(new ReadableStream()));
    await expect(api.request("GET", "/posts/1", { timeout: 20 })).rejects.toMatchObject(UNREACHABLE);
});

test("a file is handed over as it arrives, and one that is cut short fails", async () => {
    const type = "application/zip";
    const api = await apiServedBy((response) =>
        response.writeHead(200, { "Content-Type": type }).write("PK"),
    );
    const append = jest.fn(() => listener.closeAllConnections());

    await expect(
        api.request("GET", "/members/me/export.zip", { file: { type, append } }),
    ).rejects.toMatchObject(UNREACHABLE);
    expect(Buffer.concat(append.mock.calls.flat()).toString()).toBe("PK");
});

test("a file that the phone cannot store is not blamed on the connection", async () => {
    const type = "application/zip";
    const api = await apiServedBy((response) => response.writeHead(200, { "Content-Type": type }).end("PK"));
    function append() {
        throw new Error("No space left on device");
    }

    await expect(api.request("GET", "/members/me/export.zip", { file: { type, append } })).rejects.toThrow(
        /Free some space/,
    );
});

test.each([
    [1, "1 second"],
    [61, "2 minutes"],
    [7200, "2 hours"],
])("a wait of %d seconds is put in plain words", async (retryAfter, words) => {
    const api = await apiAnswering(429, refusal({ code: "rate_limited", message: "Too many.", retryAfter }));
    await expect(api.request("POST", "/posts")).rejects.toThrow(`Too many. Try again in ${words}.`);
});

test("a late 401 for an earlier session does not end the present one", async () => {
    const api = await apiAnswering(401, refusal({ code: "signed_out", message: "Sign in." }));
    const onLapse = jest.fn();
    api.setSession({ token: "earlier", onLapse });
    const reply = api.request("GET", "/members/me");
    api.setSession({ token: "present", onLapse });

    await expect(reply).rejects.toMatchObject({ code: "signed_out" });
    expect(onLapse).not.toHaveBeenCalled();
});
