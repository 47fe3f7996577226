import { View } from "react-native";
import { PhotoButton } from "./PhotoButton";

export function Thumbnails({ photos }) {
    if (photos.length === 0) return null;
    return (
        <View className="my-1 flex-row flex-wrap gap-2">
            {photos.map((_photo, index) => (
                <PhotoButton
                    key={index}
                    photos={photos}
                    index={index}
                    label={`Photo ${index + 1}`}
                    className="h-20 w-20 rounded-xl"
                />
            ))}
        </View>
    );
}
