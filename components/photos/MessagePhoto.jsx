import { View } from "react-native";
import { Photo } from "../kit";
import { PhotoButton } from "./PhotoButton";
import { UploadRing } from "./UploadRing";

/** It is square whatever its shape, so that the chat keeps still while it is sent or loaded. */
export function MessagePhoto({ message: { body: photo, status } }) {
    return (
        <View className="-mx-2.5 -mt-1 mb-1 h-52 w-52 overflow-hidden rounded-xl bg-track">
            {/* A button would take the tap that resends. */}
            {status === "failed" ? (
                <Photo photo={photo} />
            ) : (
                <PhotoButton photos={[photo]} className="flex-1" />
            )}
            <UploadRing photo={photo} name="photo" canRetry={false} />
        </View>
    );
}
