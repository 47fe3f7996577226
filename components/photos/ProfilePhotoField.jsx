import { View } from "react-native";
import { useAccount } from "../../context/StoresContext";
import { useIsCramped } from "../../hooks/useIsCramped";
import { usePhotoPicker } from "../../hooks/usePhotoPicker";
import { Avatar, Button, Field, IconButton } from "../kit";
import { PhotoSourceSheet } from "./PhotoSourceSheet";
import { UploadRing } from "./UploadRing";

export function ProfilePhotoField({ value, onChange, error }) {
    const { uploads } = useAccount().photos;
    const isCramped = useIsCramped();
    const picker = usePhotoPicker({
        onPicked([photo]) {
            onChange(photo);
            uploads.begin(photo);
        },
    });

    return (
        <Field label="Photo" hint="Optional. Your shopfront, your logo or you." error={error}>
            <View className={`flex-row items-center gap-3 ${isCramped ? "flex-wrap" : ""}`}>
                <View className="overflow-hidden rounded-full">
                    <Avatar photoUrl={value} size={80} />
                    <UploadRing photo={value} name="photo" />
                </View>
                <Button
                    variant="secondary"
                    isCompact
                    icon="camera-outline"
                    label={value ? "Change photo" : "Add photo"}
                    onPress={picker.open}
                    className="shrink"
                />
                {value ? (
                    <IconButton
                        icon="trash-outline"
                        label="Remove photo"
                        variant="plain"
                        onPress={() => onChange(null)}
                    />
                ) : null}
            </View>
            <PhotoSourceSheet title="Profile photo" picker={picker} />
        </Field>
    );
}
