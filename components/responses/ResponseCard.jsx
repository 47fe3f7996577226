import { useRouter } from "expo-router";
import { View } from "react-native";
import { formatAge } from "../../utils/format";
import { describeDistance } from "../../utils/postWording";
import { MetSwaps } from "../exchanges/MetSwaps";
import { Card, IconButton, Text } from "../kit";
import { MemberLine } from "../members/MemberLine";
import { RingLink } from "../rings/RingLink";
import { ResponseActions } from "./ResponseActions";
import { ResponseStateTag } from "./ResponseStateTag";

/** A response under its post, as the author or the responder sees it. */
export function ResponseCard({ member, response, now }) {
    const router = useRouter();
    const { responder } = response;
    return (
        <Card tone="purple" role="listitem" className="gap-3">
            {response.responderId !== member.id && (
                <MemberLine
                    member={responder}
                    numberOfLines={2}
                    details={[responder.displayName, describeDistance(member, responder)]}
                >
                    <IconButton
                        icon="chatbubble-ellipses"
                        tone="purple"
                        label={`Open chat with ${responder.businessName}`}
                        onPress={() => router.push(`/chat/${response.id}`)}
                    />
                </MemberLine>
            )}
            {response.offerText ? <Text selectable>{response.offerText}</Text> : null}
            <View className="flex-row flex-wrap items-center justify-between gap-2">
                <ResponseStateTag response={response} />
                <Text variant="small" tone="muted">
                    {formatAge(response.createdAt, now)}
                </Text>
            </View>
            <ResponseActions response={response} />
            <RingLink response={response} />
            <MetSwaps response={response} />
        </Card>
    );
}
