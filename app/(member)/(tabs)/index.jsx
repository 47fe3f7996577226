import { useState } from "react";
import { Heading, List } from "../../../components/kit";
import { MapToggle } from "../../../components/map/MapToggle";
import { NearbyMap } from "../../../components/map/NearbyMap";
import { EmptyFeed } from "../../../components/posts/EmptyFeed";
import { FeedCard } from "../../../components/posts/FeedCard";
import { FeedFilter } from "../../../components/posts/FeedFilter";
import { SuspensionNotice } from "../../../components/safety/SuspensionNotice";
import { useFeed } from "../../../hooks/useFeed";
import { useMember } from "../../../hooks/useMember";
import { useTabList } from "../../../hooks/useTabList";

function NearbyList({ type, filter }) {
    const { areaLabel, radiusKm } = useMember();
    const reach = [areaLabel, `Within ${radiusKm} km`].filter(Boolean).join(" · ");

    return (
        <List
            {...useTabList(useFeed(type))}
            renderItem={({ item }) => <FeedCard post={item} />}
            header={
                <>
                    <SuspensionNotice />
                    <Heading label={reach} title="Near you" />
                    {filter}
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
