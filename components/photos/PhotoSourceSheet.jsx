import { View } from "react-native";
import { useServices } from "../../context/ServicesContext";
import { Notice, SettingsRow, Sheet, Spinner, Text } from "../kit";

const FAILURES = {
    refused: "Goodturn wasn't allowed to use the camera. Try again, or choose from your library.",
    refusedForGood:
        "The camera is turned off for Goodturn. Choose from your library, or allow it in your phone's settings.",
    unavailable: "Your phone couldn't open that. Try again, or add the photo the other way.",
    unreadable: "A photo couldn't be added. Check that your phone has free space, or try another.",
};

/** Offers the camera and the library, for a `usePhotoPicker`. iOS can open neither over a closing sheet. */
export function PhotoSourceSheet({ title, picker }) {
    const { photoPicker } = useServices();
    return (
        <Sheet title={title} isOpen={picker.isOpen} onClose={picker.close}>
            <Notice
                tone="red"
                message={FAILURES[picker.failure]}
                actionLabel="Open settings"
                onAction={picker.failure === "refusedForGood" ? photoPicker.openSettings : undefined}
            />
            {picker.isBusy ? (
                <View className="min-h-[152px] items-center justify-center gap-3">
                    <Spinner size="large" />
                    <Text tone="muted">Getting it ready…</Text>
                </View>
            ) : (
                <>
                    <SettingsRow
                        icon="camera"
                        label="Take a photo"
                        onPress={() => picker.pickFrom("camera")}
                    />
                    <SettingsRow
                        icon="images"
                        tone="purple"
                        label="Choose from library"
                        onPress={() => picker.pickFrom("library")}
                    />
                </>
            )}
        </Sheet>
    );
}
