import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DialogHost } from "./DialogHost";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

/** A short task at the foot of the screen. Closing unmounts the children, so keep typed text in the parent. */
export function Sheet({ title, isOpen, onClose, children }) {
    const { bottom } = useSafeAreaInsets();
    return (
        <Overlay label={title} isOpen={isOpen} onClose={onClose} align="flex-end">
            <View
                className="mt-6 w-full max-w-page shrink rounded-t-[32px] border border-b-0 border-line bg-page"
                style={{ paddingBottom: bottom }}
            >
                <View className="mt-3 h-1.5 w-12 self-center rounded-full bg-line" />
                <View className="flex-row items-center gap-3 py-1 pl-5 pr-3">
                    <Text variant="title" role="heading" className="flex-1">
                        {title}
                    </Text>
                    <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
                </View>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerClassName="gap-4 px-5 pb-6 pt-2"
                >
                    {children}
                </ScrollView>
            </View>
            <DialogHost />
        </Overlay>
    );
}
