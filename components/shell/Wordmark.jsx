import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import mark from "../../assets/mark.json";
import { usePalette } from "../../context/PaletteContext";
import { Text } from "../kit";

/** The mark, a G that turns back on itself, beside the name. */
export function Wordmark() {
    const { white } = usePalette();
    return (
        <View accessible role="img" aria-label="Goodturn" className="flex-row items-center gap-2.5">
            <View className="h-8 w-8 items-center justify-center rounded-[10px] bg-accent-fill">
                <Svg width={28} height={28} viewBox="0 0 100 100">
                    <Path
                        d={mark.path}
                        fill="none"
                        stroke={white}
                        strokeWidth={mark.strokeWidth}
                        strokeLinecap="round"
                        strokeLinejoin="round"
                    />
                </Svg>
            </View>
            <Text variant="title" allowFontScaling={false}>
                GOOD
                <Text variant="title" tone="accent" allowFontScaling={false}>
                    TURN
                </Text>
            </Text>
        </View>
    );
}
