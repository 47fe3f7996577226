import { Platform } from "react-native";
import { create, get, isSupported } from "react-native-passkeys";

// The library passes on each platform's own error, and only its words tell one from another.
const FAILURES = [
    ["alreadyAdded", /InvalidState|excluded/i],
    ["noneFound", /NoCredentials/],
    ["cancelled", /cancel|NotAllowedError/i],
];

function failureOf({ name, code, message }) {
    const known = FAILURES.find(([, pattern]) => pattern.test(`${name} ${code} ${message}`));
    return { failure: known?.[0] ?? "unavailable" };
}

const prompting = (ask) => (options) =>
    ask(options).then((credential) => (credential ? { credential } : { failure: "cancelled" }), failureOf);

/** The `Passkeys` interface, or nothing on a phone too old for them. */
export function findPasskeys() {
    if (!isSupported()) return undefined;
    return {
        deviceName: Platform.select({ ios: Platform.isPad ? "iPad" : "iPhone", android: "Android phone" }),
        create: prompting(create),
        get: prompting(get),
    };
}
