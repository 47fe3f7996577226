import { CATEGORY_LABELS } from "@goodturn/rules/members";
import { useRouter } from "expo-router";
import { useMember } from "../../hooks/useMember";
import { describeDistance } from "../../utils/postWording";
import { Icon, Panel, Text } from "../kit";
import { MemberLine } from "../members/MemberLine";

export function BusinessRow({ business, isBrief = false }) {
    const router = useRouter();
    const member = useMember();
    return (
        <Panel onPress={() => router.push(`/business/${business.id}`)} className="gap-2">
            <MemberLine
                member={business}
                details={[CATEGORY_LABELS[business.category], describeDistance(member, business)]}
                numberOfLines={2}
            >
                <Icon name="chevron-forward" tone="muted" />
            </MemberLine>
            {business.servicesOffered ? (
                <Text variant="small" numberOfLines={isBrief ? 1 : 2}>
                    {business.servicesOffered}
                </Text>
            ) : null}
        </Panel>
    );
}
