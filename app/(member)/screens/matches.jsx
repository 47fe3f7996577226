import { useRouter } from "expo-router";
import { Button, EmptyState, InnerHeader, List, Screen, Section, Text } from "../../../components/kit";
import { MatchCard } from "../../../components/matches/MatchCard";
import { NoMatchesYet } from "../../../components/matches/NoMatchesYet";
import { AllMatchesButton } from "../../../components/matches/PostMatches";
import { RingRow } from "../../../components/rings/RingRow";
import { useGatheredMatches } from "../../../hooks/useMatches";
import { listPropsOf } from "../../../hooks/usePagedList";
import { stillOpen } from "../../../utils/matchWording";
import { isUnderWay } from "../../../utils/ringWording";

function SwapHeading({ post, hasMatches }) {
    return (
        <Section title="For your swap" className="pt-2">
            <Text variant="title">{post.title}</Text>
            {!hasMatches && <NoMatchesYet post={post} />}
        </Section>
    );
}

function ringRows(title, rings, now) {
    if (rings.length === 0) return [];
    return [
        { id: title, Row: Section, title, className: "pt-2" },
        ...rings.map((ring) => ({ id: ring.id, Row: RingRow, ring, now })),
    ];
}

const swapRows = ({ post, matches, total }, now) => [
    { id: post.id, Row: SwapHeading, post, hasMatches: total > 0 },
    ...stillOpen(matches, now).map((match) => ({ id: match.id, Row: MatchCard, post, match })),
    ...(total > matches.length ? [{ id: `all-${post.id}`, Row: AllMatchesButton, post }] : []),
];

function rowsOf({ rings, swaps, now }) {
    const current = rings.filter((ring) => isUnderWay(ring, now));
    const earlier = rings.filter((ring) => !current.includes(ring));
    return [
        ...ringRows("Your rings", current, now),
        ...swaps.flatMap((swap) => swapRows(swap, now)),
        ...ringRows("Earlier rings", earlier, now),
    ];
}

// The key keeps one match's busy or failed state out of the next that its row is reused for.
const renderRow = ({ item: { id, Row, ...props } }) => <Row key={id} {...props} />;

export default function YourMatches() {
    const router = useRouter();
    const gathered = useGatheredMatches();

    return (
        <Screen>
            <InnerHeader label="Find the trade" title="Your matches" />
            <List
                {...listPropsOf(gathered)}
                items={rowsOf(gathered)}
                renderItem={renderRow}
                empty={
                    <EmptyState
                        icon="sparkles-outline"
                        tone="purple"
                        message="You have no open swaps."
                        detail="Say what you offer and what you want, and we'll look for neighbours who fit."
                    >
                        <Button label="Write a post" onPress={() => router.push("/post/new")} />
                    </EmptyState>
                }
            />
        </Screen>
    );
}
