import { configure } from "@testing-library/react-native";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

// Timers are fake in screen tests, so this much waiting takes no real time, however busy the machine.
configure({ asyncUtilTimeout: 3000 });
