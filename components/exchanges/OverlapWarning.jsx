import { overlapsOf } from "@goodturn/rules/handovers";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { usePagedList } from "../../hooks/usePagedList";
import { formatClock } from "../../utils/format";
import { Text } from "../kit";

export function OverlapWarning({ handover }) {
    const { items } = usePagedList("/members/me/handovers");
    const warning = overlapsOf(handover, items)
        .map(
            ({ startsAt, businessName }) =>
                `This overlaps your ${formatClock(startsAt)} handover with ${businessName}.`,
        )
        .join("\n");
    useAnnouncement(warning);
    if (!warning) return null;

    return (
        <Text variant="smallStrong" tone="amber" role="alert">
            {warning}
        </Text>
    );
}
