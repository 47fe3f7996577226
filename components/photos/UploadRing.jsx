import { Pressable, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useStore } from "zustand";
import { usePalette } from "../../context/PaletteContext";
import { useAccount } from "../../context/StoresContext";
import { formatNumber } from "../../utils/format";
import { Icon, Text } from "../kit";

const SIZE = 56;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: 25, strokeWidth: 4, fill: "none" };
const AROUND = 2 * Math.PI * CIRCLE.r;
const COVER = "absolute inset-0 items-center justify-center bg-scrim";

/** Covers a photo while it is being sent. It alone follows the progress, so nothing else is drawn again. */
export function UploadRing({ photo, name, canRetry = true }) {
    const { uploads } = useAccount().photos;
    const { white } = usePalette();
    const upload = useStore(uploads, (all) => all[photo]);
    if (!upload || (upload.hasFailed && !canRetry)) return null;

    if (upload.hasFailed) {
        return (
            <Pressable
                role="button"
                aria-label={`Not sent. Upload ${name} again`}
                onPress={() => uploads.begin(photo)}
                className={`gap-1 active:opacity-70 ${COVER}`}
            >
                <Icon name="refresh" size={24} tone="white" />
                <Text variant="caption" tone="white" maxFontSizeMultiplier={1.4}>
                    Not sent
                </Text>
            </Pressable>
        );
    }

    const percent = Math.round(upload.progress * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={`Uploading ${name}`}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className={COVER}
        >
            <View className="absolute -rotate-90">
                <Svg width={SIZE} height={SIZE}>
                    <Circle {...CIRCLE} stroke={white} strokeOpacity={0.3} />
                    <Circle
                        {...CIRCLE}
                        stroke={white}
                        strokeLinecap="round"
                        strokeDasharray={[AROUND * upload.progress, AROUND]}
                    />
                </Svg>
            </View>
            <Text variant="caption" tone="white" allowFontScaling={false}>{`${formatNumber(percent)}%`}</Text>
        </View>
    );
}
