import { overlapsOf } from "@goodturn/rules/handovers";
import { usePagedList } from "../../hooks/usePagedList";
import { formatClock } from "../../utils/format";
import { Text } from "../kit";

export function OverlapWarning({ handover }) {
    const { items } = usePagedList("/members/me/handovers");
    return overlapsOf(handover, items).map(({ id, startsAt, businessName }) => (
        <Text key={id} variant="smallStrong" tone="amber" role="alert">
            {`This overlaps your ${formatClock(startsAt)} handover with ${businessName}.`}
        </Text>
    ));
}
