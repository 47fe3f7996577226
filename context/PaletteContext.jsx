import { createContext, use } from "react";
import { useColorScheme } from "react-native";
import { createPalette } from "../utils/palette";

const PaletteContext = createContext(createPalette("light"));

export function PaletteProvider({ isOffline, children }) {
    const scheme = useColorScheme() === "dark" ? "dark" : "light";
    return <PaletteContext value={createPalette(scheme, { isOffline })}>{children}</PaletteContext>;
}

/** The current colours, for props that take no class name. */
export const usePalette = () => use(PaletteContext);
