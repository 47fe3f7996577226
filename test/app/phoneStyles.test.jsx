import { render, screen } from "@testing-library/react-native";
import { execFileSync } from "node:child_process";
import { Platform } from "react-native";
import { cssToReactNativeRuntime } from "react-native-css-interop/css-to-rn";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";
import { Button, Tag, TextField, ThemeScope } from "../../components/kit";
import { PaletteProvider } from "../../context/PaletteContext";
import { createPalette } from "../../utils/palette";

// A browser reads the classes as CSS. A phone needs them compiled to styles, which no screenshot shows.
const cssFor = (platform) =>
    execFileSync(
        process.execPath,
        [require.resolve("tailwindcss/lib/cli"), "-i", "app/globals.css", "--no-autoprefixer"],
        {
            env: { ...process.env, NATIVEWIND_OS: platform },
            encoding: "utf8",
            stdio: "pipe",
        },
    );
const css = cssFor(Platform.OS);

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

test("a phone honours every class that a browser does", () => {
    const { rules } = cssToReactNativeRuntime(css);
    const names = [...cssFor("web").matchAll(/^\s*\.((?:\\.|[\w-])+)/gm)]
        .map(([, name]) => name.replaceAll("\\", ""))
        // Tailwind also takes plain words in the source, such as "block" and "filter", for classes.
        .filter((name) => name.includes("-"));
    const isLost = (name) => !rules[name] || rules[name].warnings?.length > 0;

    expect(names).toContain("rounded-3xl");
    // Only a browser draws the outline that this one removes.
    expect(names.filter(isLost)).toEqual(["outline-none"]);
});
