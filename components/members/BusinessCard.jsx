import { CATEGORY_LABELS } from "@goodturn/rules/members";
import { View } from "react-native";
import { formatMonth } from "../../utils/format";
import { TrackRecord } from "../exchanges/TrackRecord";
import { Byline, Card, Icon, Text } from "../kit";
import { MemberLine } from "./MemberLine";

/** What neighbours may know of a member. `children` go at its foot; other props go to the Card. */
export function BusinessCard({ member, children, ...card }) {
    return (
        <Card className="gap-3" {...card}>
            <MemberLine
                member={member}
                details={[member.displayName, CATEGORY_LABELS[member.category]]}
                avatarSize={56}
            >
                {card.onPress && <Icon name="chevron-forward" tone="muted" />}
            </MemberLine>
            {member.servicesOffered ? <Text variant="small">{member.servicesOffered}</Text> : null}
            <TrackRecord memberId={member.id} />
            <View className="border-t border-line pt-3">
                <Byline parts={[member.areaLabel, `Member since ${formatMonth(member.createdAt)}`]} />
            </View>
            {children}
        </Card>
    );
}
