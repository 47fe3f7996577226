import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { AppState } from "react-native";
import "../../index";
import { createFakePhone } from "../support/app/fakePhone";
import { fill, press, pressLast } from "../support/app/gestures";
import { createMemoryServer, openApp } from "../support/app/openApp";
import { connectPhoneNetwork } from "../support/app/phoneNetwork";
import { createScreenServices } from "../support/app/screenServices";
import { entries as keychain } from "../support/app/secureStore";

// The services here are the entry's own. Only what lies beneath them, in the phone, is stood in for.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-constants", () => ({
    ...jest.requireActual("expo-constants"),
    __esModule: true,
    default: { expoConfig: { scheme: "goodturn", extra: { serverUrl: "https://goodturn.example" } } },
}));
jest.mock("expo-crypto", () => {
    const { hash, randomUUID } = require("node:crypto");
    return {
        ...jest.requireActual("expo-crypto"),
        randomUUID,
        digestStringAsync: async (...input) => hash(...input),
    };
});
jest.mock("expo-secure-store", () => require("../support/app/secureStore"));
jest.mock("react-native-passkeys", () => ({ isSupported: () => true }));
jest.mock("@react-native-community/netinfo", () =>
    require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
// It lists the routes with a call that only Metro has, and `openApp` renders the same ones.
jest.mock("../../Goodturn", () => ({ Goodturn: "Goodturn" }));

const [renderRoot] = registerRootComponent.mock.lastCall;
const { services } = renderRoot().props;

const moveApp = (state) =>
    AppState.addEventListener.mock.calls.forEach(
        ([event, listener]) => event === "change" && listener(state),
    );

test("the entry hands in every service that screen tests stand in for", () => {
    for (const [name, standIn] of Object.entries({
        ...createFakePhone().services,
        ...createScreenServices(),
    })) {
        expect([name, typeof services[name]]).toEqual([name, typeof standIn]);
    }
});

test("on the entry's services a member signs in, comes back, chats and signs out", async () => {
    const server = createMemoryServer();
    const [ada, ben] = [server.addMember({ email: "ada@example.com" }), server.addMember()];
    const chat = ben.respond(ada.post({ title: "Lunch for a logo" }));
    connectPhoneNetwork(server, services.serverUrl);

    let app = await openApp(server, { services });
    await press("Continue with e-mail");
    await fill("E-mail address", ada.email);
    await press("Send code");
    await fill("Code", server.codeFor(ada.email));
    expect(await screen.findByText("Lunch for a logo")).toBeOnTheScreen();
    expect(WebSocket).toHaveBeenCalledWith("wss://goodturn.example/ws", null, {
        headers: { Authorization: `Bearer ${keychain.get("session")}` },
    });

    await app.meanwhile(() => moveApp("background"));
    ben.post({ title: "Posted while she was away" });
    await app.meanwhile(() => moveApp("active"));
    expect(await screen.findByText("Posted while she was away")).toBeOnTheScreen();

    app = await app.restart({ url: `/open/chat/${chat.id}` });
    await fill("Message", "Noon suits me");
    await press("Send");
    await app.meanwhile(() => ben.say(chat, "See you then"));
    expect(screen.getByText("Sent")).toBeOnTheScreen();
    expect(screen.getByText("See you then")).toBeOnTheScreen();

    await app.restart({ url: "/profile" });
    await press("Sign out");
    await pressLast("Sign out");
    expect(await screen.findByText("Continue with e-mail")).toBeOnTheScreen();
    expect(keychain.size).toBe(0);
    expect([...server.db.sessions.keys()]).toEqual([ada.token, ben.token]);
    expect(await AsyncStorage.getAllKeys()).toEqual(["installed"]);
});
