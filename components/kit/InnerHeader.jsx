import { View } from "react-native";
import { useGoBack } from "../../hooks/useGoBack";
import { Heading } from "./Heading";
import { IconButton } from "./IconButton";

export function BackButton({ fallback }) {
    const goBack = useGoBack(fallback);
    return <IconButton icon="chevron-back" label="Back" size={48} onPress={goBack} />;
}

/** The head of a page outside the tabs. `children` end the row. */
export function InnerHeader({ label, title, fallback, children }) {
    return (
        <View className="flex-row items-center gap-4 border-b border-line px-5 py-3">
            <BackButton fallback={fallback} />
            <Heading label={label} title={title} hasRule={false} className="flex-1" />
            {children}
        </View>
    );
}
