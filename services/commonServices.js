import AsyncStorage from "@react-native-async-storage/async-storage";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { Linking } from "react-native";
import { createConnectivity } from "./connectivity";
import { deviceLocation } from "./deviceLocation";
import { haptics } from "./haptics";
import { photoPicker } from "./photoPicker";
import { createRestApi } from "./restApi";
import { createSocketChat } from "./socketChat";

/** The services that need nothing which only a phone has. Their shapes are in interfaces.js. */
export const createCommonServices = ({ serverUrl, openSocket, sendPhoto }) => ({
    serverUrl,
    api: createRestApi({ serverUrl, sendPhoto }),
    chat: createSocketChat({ serverUrl, openSocket }),
    connectivity: createConnectivity({ serverUrl }),
    storage: AsyncStorage,
    haptics,
    location: deviceLocation,
    photoPicker,
    openUrl: (url) => Linking.openURL(url),
    newId: randomUUID,
    sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
});
