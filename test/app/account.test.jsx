import { fireEvent, screen } from "@testing-library/react-native";
import { fill, press, pressLast } from "../support/app/gestures";
import { loseNextReply } from "../support/app/lostReply";
import { apiError, createMemoryServer, openApp } from "../support/app/openApp";

let server, member;
beforeEach(() => {
    server = createMemoryServer();
    member = server.addMember();
});

const hasButton = (name) => screen.queryByRole("button", { name }) !== null;
const storedKeys = ({ services }) => [...services.storage.entries.keys()];

async function signInByCode() {
    const { email } = server.db.members[0];
    await press("Continue with e-mail");
    await fill("E-mail address", email);
    await press("Send code");
    await fill("Code", server.codeFor(email));
}

describe("passkeys", () => {
    test("one is offered on Home after a code, and then signs in with nothing typed", async () => {
        let app = await openApp(server);
        await signInByCode();
        expect(app.pathname()).toBe("/");
        await press("Add a passkey");
        expect(hasButton("Add a passkey")).toBe(false);

        app = await app.restart({ url: "/profile" });
        await press("Sign out everywhere");
        await pressLast("Sign out");
        expect(server.db.sessions.size).toBe(0);
        expect(storedKeys(app)).toEqual([]);

        await press("Sign in with a passkey");
        expect(app.pathname()).toBe("/");
        expect(hasButton("Add a passkey")).toBe(false);
    });

    test("closing the phone's prompt says nothing, and a phone with none says what to do", async () => {
        const { services } = await openApp(server);
        services.passkeys.get.mockResolvedValueOnce({ failure: "cancelled" });
        await press("Sign in with a passkey");
        expect(screen.queryByRole("alert")).toBeNull();

        services.passkeys.get.mockResolvedValueOnce({ failure: "noneFound" });
        await press("Sign in with a passkey");
        expect(screen.getByRole("alert")).toHaveTextContent(/Continue with e-mail, then add one/);
    });

    test("are added once despite a lost reply, and listed and removed in Settings", async () => {
        const { services } = await openApp(server, { as: member, url: "/screens/passkeys" });
        services.passkeys.create.mockImplementation(async () => {
            loseNextReply(server);
            return { credential: { id: "made-by-the-phone" } };
        });
        await press("Add a passkey");
        expect(screen.getByRole("alert")).toBeOnTheScreen();
        await press("Add a passkey");
        await screen.findByText("iPhone");
        expect(services.passkeys.create).toHaveBeenCalledTimes(1);

        await press("Remove iPhone");
        await press("Remove");
        expect(server.db.passkeys).toEqual([]);
        expect(screen.getByText("You have no passkeys yet.")).toBeOnTheScreen();
    });

    test("leave no button on a phone without them", async () => {
        const app = await openApp(server, { services: { passkeys: undefined } });
        expect(hasButton("Sign in with a passkey")).toBe(false);
        await signInByCode();
        expect(app.pathname()).toBe("/");
        expect(hasButton("Add a passkey")).toBe(false);
        await app.restart({ url: "/screens/passkeys" });
        expect(screen.getByText(/can't be added on this phone/)).toBeOnTheScreen();
    });
});

test("Profile saves a copy of the member's data and opens the public pages", async () => {
    server.reply("GET /members/me/export.zip", null);
    const { phone, services } = await openApp(server, { as: member, url: "/profile" });
    await press("Download my data");
    expect(phone.offeredFiles).toEqual(["goodturn-data.zip"]);
    await press("Privacy");
    expect(services.openUrl).toHaveBeenCalledWith("https://goodturn.example/privacy");
});

describe("deletion", () => {
    async function askForDeletion() {
        await press("Delete my account");
        await press("Delete");
    }

    test("signs out, wipes the phone and refuses a new sign-in", async () => {
        const app = await openApp(server, { as: member, url: "/screens/delete-account" });
        await askForDeletion();
        expect(app.pathname()).toBe("/welcome");
        expect(screen.getByText(/Your account is being deleted/)).toBeOnTheScreen();
        expect(storedKeys(app)).toEqual([]);

        await signInByCode();
        expect(screen.getByRole("alert")).toHaveTextContent(/This account is being deleted/);
    });

    test("that fails says so, and leaves the member signed in", async () => {
        server.reply("POST /deletion-requests", apiError("unavailable", "Try again in a moment."));
        const app = await openApp(server, { as: member, url: "/screens/delete-account" });
        await askForDeletion();
        expect(app.pathname()).toBe("/screens/delete-account");
        expect(screen.getByRole("alert")).toHaveTextContent("Try again in a moment.");
    });

    test("is offered beside the rules before a profile exists, and warns of the draft", async () => {
        server.db.sessions.set("a-token", "maya@example.com");
        const app = await openApp(server, { as: { token: "a-token" } });
        fireEvent.press(screen.getByRole("link", { name: "Community rules" }));
        expect(app.services.openUrl).toHaveBeenCalledWith("https://goodturn.example/community-rules");

        await fill("Your name", "Maya");
        await press("Delete my account");
        expect(screen.getByText(/1 draft on this phone will be lost/)).toBeOnTheScreen();
        await press("Delete");
        expect([...server.db.leavers]).toEqual(["maya@example.com"]);
        expect(storedKeys(app)).toEqual([]);
    });
});
