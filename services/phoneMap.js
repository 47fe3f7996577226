import Constants from "expo-constants";
import { Platform } from "react-native";
import { GoogleMapSurface } from "./GoogleMapSurface";

/** Google Maps ends the app when it is drawn without a key, so such a build gets no map. */
export const findMapSurface = () =>
    Constants.expoConfig.extra.hasMapsKey?.[Platform.OS] ? GoogleMapSurface : null;
