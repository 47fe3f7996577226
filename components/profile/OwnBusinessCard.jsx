import { CATEGORY_LABELS } from "@goodturn/rules/members";
import { View } from "react-native";
import { useIsCramped } from "../../hooks/useIsCramped";
import { Avatar, Card, Tag, Text } from "../kit";

export function OwnBusinessCard({ member }) {
    const isCramped = useIsCramped();
    return (
        <Card className="gap-4">
            <View className="flex-row flex-wrap items-center gap-4">
                <Avatar name={member.businessName} photoUrl={member.photoUrl} size={64} />
                <View className={isCramped ? "w-full" : "flex-1"}>
                    <Text variant="title">{member.businessName}</Text>
                    <Text tone="muted">{member.displayName}</Text>
                </View>
            </View>
            {member.servicesOffered ? <Text>{member.servicesOffered}</Text> : null}
            <View className="flex-row flex-wrap gap-2">
                <Tag icon="pricetag" label={CATEGORY_LABELS[member.category]} />
                {member.atHome && <Tag icon="home" tone="green" label="Address hidden" />}
            </View>
        </Card>
    );
}
