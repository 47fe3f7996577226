import { useState } from "react";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { formatCount } from "../../utils/format";
import { EmptyState, PagedList } from "../kit";
import { CaseCard } from "./CaseCard";
import { SanctionSheet } from "./SanctionSheet";

const deciding = (id, action) => (send, words) =>
    send("PATCH", `/moderation/reports/${id}`, { action, ...words });

const dismissal = ({ id, reports }) => ({
    question: {
        title: `Dismiss ${formatCount(reports.length, "report")}?`,
        message: "No action is taken, and anything that was hidden automatically is shown again.",
        confirmLabel: "Dismiss",
        icon: "checkmark-done",
    },
    write: deciding(id, "dismiss"),
    done: "Dismissed",
});

export function ReportQueue() {
    const dismiss = useConfirmedAction(dismissal);
    const [sanction, setSanction] = useState(null);

    return (
        <>
            <PagedList
                path="/moderation/reports"
                estimatedItemSize={480}
                renderItem={({ item }) => (
                    <CaseCard
                        item={item}
                        onDismiss={() => dismiss.run(item)}
                        onSanction={(action) => setSanction({ action, item, isOpen: true })}
                    />
                )}
                empty={
                    <EmptyState
                        icon="shield-checkmark-outline"
                        tone="green"
                        message="No reports are waiting."
                        detail="New ones appear here as they come in."
                    />
                }
            />
            {sanction && (
                <SanctionSheet
                    key={`${sanction.action} ${sanction.item.id}`}
                    {...sanction}
                    write={deciding(sanction.item.id, sanction.action)}
                    onClose={() => setSanction({ ...sanction, isOpen: false })}
                />
            )}
        </>
    );
}
