import { toRadians } from "@goodturn/rules/distance";
import { hasFallenThrough, RING_SIZE } from "@goodturn/rules/rings";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";
import { businessOf } from "../../utils/ringWording";
import { Avatar, Text } from "../kit";

// Narrow enough for a card on the smallest phone.
const BOX = { width: 236, height: 226 };
const CENTRE = { x: 118, y: 116 };
const RADIUS = 72;
const AVATAR_SIZE = 48;
const NAME = { width: 112, lineHeight: 16, gap: 4 };

const DEGREES_APART = 360 / RING_SIZE;
const DEGREES_CLEAR_OF_AVATAR = 26;

/** The point on the circle so many degrees clockwise from its top. */
const pointAt = (degrees) => ({
    x: CENTRE.x + RADIUS * Math.sin(toRadians(degrees)),
    y: CENTRE.y - RADIUS * Math.cos(toRadians(degrees)),
});

const toneOf = (leg) =>
    hasFallenThrough(leg?.state) ? "red" : leg?.state === "completed" ? "green" : "purple";

function Arrow({ place, leg }) {
    const endDegrees = (place + 1) * DEGREES_APART - DEGREES_CLEAR_OF_AVATAR;
    const start = pointAt(place * DEGREES_APART + DEGREES_CLEAR_OF_AVATAR);
    const end = pointAt(endDegrees);

    return (
        <G
            fill="none"
            stroke={usePalette()[toneOf(leg)]}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
        >
            <Path
                d={`M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`}
                strokeDasharray={hasFallenThrough(leg?.state) ? "2 8" : undefined}
            />
            <Path d="M-8 -6L0 0L-7 7" transform={`translate(${end.x} ${end.y}) rotate(${endDegrees})`} />
        </G>
    );
}

function Seat({ place, seat }) {
    const { x, y } = pointAt(place * DEGREES_APART);
    const top = y - AVATAR_SIZE / 2;
    // The lower names stand under the circle, clear of the arrow between them.
    const below = CENTRE.y + RADIUS + NAME.gap;
    const nameTop = place === 0 ? top - NAME.gap - NAME.lineHeight : below;

    return (
        <>
            <View className="absolute" style={{ left: x - AVATAR_SIZE / 2, top }}>
                <Avatar
                    name={seat.member?.businessName}
                    photoUrl={seat.member?.photoUrl}
                    size={AVATAR_SIZE}
                />
            </View>
            <Text
                variant="caption"
                numberOfLines={2}
                allowFontScaling={false}
                className="absolute text-center"
                style={{ width: NAME.width, left: x - NAME.width / 2, top: nameTop }}
            >
                {place === 0 ? "You" : businessOf(seat)}
            </Text>
        </>
    );
}

/** Three businesses with an arrow from each to the next. `RingLegs` says the same in words. */
export function RingDiagram({ seats }) {
    return (
        <View aria-hidden className="self-center" style={BOX}>
            <Svg {...BOX}>
                {seats.map(({ leg }, place) => (
                    <Arrow key={place} place={place} leg={leg} />
                ))}
            </Svg>
            {seats.map((seat, place) => (
                <Seat key={place} place={place} seat={seat} />
            ))}
        </View>
    );
}
