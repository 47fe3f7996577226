import { MATCHES_PREVIEWED } from "@goodturn/rules/matches";
import { useRouter } from "expo-router";
import { usePostMatches } from "../../hooks/useMatches";
import { Button, Section, ShortList } from "../kit";
import { MatchCard } from "./MatchCard";
import { NoMatchesYet } from "./NoMatchesYet";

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
    const list = usePostMatches(post);

    return (
        <Section title="Matches">
            <ShortList list={list} empty={<NoMatchesYet post={post} />}>
                {list.items.slice(0, MATCHES_PREVIEWED).map((match) => (
                    <MatchCard key={match.id} post={post} match={match} />
                ))}
            </ShortList>
            {list.items.length > MATCHES_PREVIEWED && <AllMatchesButton post={post} />}
        </Section>
    );
}
