import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";
import { formatNumber } from "../../utils/format";
import { POST_KINDS } from "../../utils/postKinds";
import { Icon, Text } from "../kit";

const SIZE = 44;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 19 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function PostMark({ type, isSelected }) {
    const { icon, tone } = POST_KINDS[type];
    const shape = isSelected ? "h-11 w-11 border-[3px] border-ink" : "h-9 w-9 border-2 border-white";
    return (
        <View className="h-11 w-11 items-center justify-center">
            <View className={`items-center justify-center rounded-full bg-${tone}-fill ${shape}`}>
                <Icon name={icon} size={18} tone="white" />
            </View>
        </View>
    );
}

/** A count, in a ring that the types of post share by their numbers. */
export function GroupMark({ pins, isSelected }) {
    const palette = usePalette();
    const types = Object.keys(POST_KINDS);
    const lengthOf = (some) =>
        (pins.filter(({ type }) => some.includes(type)).length / pins.length) * CIRCUMFERENCE;
    return (
        <View className="h-11 w-11 items-center justify-center">
            <Svg width={SIZE} height={SIZE} style={{ position: "absolute" }}>
                <Circle {...RING} fill={isSelected ? palette["accent-fill"] : palette.card} />
                {types.map((type, index) => (
                    <Circle
                        key={type}
                        {...RING}
                        fill="none"
                        stroke={palette[`${POST_KINDS[type].tone}-fill`]}
                        strokeWidth={5}
                        strokeDasharray={[
                            0,
                            lengthOf(types.slice(0, index)),
                            lengthOf([type]),
                            CIRCUMFERENCE,
                        ]}
                    />
                ))}
            </Svg>
            <Text variant="smallStrong" tone={isSelected ? "white" : "ink"} allowFontScaling={false}>
                {pins.length < 1000
                    ? formatNumber(pins.length)
                    : `${formatNumber(Math.floor(pins.length / 1000))}k`}
            </Text>
        </View>
    );
}

export function SpotMark() {
    return <View className="h-4 w-4 rounded-full border-[3px] border-page bg-ink" />;
}
