import { View } from "react-native";
import {
    Button,
    Card,
    EmptyState,
    InnerHeader,
    LoadingState,
    PagedList,
    Screen,
} from "../../../components/kit";
import { MemberLine } from "../../../components/members/MemberLine";
import { ReportButton } from "../../../components/safety/ReportButton";
import { useUnblock } from "../../../hooks/useBlocking";
import { formatDate } from "../../../utils/format";

export default function BlockedMembers() {
    const unblock = useUnblock();

    const renderBlock = ({ item: block }) => (
        <Card tone="grey" role="article" className="gap-3">
            <MemberLine
                member={block}
                details={[block.displayName, `Blocked ${formatDate(block.createdAt)}`]}
            />
            <View className="flex-row flex-wrap gap-2">
                <ReportButton
                    isCompact
                    className="grow"
                    label="Report"
                    report={{ targetType: "member", targetId: block.memberId }}
                />
                <Button
                    isCompact
                    className="grow"
                    variant="secondary"
                    icon="lock-open-outline"
                    label="Unblock"
                    onPress={() => unblock.run(block)}
                />
            </View>
        </Card>
    );

    return (
        <Screen>
            <InnerHeader label="Safety" title="Blocked members" fallback="/profile" />
            <PagedList
                path="/blocks"
                renderItem={renderBlock}
                skeleton={<LoadingState isCompact />}
                empty={
                    <EmptyState
                        icon="ban-outline"
                        tone="grey"
                        message="You haven't blocked anyone."
                        detail="If you ever need to, Block is in every chat and on every business page."
                    />
                }
            />
        </Screen>
    );
}
