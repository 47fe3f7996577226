import { hasPassed } from "@goodturn/rules/time";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useNow } from "../../hooks/useNow";
import { usePagedList } from "../../hooks/usePagedList";
import { lookOfSymbol } from "../../utils/noticeSymbols";
import { Button, Section, SettingsRow } from "../kit";

const SHOWN_AT_FIRST = 3;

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

    const tasks = items.filter(({ endsAt }) => !endsAt || !hasPassed(endsAt, now));
    if (tasks.length === 0) return null;
    const shown = isWhole ? tasks : tasks.slice(0, SHOWN_AT_FIRST);

    return (
        <Section title="Waiting for you">
            {shown.map(({ id, kind, businessName, title, responseId }) => (
                <SettingsRow
                    key={id}
                    {...TASKS[kind]}
                    detail={`${businessName} · ${title}`}
                    onPress={() => router.push(`/chat/${responseId}`)}
                />
            ))}
            {shown.length < tasks.length && (
                <Button
                    variant="quiet"
                    isCompact
                    label={`Show all ${tasks.length}`}
                    onPress={() => setIsWhole(true)}
                />
            )}
        </Section>
    );
}
