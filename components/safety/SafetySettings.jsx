import { isModerating } from "@goodturn/rules/moderation";
import { useRouter } from "expo-router";
import { useMember } from "../../hooks/useMember";
import { formatCount } from "../../utils/format";
import { Section, SettingsRow } from "../kit";

export function SafetySettings() {
    const router = useRouter();
    const member = useMember();
    const { blockedIds } = member;
    return (
        <Section title="Safety">
            <SettingsRow
                icon="ban"
                tone="grey"
                label="Blocked members"
                detail={blockedIds.length > 0 ? formatCount(blockedIds.length, "member") : "No one"}
                onPress={() => router.push("/screens/blocked")}
            />
            {isModerating(member) && (
                <SettingsRow
                    icon="shield-checkmark"
                    tone="amber"
                    label="Moderation"
                    detail="Reports and decisions"
                    onPress={() => router.push("/screens/moderation")}
                />
            )}
        </Section>
    );
}
