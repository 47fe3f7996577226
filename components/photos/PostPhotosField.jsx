import { MAX_POST_PHOTOS } from "@goodturn/rules/postFields";
import { Pressable, ScrollView } from "react-native";
import { useAccount } from "../../context/StoresContext";
import { usePhotoPicker } from "../../hooks/usePhotoPicker";
import { formatNumber } from "../../utils/format";
import { Field, Icon, Text } from "../kit";
import { PhotoSourceSheet } from "./PhotoSourceSheet";
import { PhotoTile } from "./PhotoTile";

/** Each photo starts uploading once it is chosen, so that Publish seldom has to wait. */
export function PostPhotosField({ value, onChange, error }) {
    const { uploads } = useAccount().photos;
    const room = MAX_POST_PHOTOS - value.length;
    const picker = usePhotoPicker({
        limit: room,
        onPicked(photos) {
            onChange([...value, ...photos]);
            photos.forEach(uploads.begin);
        },
    });

    return (
        <Field
            label="Photos"
            hint="Optional. The first shows in the feed."
            error={error}
            aside={
                <Text
                    variant="small"
                    tone="muted"
                >{`${formatNumber(value.length)}/${formatNumber(MAX_POST_PHOTOS)}`}</Text>
            }
        >
            {value.length > 0 && (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    className="-mx-5 -mt-2"
                    contentContainerClassName="px-5"
                >
                    {value.map((photo, index) => (
                        <PhotoTile
                            key={photo}
                            photo={photo}
                            name={`photo ${index + 1}`}
                            onRemove={() => onChange(value.filter((other) => other !== photo))}
                        />
                    ))}
                </ScrollView>
            )}
            {room > 0 && (
                <Pressable
                    role="button"
                    aria-label="Add photos"
                    onPress={picker.open}
                    className={`flex-row items-center justify-center gap-2 rounded-2xl border-2 border-dashed border-accent-edge bg-panel p-3 active:opacity-70 ${value.length > 0 ? "min-h-12" : "min-h-20"}`}
                >
                    <Icon name="camera-outline" size={22} tone="accent" />
                    <Text variant="action" tone="accent">
                        Add photos
                    </Text>
                </Pressable>
            )}
            <PhotoSourceSheet title="Add photos" picker={picker} />
        </Field>
    );
}
