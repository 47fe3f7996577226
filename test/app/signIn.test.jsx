import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { fill, press } from "../support/app/gestures";
import { createMemoryServer, openApp, passTime } from "../support/app/openApp";

const EMAIL = "ada@example.com";

let server;
beforeEach(() => {
    server = createMemoryServer();
});

async function askForCode(email = EMAIL) {
    await press("Continue with e-mail");
    await fill("E-mail address", email);
    await press("Send code");
}

async function enterCode(code = server.codeFor(EMAIL)) {
    await fill("Code", code);
    await passTime();
}

test("a newcomer's pasted code leads to Profile setup", async () => {
    const app = await openApp(server);
    await askForCode(" Ada@Example.com ");
    await enterCode(`Your code: ${server.codeFor(EMAIL)} `);
    expect(app.pathname()).toBe("/setup");
});

test("a bad address is refused aloud, and nothing is sent", async () => {
    await openApp(server);
    await askForCode("ada@");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        expect.stringMatching(/Enter an e-mail address/),
    );
    expect(server.requests).toEqual([]);
});

test("an unreachable server keeps the address and offers Retry", async () => {
    const app = await openApp(server);
    await app.setOnline(false);
    await askForCode();
    expect(screen.getByRole("alert")).toHaveTextContent(/couldn't reach/);
    await app.setOnline(true);
    await press("Retry");
    await press("Change address");
    expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue(EMAIL);
});

test("a wrong code costs one try however much more is typed, and a new code leads a member Home", async () => {
    server.addMember({ email: EMAIL });
    const app = await openApp(server);
    await askForCode();
    const wrong = server.codeFor(EMAIL) === "111111" ? "222222" : "111111";
    await enterCode(wrong);
    await enterCode(`${wrong}7`);
    expect(screen.getByRole("alert")).toHaveTextContent(/wrong/);
    expect(server.requests.filter(({ path }) => path === "/auth/email/verify")).toHaveLength(1);

    await press("Send a new code");
    await enterCode();
    expect(app.pathname()).toBe("/");
});

test.each(["goodturn://", "https://goodturn.example/open/", "exp://192.0.2.1:8081/--/"])(
    "a link through %s waits for the sign-in",
    async (start) => {
        const post = server.addMember({ email: EMAIL }).post();
        const link = jest
            .spyOn(jest.requireMock("expo-linking"), "useLinkingURL")
            .mockReturnValue(`${start}post/${post.id}`);
        const app = await openApp(server, { url: `/post/${post.id}` });
        expect(app.pathname()).toBe("/welcome");
        await askForCode();
        await enterCode();
        expect(app.pathname()).toBe(`/post/${post.id}`);
        await press("Back");
        expect(app.pathname()).toBe("/");
        screen.unmount();
        link.mockRestore();
    },
);

test("a session that ends leads to Welcome, which says so", async () => {
    const ada = server.addMember();
    const app = await openApp(server, { as: ada, url: "/screens/edit-profile" });
    await app.meanwhile(() => server.endSession(ada.token));
    expect(app.pathname()).toBe("/welcome");
    expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});
