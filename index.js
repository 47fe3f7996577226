import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { Goodturn } from "./Goodturn";
import { findPasskeys } from "./services/passkeys";
import { createPhoneServices } from "./services/phoneServices";

const services = {
    ...createPhoneServices({ serverUrl: Constants.expoConfig.extra.serverUrl }),
    passkeys: findPasskeys(),
};

registerRootComponent(() => createElement(Goodturn, { services }));
