import { Image as ExpoImage } from "expo-image";
import { cssInterop } from "nativewind";

// Without this, phones drop the image's class names.
cssInterop(ExpoImage, { className: "style" });

export function Image(props) {
    return <ExpoImage contentFit="cover" transition={200} {...props} />;
}
