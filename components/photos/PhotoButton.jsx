import { useState } from "react";
import { Pressable } from "react-native";
import { Photo } from "../kit";
import { PhotoViewer } from "./PhotoViewer";

/** Shows `photos[index]`, and opens them all on the whole screen. `className` gives it its shape. */
export function PhotoButton({ photos, index = 0, size, label = "Photo", className = "" }) {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Pressable
                role="button"
                aria-label={label}
                accessibilityHint="Opens it on the whole screen"
                onPress={() => setIsOpen(true)}
                className={`overflow-hidden bg-track active:opacity-80 ${className}`}
            >
                <Photo photo={photos[index]} size={size} />
            </Pressable>
            {isOpen && <PhotoViewer photos={photos} startIndex={index} onClose={() => setIsOpen(false)} />}
        </>
    );
}
