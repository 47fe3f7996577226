import { useRouter } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { ExchangesTile } from "../../../components/activity/ExchangesTile";
import { MyPostRow } from "../../../components/activity/MyPostRow";
import { MyResponseRow } from "../../../components/activity/MyResponseRow";
import { WaitingForYou } from "../../../components/activity/WaitingForYou";
import { Button, EmptyState, Heading, List, Section, SegmentedControl } from "../../../components/kit";
import { useActivity } from "../../../hooks/useActivity";
import { useTabList } from "../../../hooks/useTabList";
import { optionsOf } from "../../../utils/postKinds";
import { postsByState, responsesByState } from "../../../utils/stateGroups";

const VIEWS = {
    posts: {
        label: "My posts",
        byState: postsByState,
        empty: {
            icon: "create-outline",
            message: "You haven't posted yet.",
            detail: "Your swaps, shares and requests for help will be kept here.",
        },
        nextStep: { label: "Write a post", href: "/post/new" },
    },
    responses: {
        label: "My responses",
        byState: responsesByState,
        empty: {
            icon: "hand-left-outline",
            message: "You haven't responded to a post yet.",
            detail: "Propose a swap, request an item or offer help, and follow it here.",
        },
        nextStep: { label: "See nearby posts", href: "/" },
    },
};

function renderRow({ item: { heading, record, now } }) {
    if (heading) return <Section title={heading} className="pt-2" />;
    return record.post ? (
        <MyResponseRow response={record} now={now} />
    ) : (
        <MyPostRow post={record} now={now} />
    );
}

export default function MyActivity() {
    const router = useRouter();
    const [view, setView] = useState("posts");
    const { byState, empty, nextStep } = VIEWS[view];
    const activity = useActivity(`/members/me/${view}`, byState);

    return (
        <List
            {...useTabList(activity)}
            items={activity.rows}
            renderItem={renderRow}
            estimatedItemSize={90}
            header={
                <>
                    <View className="flex-row flex-wrap items-start justify-between gap-3">
                        <Heading label="Given and received" title="My activity" className="max-w-full" />
                        <ExchangesTile />
                    </View>
                    <WaitingForYou />
                    <SegmentedControl options={optionsOf(VIEWS)} value={view} onChange={setView} />
                </>
            }
            empty={
                <EmptyState tone="green" {...empty}>
                    <Button label={nextStep.label} onPress={() => router.navigate(nextStep.href)} />
                </EmptyState>
            }
        />
    );
}
