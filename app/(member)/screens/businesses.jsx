import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { BusinessRow } from "../../../components/directory/BusinessRow";
import { CategoryFilter } from "../../../components/directory/CategoryFilter";
import { DirectorySwitch } from "../../../components/directory/DirectorySwitch";
import { EmptyState, InnerHeader, LoadingState, Screen } from "../../../components/kit";
import { NearResults, ResultList } from "../../../components/search/ResultList";
import { SearchBox } from "../../../components/search/SearchBox";
import { InviteNeighbourRow } from "../../../components/sharing/InviteNeighbour";
import { useMember } from "../../../hooks/useMember";
import { useBusinesses, useSettledText } from "../../../hooks/useSearch";
import { formatRadius } from "../../../utils/format";

export default function BusinessesNearby() {
    const opening = useLocalSearchParams();
    const { radiusKm, inDirectory } = useMember();
    const [wasListed] = useState(inDirectory);
    const [text, setText] = useState(String(opening.q ?? ""));
    const [category, setCategory] = useState(opening.category ?? null);
    const q = useSettledText(text) || null;
    const { isApproximate, ...businesses } = useBusinesses({ q, category });

    return (
        <Screen>
            <InnerHeader label={`Within ${formatRadius(radiusKm)}`} title="Businesses nearby" />
            <SearchBox
                label="Search by name or service"
                value={text}
                onChange={setText}
                className="mx-5 mt-3"
            />
            <CategoryFilter value={category} onChange={setCategory} />
            <ResultList
                {...businesses}
                asked={`${category} ${q}`}
                estimatedItemSize={120}
                renderItem={({ item }) => <BusinessRow business={item} />}
                header={q ? isApproximate && <NearResults q={q} /> : !wasListed && <DirectorySwitch />}
                skeleton={<LoadingState isCompact />}
                empty={
                    <>
                        <EmptyState
                            icon="storefront-outline"
                            message={`No ${q || category ? "such" : "other"} business is listed within ${formatRadius(radiusKm)}.`}
                            detail="Know one that should be here?"
                        />
                        <InviteNeighbourRow />
                    </>
                }
            />
        </Screen>
    );
}
