import { vars } from "nativewind";
import { View } from "react-native";
import { usePalette } from "../../context/PaletteContext";

/** Gives the colour classes inside it their values. The app has one, and so does each modal. */
export function ThemeScope({ children }) {
    const variables = Object.entries(usePalette()).map(([name, colour]) => [`--${name}`, colour]);
    return (
        <View className="flex-1" style={vars(Object.fromEntries(variables))}>
            {children}
        </View>
    );
}
