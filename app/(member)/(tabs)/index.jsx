import { useState } from "react";
import { PasskeyOffer } from "../../../components/account/PasskeyOffer";
import { Heading, List } from "../../../components/kit";
import { MapToggle } from "../../../components/map/MapToggle";
import { NearbyMap } from "../../../components/map/NearbyMap";
import { MatchesLink } from "../../../components/matches/MatchesLink";
import { EmptyFeed } from "../../../components/posts/EmptyFeed";
import { FeedCard } from "../../../components/posts/FeedCard";
import { FeedFilter } from "../../../components/posts/FeedFilter";
import { SuspensionNotice } from "../../../components/safety/SuspensionNotice";
import { useFeed } from "../../../hooks/useFeed";
import { useGatheredMatches } from "../../../hooks/useMatches";
import { useMember } from "../../../hooks/useMember";
import { useTabList } from "../../../hooks/useTabList";
import { formatRadius } from "../../../utils/format";

function NearbyList({ type, filter }) {
    const { areaLabel, radiusKm } = useMember();
    const feed = useFeed(type);
    const gathered = useGatheredMatches();
    const refresh = () => Promise.all([feed.refresh(), gathered.refresh()]);
    const reach = [areaLabel, `Within ${formatRadius(radiusKm)}`].filter(Boolean).join(" · ");

    return (
        <List
            {...useTabList({ ...feed, refresh })}
            renderItem={({ item }) => <FeedCard post={item} />}
            header={
                <>
                    <SuspensionNotice />
                    <PasskeyOffer />
                    <Heading label={reach} title="Near you" />
                    {filter}
                    {["all", "swap"].includes(type) && <MatchesLink gathered={gathered} />}
                </>
            }
            empty={<EmptyFeed type={type} />}
        />
    );
}

export default function Home() {
    const [type, setType] = useState("all");
    const [isMapShown, setIsMapShown] = useState(false);
    const Nearby = isMapShown ? NearbyMap : NearbyList;

    return (
        <Nearby
            type={type}
            filter={
                <FeedFilter value={type} onChange={setType}>
                    <MapToggle isMapShown={isMapShown} onChange={setIsMapShown} />
                </FeedFilter>
            }
        />
    );
}
