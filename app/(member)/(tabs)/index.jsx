import { useState } from "react";
import { Heading, List } from "../../../components/kit";
import { EmptyFeed } from "../../../components/posts/EmptyFeed";
import { FeedCard } from "../../../components/posts/FeedCard";
import { FeedFilter } from "../../../components/posts/FeedFilter";
import { SuspensionNotice } from "../../../components/safety/SuspensionNotice";
import { useFeed } from "../../../hooks/useFeed";
import { useMember } from "../../../hooks/useMember";
import { useTabList } from "../../../hooks/useTabList";

export default function Home() {
    const { areaLabel, radiusKm } = useMember();
    const [type, setType] = useState("all");
    const reach = [areaLabel, `Within ${radiusKm} km`].filter(Boolean).join(" · ");

    return (
        <List
            {...useTabList(useFeed(type))}
            renderItem={({ item }) => <FeedCard post={item} />}
            header={
                <>
                    <SuspensionNotice />
                    <Heading label={reach} title="Near you" />
                    <FeedFilter value={type} onChange={setType} />
                </>
            }
            empty={<EmptyFeed type={type} />}
        />
    );
}
