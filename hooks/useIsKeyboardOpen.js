import { useKeyboardState } from "react-native-keyboard-controller";

export const useIsKeyboardOpen = () => useKeyboardState(({ isVisible }) => isVisible);
