import { createContext, use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const BREATHING_ROOM = 24;

const BottomRoomContext = createContext(0);

/** Tells the screens inside how much of their foot is covered by something that floats. */
export function BottomRoomProvider({ covered, children }) {
    return <BottomRoomContext value={covered}>{children}</BottomRoomContext>;
}

/** The padding that lets the end of a scrolling page clear the home bar and the tab bar. */
export const useBottomRoom = () => useSafeAreaInsets().bottom + use(BottomRoomContext) + BREATHING_ROOM;
