import { whyNotModerate } from "@goodturn/rules/moderation";
import { useState } from "react";
import { View } from "react-native";
import { ChoicePills, EmptyState, InnerHeader, Screen } from "../../../components/kit";
import { DecisionLog } from "../../../components/moderation/DecisionLog";
import { HiddenContent } from "../../../components/moderation/HiddenContent";
import { ReportQueue } from "../../../components/moderation/ReportQueue";
import { SuspendedMembers } from "../../../components/moderation/SuspendedMembers";
import { useMember } from "../../../hooks/useMember";
import { optionsOf } from "../../../utils/postKinds";

const VIEWS = {
    queue: { label: "Queue", Content: ReportQueue },
    hidden: { label: "Hidden", Content: HiddenContent },
    suspended: { label: "Suspended", Content: SuspendedMembers },
    log: { label: "Log", Content: DecisionLog },
};

export default function Moderation() {
    const refusal = whyNotModerate(useMember());
    const [view, setView] = useState("queue");
    const { Content } = VIEWS[view];

    return (
        <Screen>
            <InnerHeader label="Safety" title="Moderation" fallback="/profile" />
            {refusal ? (
                <EmptyState icon="lock-closed-outline" tone="grey" message={refusal.message} />
            ) : (
                <>
                    <View className="px-5 pb-1 pt-3">
                        <ChoicePills options={optionsOf(VIEWS)} value={view} onChange={setView} />
                    </View>
                    <Content />
                </>
            )}
        </Screen>
    );
}
