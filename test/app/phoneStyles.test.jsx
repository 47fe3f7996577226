import { render, screen } from "@testing-library/react-native";
import { execFileSync } from "node:child_process";
import { Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";
import { Button, Tag, TextField, ThemeScope } from "../../components/kit";
import { PaletteProvider } from "../../context/PaletteContext";
import { createPalette } from "../../utils/palette";

// A browser reads the classes as CSS. A phone needs them compiled to styles, which no screenshot shows.
const css = execFileSync(
    process.execPath,
    [require.resolve("tailwindcss/lib/cli"), "-i", "app/globals.css"],
    {
        env: { ...process.env, NATIVEWIND_OS: Platform.OS },
        encoding: "utf8",
        stdio: "pipe",
    },
);

const sample = (isOffline) => (
    <PaletteProvider isOffline={isOffline}>
        <ThemeScope>
            <Button label="Save" />
            <Tag tone="green" label="Share" />
            <TextField label="Code" value="123" style={{ textAlign: "center" }} />
        </ThemeScope>
    </PaletteProvider>
);

test("class names become the palette's colours on a phone, and follow it offline", () => {
    const palette = createPalette("light");
    setupAllComponents();
    registerCSS(css, { inlineRem: 16 });
    render(sample(false));

    expect(screen.getByRole("button")).toHaveStyle({ backgroundColor: palette["blue-fill"], minHeight: 56 });
    expect(screen.getByText("Share")).toHaveStyle({
        color: palette.green,
        fontFamily: "SpaceGrotesk_700Bold",
        fontSize: 11,
        lineHeight: 16,
    });
    expect(screen.getByLabelText("Code")).toHaveStyle({ color: palette.ink, borderColor: palette.line });

    screen.rerender(sample(true));
    expect(screen.getByRole("button")).toHaveStyle({ backgroundColor: palette["orange-fill"] });
});
