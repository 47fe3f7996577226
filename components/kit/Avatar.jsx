import { View } from "react-native";
import { Icon } from "./Icon";
import { Photo } from "./Photo";
import { Text } from "./Text";

const NAME_TONES = ["blue", "purple", "green", "amber"];

const toneOf = (name) =>
    NAME_TONES[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % NAME_TONES.length];

const initialsOf = (name) =>
    name
        .split(/\s+/)
        .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
        .slice(0, 2)
        .join("")
        .toUpperCase();

/** A business's photo over its initials. With no name it is a grey figure. */
export function Avatar({ name, photoUrl, size = 44 }) {
    const tone = name ? toneOf(name) : "grey";
    const initials = initialsOf(name ?? "");
    return (
        <View
            aria-hidden
            className={`items-center justify-center overflow-hidden rounded-full border bg-${tone}-tint border-${tone}-edge`}
            style={{ width: size, height: size }}
        >
            {initials ? (
                <Text
                    variant="strong"
                    tone={tone}
                    allowFontScaling={false}
                    style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
                >
                    {initials}
                </Text>
            ) : (
                <Icon name="person" size={size * 0.45} tone={tone} />
            )}
            {photoUrl ? <Photo photo={photoUrl} whenFailed={null} /> : null}
        </View>
    );
}
