import { MATCHES_PREVIEWED } from "@goodturn/rules/matches";
import { useRouter } from "expo-router";
import { usePostMatches } from "../../hooks/useMatches";
import { NO_MATCHES_YET } from "../../utils/matchWording";
import { Button, LoadingState, Notice, Section, Text } from "../kit";
import { MatchCard } from "./MatchCard";

export function AllMatchesButton({ post }) {
    const router = useRouter();
    return (
        <Button
            variant="quiet"
            label="See all matches"
            onPress={() => router.push(`/post/${post.id}/matches`)}
        />
    );
}

/** The best few matches, under the author's own open swap. */
export function PostMatches({ post }) {
    const { items, error, isLoading, refresh } = usePostMatches(post);

    return (
        <Section title="Matches">
            {items.slice(0, MATCHES_PREVIEWED).map((match) => (
                <MatchCard key={match.id} post={post} match={match} />
            ))}
            {isLoading && <LoadingState count={1} isCompact />}
            {!isLoading && !error && items.length === 0 && (
                <Text variant="small" tone="muted">
                    {NO_MATCHES_YET}
                </Text>
            )}
            <Notice tone="grey" message={error?.message} onAction={refresh} />
            {items.length > MATCHES_PREVIEWED && <AllMatchesButton post={post} />}
        </Section>
    );
}
