import * as Haptics from "expo-haptics";

// A phone that cannot buzz has still done what was asked of it.
const play = (feedback) => void feedback.catch(() => {});

export const haptics = {
    tap: () => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
    success: () => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
