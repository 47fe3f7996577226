import { useLocalSearchParams } from "expo-router";
import { AbsentRecord, InnerScreen } from "../../../components/kit";
import { BusinessPage } from "../../../components/members/BusinessPage";
import { ReportButton } from "../../../components/safety/ReportButton";
import { useServerData } from "../../../hooks/useServerData";

export default function Business() {
    const id = encodeURIComponent(useLocalSearchParams().id);
    const { data: business, error, refresh } = useServerData(`/members/${id}`);
    if (business) return <BusinessPage business={business} />;

    return (
        <InnerScreen title="Your neighbour">
            <AbsentRecord
                error={error}
                onRetry={refresh}
                icon="storefront-outline"
                message="This business isn't available."
            >
                {/* They may have blocked this member, who must still be able to report them. */}
                <ReportButton report={{ targetType: "member", targetId: id }} />
            </AbsentRecord>
        </InnerScreen>
    );
}
