import { useLocalSearchParams } from "expo-router";
import { EmptyState, FailedState, InnerScreen, LoadingState } from "../../../components/kit";
import { BusinessPage } from "../../../components/members/BusinessPage";
import { ReportButton } from "../../../components/safety/ReportButton";
import { useServerData } from "../../../hooks/useServerData";

export default function Business() {
    const id = encodeURIComponent(useLocalSearchParams().id);
    const { data: business, error, refresh } = useServerData(`/members/${id}`);
    if (business) return <BusinessPage business={business} />;

    function renderState() {
        if (!error) return <LoadingState count={1} />;
        if (error.isTemporary) return <FailedState message={error.message} onRetry={refresh} />;
        // They may have blocked this member, who must still be able to report them.
        return (
            <EmptyState icon="storefront-outline" tone="grey" message="This business isn't available.">
                <ReportButton report={{ targetType: "member", targetId: id }} />
            </EmptyState>
        );
    }

    return <InnerScreen title="Your neighbour">{renderState()}</InnerScreen>;
}
