import { useWindowDimensions } from "react-native";

// The window's width as the text sees it. Below this, a long word no longer fits beside a picture.
const LEAST_WIDTH = 270;

/** Whether the phone's text is so large for its width that rows should stack and shed their decoration. */
export function useIsCramped() {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < LEAST_WIDTH;
}
