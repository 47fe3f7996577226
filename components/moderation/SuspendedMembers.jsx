import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { formatDate } from "../../utils/format";
import { Button, Card, EmptyState, PagedList, Text } from "../kit";
import { MemberLine } from "../members/MemberLine";

const lifting = ({ id, businessName }) => ({
    question: {
        title: "Lift this suspension?",
        message: `${businessName} will be able to post, respond and send messages again.`,
        confirmLabel: "Lift",
        icon: "play-circle",
    },
    write: (send) => send("DELETE", `/moderation/suspensions/${id}`),
    done: "Suspension lifted",
});

export function SuspendedMembers() {
    const lift = useConfirmedAction(lifting);

    const renderMember = ({ item: member }) => (
        <Card tone="red" role="article" className="gap-3">
            <MemberLine
                member={member}
                details={[member.displayName, `Suspended ${formatDate(member.suspendedAt)}`]}
            />
            <Text variant="small">{member.suspensionReason}</Text>
            <Button
                isCompact
                variant="secondary"
                icon="play-circle"
                label="Lift suspension"
                onPress={() => lift.run(member)}
            />
        </Card>
    );

    return (
        <PagedList
            path="/moderation/suspensions"
            renderItem={renderMember}
            empty={<EmptyState icon="people-outline" tone="green" message="No one is suspended." />}
        />
    );
}
