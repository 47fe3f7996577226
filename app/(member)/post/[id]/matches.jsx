import { isListed } from "@goodturn/rules/postLife";
import { useLocalSearchParams, useRouter } from "expo-router";
import { Button, EmptyState, InnerHeader, List, Screen, Text } from "../../../../components/kit";
import { MatchCard } from "../../../../components/matches/MatchCard";
import { WithPost } from "../../../../components/posts/WithPost";
import { usePostMatches } from "../../../../hooks/useMatches";
import { useNow } from "../../../../hooks/useNow";
import { listPropsOf } from "../../../../hooks/usePagedList";
import { NO_MATCHES_YET } from "../../../../utils/matchWording";

function MatchList({ post }) {
    const router = useRouter();
    const matches = usePostMatches(post);
    const message = isListed(post, useNow()) ? NO_MATCHES_YET : "Only an open swap has matches.";

    return (
        <Screen>
            <InnerHeader label="For your swap" title="All matches" fallback={`/post/${post.id}`} />
            <List
                {...listPropsOf(matches)}
                renderItem={({ item }) => <MatchCard key={item.id} post={post} match={item} />}
                estimatedItemSize={360}
                header={<Text variant="title">{post.title}</Text>}
                empty={
                    <EmptyState icon="sparkles-outline" tone="purple" message={message}>
                        <Button
                            variant="secondary"
                            label="Open your post"
                            onPress={() => router.dismissTo(`/post/${post.id}`)}
                        />
                    </EmptyState>
                }
            />
        </Screen>
    );
}

export default function AllMatches() {
    const { id } = useLocalSearchParams();
    return (
        <WithPost id={id} title="All matches">
            {(post) => <MatchList post={post} />}
        </WithPost>
    );
}
