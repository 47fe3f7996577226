import { act, screen, waitFor } from "@testing-library/react-native";
import { useAction } from "../../hooks/useAction";
import { useSession } from "../../hooks/useSession";
import { press, pressLast } from "../support/app/gestures";
import { createMemoryServer, openApp, openHook } from "../support/app/openApp";
import { postFields } from "../support/memory/neighbours";

let server, ada;

beforeEach(() => {
    server = createMemoryServer();
    ada = server.addMember();
});

test("a download that ends after sign-out is not offered to whoever has the phone", async () => {
    let deliver;
    server.reply("GET /members/me/export.zip", new Promise((resolve) => (deliver = resolve)));
    const app = await openApp(server, { as: ada, url: "/profile" });
    await press("Download my data");
    await press("Sign out");
    await pressLast("Sign out");
    expect(app.pathname()).toBe("/welcome");

    await app.meanwhile(() => deliver(null));
    expect(app.phone.offeredFiles).toEqual([]);
});

test("a write that outlasts its session is not sent as the next member", async () => {
    let finishUpload, publishing;
    const upload = new Promise((resolve) => (finishUpload = resolve));
    const publish = (send) => upload.then(() => send("POST", "/posts", postFields()));
    const hooks = await openHook(server, () => ({ ...useSession(), ...useAction(publish) }), { as: ada });
    await act(async () => void (publishing = hooks.current.run()));
    await act(() => hooks.current.signOut());
    await act(() => hooks.current.signInWith(server.addMember().token));

    finishUpload();
    expect(await act(() => publishing)).toMatchObject({ ok: false });
    expect(server.db.posts).toEqual([]);
});

test("an open question goes when the server ends the session", async () => {
    const ben = server.addMember({ businessName: "Ben's Bikes" });
    const app = await openApp(server, { as: ada, url: `/chat/${ben.respond(ada.post()).id}` });
    await press("Block member");
    expect(screen.getByText("Block Ben's Bikes?")).toBeOnTheScreen();

    await app.meanwhile(() => server.endSession(ada.token));
    expect(app.pathname()).toBe("/welcome");
    await waitFor(() => expect(screen.queryByText("Block Ben's Bikes?")).toBeNull());
});
