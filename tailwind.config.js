const { createPalette } = require("./utils/palette");

// ThemeScope gives each variable its value, so one class serves light, dark and offline.
const colourNames = Object.keys(createPalette("light"));

module.exports = {
    content: [`${__dirname}/{app,components}/**/*.{js,jsx}`],
    presets: [require("nativewind/preset")],
    darkMode: "class",
    // Components build these from a `tone` prop, where Tailwind cannot see them.
    safelist: colourNames.flatMap((name) => [`text-${name}`, `bg-${name}`, `border-${name}`]),
    theme: {
        colors: {
            transparent: "transparent",
            // Tailwind's base styles give placeholders this one.
            gray: { 400: "var(--muted)" },
            ...Object.fromEntries(colourNames.map((name) => [name, `var(--${name})`])),
        },
        // Phones pick a weight by its family's name.
        fontFamily: {
            plain: "SpaceGrotesk_400Regular",
            firm: "SpaceGrotesk_500Medium",
            heavy: "SpaceGrotesk_700Bold",
        },
        extend: { screens: { roomy: "360px" }, maxWidth: { page: "640px" } },
    },
};
