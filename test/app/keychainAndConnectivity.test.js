import NetInfo from "@react-native-community/netinfo";
import * as SecureStore from "expo-secure-store";
import { createConnectivity } from "../../services/connectivity";
import { createKeychain } from "../../services/keychain";
import { createFakePhone } from "../support/app/fakePhone";

jest.mock("@react-native-community/netinfo", () =>
    require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-secure-store", () => require("../support/app/secureStore"));

test("the token lives in the keychain alone, and outlasts a restart but not a reinstall", async () => {
    const { storage } = createFakePhone().services;
    await createKeychain(storage).read();
    await createKeychain(storage).write("secret");

    expect(SecureStore.setItemAsync).toHaveBeenCalledTimes(1);
    expect([...storage.entries.values()]).not.toContain("secret");
    expect(await createKeychain(storage).read()).toBe("secret");
    expect(await createKeychain(createFakePhone().services.storage).read()).toBeNull();
});

test("only an answer from our own server counts as being online", async () => {
    const heard = [];
    createConnectivity({ serverUrl: "https://goodturn.example" }).onChange((isOnline) =>
        heard.push(isOnline),
    );
    const [settings] = NetInfo.configure.mock.lastCall;
    const [report] = NetInfo.addEventListener.mock.lastCall;
    expect(settings).toMatchObject({
        reachabilityUrl: "https://goodturn.example/health",
        useNativeReachability: false,
    });

    [false, null, true].forEach((isInternetReachable) => report({ isConnected: true, isInternetReachable }));
    expect(heard).toEqual([false]);
    await settings.reachabilityTest({ ok: true });
    expect(heard).toEqual([false, true]);
});
