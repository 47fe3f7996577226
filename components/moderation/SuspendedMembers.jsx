import { formatDate } from "../../utils/format";
import { Card, EmptyState, PagedList, Text } from "../kit";
import { MemberLine } from "../members/MemberLine";
import { SuspensionButton } from "./SuspensionButton";

const renderMember = ({ item: member }) => (
    <Card tone="red" role="article" className="gap-3">
        <MemberLine
            member={member}
            details={[member.displayName, `Suspended ${formatDate(member.suspendedAt)}`]}
        />
        <Text variant="small">{member.suspensionReason}</Text>
        <SuspensionButton member={member} />
    </Card>
);

export function SuspendedMembers() {
    return (
        <PagedList
            path="/moderation/suspensions"
            renderItem={renderMember}
            empty={<EmptyState icon="people-outline" tone="green" message="No one is suspended." />}
        />
    );
}
