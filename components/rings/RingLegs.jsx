import { useRouter } from "expo-router";
import { View } from "react-native";
import { businessOf, seatLookOf } from "../../utils/ringWording";
import { Button, IconButton, Tag, Text } from "../kit";

function Leg({ heading, seat, isOwn, ringState }) {
    const router = useRouter();
    const look = seatLookOf(seat, ringState);

    return (
        <View role="listitem" className="gap-2 rounded-2xl border border-line bg-panel p-3">
            <View className="flex-row items-center gap-2">
                <View className="flex-1 gap-0.5">
                    <Text variant="smallStrong">{heading}</Text>
                    {seat.gives ? <Text variant="small">{seat.gives}</Text> : null}
                </View>
                {seat.member && !isOwn && (
                    <IconButton
                        variant="plain"
                        icon="chevron-forward"
                        label={`Open the post by ${businessOf(seat)}`}
                        onPress={() => router.push(`/post/${seat.postId}`)}
                        className="-mr-2"
                    />
                )}
            </View>
            {look && (
                <View className="flex-row flex-wrap items-center justify-between gap-2">
                    <Tag {...look} />
                    {seat.leg?.responseId && (
                        <Button
                            variant="secondary"
                            isCompact
                            icon="chatbubble-ellipses"
                            label="Open chat"
                            aria-label={`Open chat: ${heading}`}
                            onPress={() => router.navigate(`/chat/${seat.leg.responseId}`)}
                        />
                    )}
                </View>
            )}
        </View>
    );
}

// Still round the ring, but from what the reader gets, since that decides their answer.
const PLACES = [2, 0, 1];

/** Who gives what to whom. A ring that is only suggested has no `ringState`. */
export function RingLegs({ seats, ringState }) {
    const [, receiver, supplier] = seats.map(businessOf);
    const headings = [`You give ${receiver}`, `${receiver} gives ${supplier}`, `${supplier} gives you`];

    return (
        <View role="list" className="gap-2">
            {PLACES.map((place) => (
                <Leg
                    key={place}
                    heading={headings[place]}
                    seat={seats[place]}
                    isOwn={place === 0}
                    ringState={ringState}
                />
            ))}
        </View>
    );
}
