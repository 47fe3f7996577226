import { StatusBar } from "expo-status-bar";
import { useRef, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton, ModalWindow, Photo } from "../kit";
import { Magnifier } from "./Magnifier";
import { PageCount } from "./PageCount";
import { PhotoPager } from "./PhotoPager";

function ViewerButton(props) {
    return <IconButton variant="plain" tone="white" size={48} className="bg-scrim" {...props} />;
}

const renderPhoto = (photo, label) => (
    <Magnifier>
        <Photo photo={photo} size="full" contentFit="contain" alt={label} />
    </Magnifier>
);

/** Photos on the whole screen, for as long as it is mounted. */
export function PhotoViewer({ photos, startIndex = 0, onClose }) {
    const { top, bottom, right } = useSafeAreaInsets();
    const [index, setIndex] = useState(startIndex);
    const pager = useRef(null);
    const turnBy = (step) => pager.current.turnTo(index + step);

    return (
        <ModalWindow label="Photos" isOpen onClose={onClose}>
            <StatusBar style="light" />
            <View className="flex-1 bg-black">
                <PhotoPager
                    ref={pager}
                    photos={photos}
                    index={index}
                    onIndexChange={setIndex}
                    renderPhoto={renderPhoto}
                />
            </View>
            <View className="absolute m-3" style={{ top, right }}>
                <ViewerButton icon="close" label="Close" onPress={onClose} />
            </View>
            {photos.length > 1 && (
                <View className="absolute mb-5 flex-row items-center gap-4 self-center" style={{ bottom }}>
                    <ViewerButton
                        icon="chevron-back"
                        label="Previous photo"
                        isDisabled={index === 0}
                        onPress={() => turnBy(-1)}
                    />
                    <PageCount index={index} count={photos.length} />
                    <ViewerButton
                        icon="chevron-forward"
                        label="Next photo"
                        isDisabled={index === photos.length - 1}
                        onPress={() => turnBy(1)}
                    />
                </View>
            )}
        </ModalWindow>
    );
}
