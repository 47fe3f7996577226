import { useRouter } from "expo-router";
import { useMember } from "../../hooks/useMember";
import { useBusinesses, usePostSearch } from "../../hooks/useSearch";
import { formatRadius } from "../../utils/format";
import { withQuery } from "../../utils/paths";
import { typeOfFilter } from "../../utils/postKinds";
import { BusinessRow } from "../directory/BusinessRow";
import { Button, EmptyState, Section } from "../kit";
import { FeedCard } from "../posts/FeedCard";
import { FeedFilter } from "../posts/FeedFilter";
import { NearResults, ResultList } from "./ResultList";
import { SaveSearchButton } from "./SaveSearchButton";

const BUSINESSES_SHOWN = 2;

function NearestBusinesses({ q, businesses }) {
    const router = useRouter();
    return (
        <Section title="Businesses">
            {businesses.slice(0, BUSINESSES_SHOWN).map((business) => (
                <BusinessRow key={business.id} business={business} isBrief />
            ))}
            {businesses.length > BUSINESSES_SHOWN && (
                <Button
                    isCompact
                    variant="quiet"
                    label="More businesses"
                    onPress={() => router.push(withQuery("/screens/businesses", { q }))}
                />
            )}
        </Section>
    );
}

export function SearchResults({ q, filter, onFilter }) {
    const router = useRouter();
    const { radiusKm } = useMember();
    const { isApproximate, ...posts } = usePostSearch(q, filter);
    const businesses = useBusinesses({ q });
    // A business that only comes close must not stand above posts that fit exactly.
    const isOutranked = businesses.isApproximate && posts.items.length > 0 && !isApproximate;
    const hasBusinesses = businesses.items.length > 0 && !isOutranked;
    const isAllApproximate = hasBusinesses && businesses.isApproximate;

    return (
        <ResultList
            {...posts}
            asked={q}
            renderItem={({ item }) => <FeedCard post={item} />}
            header={
                <>
                    {isAllApproximate && <NearResults q={q} />}
                    {hasBusinesses && <NearestBusinesses q={q} businesses={businesses.items} />}
                    <Section title="Posts">
                        <FeedFilter value={filter} onChange={onFilter} />
                        <SaveSearchButton search={{ q, type: typeOfFilter(filter) }} />
                        {isApproximate && !isAllApproximate && <NearResults q={q} />}
                    </Section>
                </>
            }
            empty={
                <EmptyState
                    icon="search"
                    message={`No posts for “${q}” within ${formatRadius(radiusKm)}.`}
                    detail="Save the search to hear when one appears, or ask your neighbours."
                >
                    <Button icon="add" label="Write a post" onPress={() => router.push("/post/new")} />
                </EmptyState>
            }
        />
    );
}
