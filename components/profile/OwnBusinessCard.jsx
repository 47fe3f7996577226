import { CATEGORY_LABELS } from "@goodturn/rules/members";
import { useRouter } from "expo-router";
import { View } from "react-native";
import { useIsCramped } from "../../hooks/useIsCramped";
import { Avatar, Card, Icon, Tag, Text } from "../kit";

export function OwnBusinessCard({ member }) {
    const router = useRouter();
    const isCramped = useIsCramped();
    return (
        <Card className="gap-4" onPress={() => router.push(`/business/${member.id}`)}>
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
            <View className="flex-row items-center gap-2 border-t border-line pt-3">
                <Text variant="smallStrong" tone="accent" className="flex-1">
                    See it as neighbours do
                </Text>
                <Icon name="chevron-forward" tone="muted" />
            </View>
        </Card>
    );
}
