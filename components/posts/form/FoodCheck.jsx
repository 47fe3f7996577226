import { describeAllergens } from "@goodturn/rules/allergens";
import { hasPassed } from "@goodturn/rules/time";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import { useIsKeyboardOpen } from "../../../hooks/useIsKeyboardOpen";
import { useNow } from "../../../hooks/useNow";
import { bestBeforeChoices } from "../../../utils/deadlines";
import { formatClock, formatDayAndClock } from "../../../utils/format";
import { ChoicePills, Text } from "../../kit";

/** Sits over Publish when food is posted again, so that what was carried over is seen with no scrolling. */
export function FoodCheck({ control, original }) {
    const now = useNow();
    const isKeyboardOpen = useIsKeyboardOpen();
    const { type, itemKind, quantity, allergens, useBy } = useWatch({ control });
    const { value: bestBefore, onChange } = useController({ control, name: "bestBefore" }).field;
    if (type !== "share" || itemKind !== "food") return null;

    const timing =
        bestBefore && !hasPassed(bestBefore, now) ? (
            <Text variant="smallStrong">{`${quantity} · Best before: ${formatDayAndClock(bestBefore, now)}`}</Text>
        ) : (
            <>
                <Text variant="smallStrong">{`${formatClock(bestBefore ?? original.bestBefore)} has passed. Until when is this batch good?`}</Text>
                <ChoicePills options={bestBeforeChoices(now)} onChange={onChange} />
            </>
        );

    return (
        <View className="gap-1">
            {!isKeyboardOpen && timing}
            {!isKeyboardOpen && original.useBy && !useBy && (
                <Text variant="small" tone="muted">
                    The old use-by date is not carried over.
                </Text>
            )}
            <Text variant="smallStrong" tone="amber">
                {`Allergens: ${describeAllergens(allergens)}.${allergens ? " Publishing confirms this for today's batch." : ""}`}
            </Text>
        </View>
    );
}
