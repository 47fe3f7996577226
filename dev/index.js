import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";
import { Goodturn } from "../Goodturn";
import { findAvailablePasskeys } from "./app/availablePasskeys";
import { createLocalNotifier } from "./app/localNotifier";
import { findServerUrl } from "./app/serverAddress";

// Required, not imported: some of the phone's modules fail as soon as a browser loads them.
const createServices =
    Platform.OS === "web"
        ? require("./app/browserServices").createBrowserServices
        : require("../services/phoneServices").createPhoneServices;

const platformServices = createServices({ serverUrl: findServerUrl() });
const services = {
    ...platformServices,
    passkeys: findAvailablePasskeys(),
    notifier: createLocalNotifier(platformServices),
};

registerRootComponent(() => createElement(Goodturn, { services }));
