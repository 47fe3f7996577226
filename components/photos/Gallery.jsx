import { useState } from "react";
import { View } from "react-native";
import { PageCount } from "./PageCount";
import { PhotoButton } from "./PhotoButton";
import { PhotoPager } from "./PhotoPager";

export function Gallery({ photos }) {
    const [reached, setReached] = useState(0);
    const index = Math.min(reached, photos.length - 1);
    if (photos.length === 0) return null;
    return (
        <View className="aspect-[4/3] w-full overflow-hidden rounded-3xl border border-line bg-track">
            <PhotoPager
                photos={photos}
                index={index}
                onIndexChange={setReached}
                renderPhoto={(_photo, label, page) => (
                    <PhotoButton photos={photos} index={page} size="full" label={label} className="flex-1" />
                )}
            />
            {photos.length > 1 && (
                <PageCount index={index} count={photos.length} className="absolute bottom-3 right-3" />
            )}
        </View>
    );
}
