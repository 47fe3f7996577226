import { isModerating } from "@goodturn/rules/moderation";
import { useBlock } from "../../hooks/useBlocking";
import { useMember } from "../../hooks/useMember";
import { describeDistance } from "../../utils/postWording";
import { BusinessPosts } from "../directory/BusinessPosts";
import { InviteToPost } from "../directory/InviteToPost";
import { References } from "../exchanges/References";
import { InnerScreen, Notice, Section, SettingsRow } from "../kit";
import { SuspensionButton } from "../moderation/SuspensionButton";
import { ReportButton } from "../safety/ReportButton";
import { BusinessCard } from "./BusinessCard";

function SafetyRows({ business }) {
    const block = useBlock();
    return (
        <Section title="Something wrong?">
            <ReportButton
                as={SettingsRow}
                icon="flag"
                tone="amber"
                detail="Tell the moderators, in confidence"
                report={{ targetType: "member", targetId: business.id, otherMember: business }}
            />
            <SettingsRow
                icon="ban"
                tone="red"
                label="Block member"
                detail="Stop seeing each other here"
                isBusy={block.isBusy}
                onPress={() => block.run(business)}
            />
        </Section>
    );
}

export function BusinessPage({ business }) {
    const member = useMember();
    const isOwn = business.id === member.id;
    return (
        <InnerScreen
            label={isOwn ? "As neighbours see it" : `${describeDistance(member, business)} away`}
            title={isOwn ? "Your business" : "Your neighbour"}
            footer={!isOwn && <InviteToPost business={business} />}
        >
            <BusinessCard member={business} />
            <BusinessPosts business={business} />
            <References business={business} />
            {!isOwn && <SafetyRows business={business} />}
            {!isOwn && isModerating(member) && (
                <Section title="As a moderator">
                    <Notice
                        tone="amber"
                        icon="pause-circle"
                        title="Suspended"
                        message={business.suspensionReason}
                    />
                    <SuspensionButton member={business} />
                </Section>
            )}
        </InnerScreen>
    );
}
