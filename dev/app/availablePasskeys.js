import { requireOptionalNativeModule } from "expo";
import { Platform } from "react-native";

/** Expo Go lacks the library's native module, and without it the library throws as it loads. */
export function findAvailablePasskeys() {
    const canLoad = Platform.OS === "web" || requireOptionalNativeModule("ReactNativePasskeys");
    return canLoad ? require("../../services/passkeys").findPasskeys() : undefined;
}
