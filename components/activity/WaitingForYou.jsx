import { hasPassed } from "@goodturn/rules/time";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useNow } from "../../hooks/useNow";
import { usePagedList } from "../../hooks/usePagedList";
import { formatNumber } from "../../utils/format";
import { lookOfSymbol } from "../../utils/noticeSymbols";
import { keepLeftToRight } from "../../utils/textDirection";
import { Button, Section, SettingsRow } from "../kit";

// On a shorter screen, a second task would push the member's posts out of sight.
const TALL_SCREEN = 760;

const TASKS = {
    response: { label: "Answer a response", ...lookOfSymbol("response") },
    handover: { label: "Confirm a handover", ...lookOfSymbol("handover") },
    valuation: { label: "Check a value", icon: "pricetag", tone: "amber" },
    completion: { label: "Confirm it's completed", ...lookOfSymbol("completed") },
};

export function WaitingForYou() {
    const router = useRouter();
    const { items } = usePagedList("/members/me/waiting");
    const now = useNow(items.flatMap(({ endsAt }) => endsAt ?? []));
    const [isWhole, setIsWhole] = useState(false);
    const shownAtFirst = useWindowDimensions().height < TALL_SCREEN ? 1 : 2;

    const tasks = items.filter(({ endsAt }) => !endsAt || !hasPassed(endsAt, now));
    if (tasks.length === 0) return null;
    const shown = isWhole ? tasks : tasks.slice(0, shownAtFirst);

    return (
        <View className="gap-2">
            <View className="flex-row items-center">
                <Section title="Waiting for you" className="flex-1" />
                {tasks.length > shownAtFirst && (
                    <Button
                        variant="quiet"
                        isCompact
                        label={isWhole ? "Fewer" : `${formatNumber(tasks.length - shownAtFirst)} more`}
                        aria-expanded={isWhole}
                        onPress={() => setIsWhole(!isWhole)}
                    />
                )}
            </View>
            {shown.map(({ id, kind, businessName, title, responseId }) => (
                <SettingsRow
                    key={id}
                    {...TASKS[kind]}
                    detail={`${keepLeftToRight(businessName)} · ${title}`}
                    onPress={() => router.push(`/chat/${responseId}`)}
                />
            ))}
        </View>
    );
}
