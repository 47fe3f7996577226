import { configure } from "@testing-library/react-native";
import ReactNative, { NativeModules, UIManager } from "react-native";
import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("react-native-reanimated/mock", () => ({
    ...jest.requireActual("react-native-reanimated/mock"),
    useReducedMotion: () => false,
}));
// That mock would load all 300 files of the real library, for constants that the app does not use.
jest.mock("react-native-reanimated/src/index", () => ({}));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native/Libraries/Modal/Modal", () => require("./Modal"));
jest.mock("react-native/Libraries/Components/ScrollView/ScrollView", () => require("./ScrollView"));
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));

// The date picker's library itself runs; only Android's dialogs beneath it are stood in for.
for (const name of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
    NativeModules[`RNC${name}Picker`] = { open: jest.fn() };
}

// As in an iOS build that has a Maps key.
const { hasViewManagerConfig } = UIManager;
UIManager.hasViewManagerConfig = (name) => name === "AIRGoogleMap" || hasViewManagerConfig(name);

// React records a stack for each element that it makes, and Jest would have each go 100 calls deep.
Error.stackTraceLimit = 15;

// React's own clock stands still, so that a busy machine can't change how a render is sliced.
performance.now = () => 0;

// Each of these is a getter that calls `require`, which Jest would resolve afresh for every element.
for (const name of ["Platform", "Pressable", "StyleSheet", "Text", "View"]) {
    Object.defineProperty(ReactNative, name, { value: ReactNative[name] });
}

// Timers are fake in screen tests, so this much waiting takes no real time, however busy the machine.
configure({ asyncUtilTimeout: 3000 });
