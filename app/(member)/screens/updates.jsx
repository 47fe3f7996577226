import { useRouter } from "expo-router";
import { EmptyState, IconButton, InnerHeader, List, LoadingState, Screen } from "../../../components/kit";
import { UpdateRow } from "../../../components/notices/UpdateRow";
import { InviteNeighbourButton } from "../../../components/sharing/InviteNeighbour";
import { listPropsOf } from "../../../hooks/usePagedList";
import { useUpdates } from "../../../hooks/useUpdates";

export default function YourUpdates() {
    const router = useRouter();
    const updates = useUpdates();
    return (
        <Screen>
            <InnerHeader label="What's new" title="Updates">
                <IconButton
                    icon="options-outline"
                    label="Notification settings"
                    size={48}
                    onPress={() => router.push("/screens/notifications")}
                />
            </InnerHeader>
            <List
                {...listPropsOf(updates)}
                renderItem={({ item }) => <UpdateRow {...item} />}
                estimatedItemSize={130}
                skeleton={<LoadingState count={4} isCompact />}
                empty={
                    <EmptyState
                        icon="notifications-outline"
                        message="No updates yet."
                        detail="Responses to your posts, answers to your offers and calls for help nearby will show here."
                    >
                        <InviteNeighbourButton />
                    </EmptyState>
                }
            />
        </Screen>
    );
}
