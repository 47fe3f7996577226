import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { Platform } from "react-native";
import { Goodturn } from "../Goodturn";

// Required, not imported: some of the phone's modules fail as soon as a browser loads them.
const createServices =
    Platform.OS === "web"
        ? require("./app/browserServices").createBrowserServices
        : require("../services/phoneServices").createPhoneServices;

const services = createServices({
    serverUrl: Constants.expoConfig.extra.serverUrl ?? window.location.origin,
});

registerRootComponent(() => createElement(Goodturn, { services }));
