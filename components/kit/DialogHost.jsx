import { ScrollView, View } from "react-native";
import { useDialogHost } from "../../context/DialogContext";
import { keepLeftToRight } from "../../utils/textDirection";
import { Button } from "./Button";
import { IconTile } from "./IconTile";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

/** Draws the question asked through `useDialog`. */
export function DialogHost() {
    const { question, isOpen, answer } = useDialogHost();
    if (!question) return null;

    const { title, message, confirmLabel, cancelLabel = "Cancel", icon, isDanger = false } = question;
    return (
        <Overlay label={title} isOpen={isOpen} onClose={() => answer(false)}>
            <View className="my-10 w-[88%] max-w-sm shrink overflow-hidden rounded-[30px] border border-line bg-card">
                <ScrollView
                    bounces={false}
                    tabIndex={0}
                    contentContainerClassName="items-center gap-2 px-6 pb-3 pt-6"
                >
                    <IconTile
                        icon={icon ?? (isDanger ? "warning" : "help")}
                        tone={isDanger ? "red" : "accent"}
                        size={60}
                        isRound
                    />
                    <Text variant="title" role="heading" className="mt-2 text-center">
                        {title}
                    </Text>
                    <Text tone="muted" className="text-center">
                        {keepLeftToRight(message)}
                    </Text>
                </ScrollView>
                <View className="gap-2 px-6 pb-6 pt-3">
                    <Button
                        variant={isDanger ? "danger" : "main"}
                        label={confirmLabel}
                        onPress={() => answer(true)}
                    />
                    <Button variant="secondary" label={cancelLabel} onPress={() => answer(false)} />
                </View>
            </View>
        </Overlay>
    );
}
