import Constants from "expo-constants";
import { Platform } from "react-native";

/** The API runs on the machine that served the app, which to a phone is not "localhost". */
export function findServerUrl() {
    const { extra, hostUri } = Constants.expoConfig;
    if (Platform.OS === "web") return extra.serverUrl ?? window.location.origin;
    return extra.serverUrl.replace("//localhost", `//${hostUri.split(":")[0]}`);
}
