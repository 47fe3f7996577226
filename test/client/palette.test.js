import { createPalette, TONES } from "../../utils/palette";

// Relative luminance and contrast, as WCAG 2 defines them.
function luminance(hex) {
    const [red, green, blue] = hex
        .match(/\w\w/g)
        .map((pair) => parseInt(pair, 16) / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
    const levels = colours.map((colour) => luminance(colour) + 0.05);
    return Math.max(...levels) / Math.min(...levels);
}

const PAIRINGS = [
    ...["ink", "muted", ...TONES].flatMap((text) =>
        ["page", "card", "panel"].map((ground) => [text, ground]),
    ),
    ...TONES.flatMap((tone) => [tone, "ink", "grey"].map((text) => [text, `${tone}-tint`])),
    ...TONES.map((tone) => ["white", `${tone}-fill`]),
    ["grey", "track"],
];

describe.each(["light", "dark"])("the %s palette", (scheme) => {
    test.each([false, true])("keeps all text at a contrast of 4.5 (offline: %s)", (isOffline) => {
        const palette = createPalette(scheme, { isOffline });
        expect(PAIRINGS.filter(([text, ground]) => contrast(palette[text], palette[ground]) < 4.5)).toEqual(
            [],
        );
    });
});
