import { useRouter } from "expo-router";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useWaitingTasks } from "../../hooks/useWaitingTasks";
import { formatNumber } from "../../utils/format";
import { lookOfSymbol } from "../../utils/noticeSymbols";
import { Button, Section, SettingsRow } from "../kit";

// On a shorter screen, a second task would push the member's posts out of sight.
const TALL_SCREEN = 760;

const TASKS = {
    response: { label: "Answer a response", ...lookOfSymbol("response") },
    ring: { label: "Answer a ring", icon: "sync", tone: "purple" },
    handover: { label: "Confirm a handover", ...lookOfSymbol("handover") },
    valuation: { label: "Check a value", icon: "pricetag", tone: "amber" },
    completion: { label: "Confirm it's completed", ...lookOfSymbol("completed") },
};

export function WaitingForYou() {
    const router = useRouter();
    const tasks = useWaitingTasks();
    const [isWhole, setIsWhole] = useState(false);
    const shownAtFirst = useWindowDimensions().height < TALL_SCREEN ? 1 : 2;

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
            {shown.map(({ id, kind, detail, href }) => (
                <SettingsRow key={id} {...TASKS[kind]} detail={detail} onPress={() => router.push(href)} />
            ))}
        </View>
    );
}
