import { whyNotJudgeReference } from "@goodturn/rules/moderation";
import { View } from "react-native";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useMember } from "../../hooks/useMember";
import { verdictOf } from "../../utils/exchangeWording";
import { formatDate } from "../../utils/format";
import { Button, Card, EmptyState, PagedList, Tag, Text } from "../kit";
import { MemberLine } from "../members/MemberLine";
import { SuspensionButton } from "./SuspensionButton";

const unhiding = ({ id, subject }) => ({
    question: {
        title: "Unhide this reference?",
        message: `It counts for ${subject.businessName} again. Its author will be told.`,
        confirmLabel: "Unhide",
        icon: "eye",
    },
    write: (send) => send("DELETE", `/moderation/hidden-references/${id}`),
    done: "Reference restored",
});

export function HiddenReferences() {
    const moderator = useMember();
    const unhide = useConfirmedAction(unhiding);

    const renderReference = ({ item: reference }) => (
        <Card tone="red" role="article" className="gap-3">
            <MemberLine member={reference.author} details={[`Written ${formatDate(reference.createdAt)}`]} />
            <View className="items-start gap-2">
                <Text variant="smallStrong">{`About ${reference.subject.businessName}`}</Text>
                <Tag {...verdictOf(reference)} />
                {reference.sentence ? <Text selectable>{reference.sentence}</Text> : null}
            </View>
            <Button
                isCompact
                icon="eye"
                label="Unhide"
                disabledReason={whyNotJudgeReference(moderator, reference)?.message}
                onPress={() => unhide.run(reference)}
            />
            <SuspensionButton member={reference.author} />
        </Card>
    );

    return (
        <PagedList
            path="/moderation/hidden-references"
            renderItem={renderReference}
            empty={<EmptyState icon="eye-outline" tone="green" message="No references are hidden." />}
        />
    );
}
