import { parsePhotoUrl } from "@goodturn/rules/photos";
import { Image } from "expo-image";
import { cssInterop } from "nativewind";
import { View } from "react-native";
import { usePhotoSource } from "../../hooks/usePhotoSource";
import { Icon } from "./Icon";

// Without this, phones drop the image's class names.
cssInterop(Image, { className: "style" });

const UNAVAILABLE = (
    <View className="absolute inset-0 items-center justify-center">
        <View role="img" accessible aria-label="Photo not loaded" className="rounded-full bg-scrim p-2">
            <Icon name="cloud-offline-outline" tone="white" />
        </View>
    </View>
);

/**
 * A member's photo, filling its parent, with its blurred placeholder until it has loaded. If the full size
 * cannot be had, the small one may be on the phone already. `whenFailed` is drawn if neither can.
 */
export function Photo({ photo, size = "small", alt = "", contentFit = "cover", whenFailed = UNAVAILABLE }) {
    const { source, hasFailed, onError } = usePhotoSource(photo, size);
    const thumbhash = parsePhotoUrl(photo)?.thumbhash;
    if (hasFailed && size === "full") return <Photo photo={photo} alt={alt} contentFit={contentFit} />;
    return (
        <>
            <Image
                source={source}
                placeholder={thumbhash && { thumbhash }}
                contentFit={contentFit}
                placeholderContentFit={contentFit}
                transition={200}
                cachePolicy={thumbhash ? "memory-disk" : "memory"}
                recyclingKey={photo}
                accessibilityLabel={alt}
                accessible={Boolean(alt)}
                onError={onError}
                className="absolute h-full w-full"
            />
            {hasFailed && whenFailed}
        </>
    );
}
