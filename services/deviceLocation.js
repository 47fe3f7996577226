import { SECOND } from "@goodturn/rules/time";
import { getLocales } from "expo-localization";
import * as Location from "expo-location";
import { Linking } from "react-native";

// Indoors a fix may never come, and the library has no time limit of its own.
const PATIENCE = 20 * SECOND;
const ROUGH_BEYOND_METRES = 250;

function findPosition() {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error("No position in time.")), PATIENCE);
        Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
            .then(resolve, reject)
            .finally(() => clearTimeout(timer));
    });
}

export const deviceLocation = {
    /** Gives `{lat, lng, isApproximate}`, or `{failure}`: "refused", "refusedForGood" or "unavailable". */
    async locate() {
        try {
            const permission = await Location.requestForegroundPermissionsAsync();
            if (permission.status !== "granted") {
                return { failure: permission.canAskAgain ? "refused" : "refusedForGood" };
            }
            const { coords } = await findPosition();
            const isApproximate =
                permission.ios?.accuracy === "reduced" ||
                permission.android?.accuracy === "coarse" ||
                coords.accuracy > ROUGH_BEYOND_METRES;
            return { lat: coords.latitude, lng: coords.longitude, isApproximate };
        } catch {
            return { failure: "unavailable" };
        }
    },

    // A region may also be a part of the world, such as "419" for Latin America.
    country: () => getLocales()[0].regionCode?.match(/^[A-Z]{2}$/)?.[0],

    currency: () => getLocales()[0].currencyCode,

    openSettings: () => Linking.openSettings(),
};
