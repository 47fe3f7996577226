import { Pressable, View } from "react-native";
import { Icon, Photo } from "../kit";
import { UploadRing } from "./UploadRing";

/** A chosen photo, with its progress and a badge that removes it. */
export function PhotoTile({ photo, name, onRemove }) {
    return (
        <View className="pr-3 pt-3">
            <View className="h-24 w-24 overflow-hidden rounded-2xl border border-line bg-track">
                <Photo photo={photo} alt={`Chosen ${name}`} />
                <UploadRing photo={photo} name={name} />
            </View>
            <Pressable
                role="button"
                aria-label={`Remove ${name}`}
                onPress={onRemove}
                className="absolute right-0 top-0 h-11 w-11 items-end p-1 active:opacity-70"
            >
                <View className="h-7 w-7 items-center justify-center rounded-full border-2 border-page bg-ink">
                    <Icon name="close" size={16} tone="page" />
                </View>
            </Pressable>
        </View>
    );
}
