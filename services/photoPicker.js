import * as ImagePicker from "expo-image-picker";
import { Linking } from "react-native";

const shotsOf = (result) => ({ shots: result?.assets ?? [] });

async function takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { failure: permission.canAskAgain ? "refused" : "refusedForGood" };
    return shotsOf(await ImagePicker.launchCameraAsync({ mediaTypes: "images" }));
}

// The system's own picker hands over only what is chosen, and so needs no permission.
const choosePhotos = (limit) =>
    ImagePicker.launchImageLibraryAsync({
        mediaTypes: "images",
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        orderedSelection: true,
        // Has iOS convert HEIC, since the manipulator redraws at a file's own depth, and 10 bits has no canvas.
        preferredAssetRepresentationMode:
            ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    }).then(shotsOf);

export const photoPicker = {
    pick: (source, limit) =>
        (source === "camera" ? takePhoto() : choosePhotos(limit)).catch(() => ({ failure: "unavailable" })),
    recover: () => ImagePicker.getPendingResultAsync().then(shotsOf),
    openSettings: () => Linking.openSettings(),
};
