import { togglesFor } from "@goodturn/rules/notices";
import { InnerScreen, Section, Text } from "../../../components/kit";
import { NotifySwitch } from "../../../components/profile/NotifySwitch";
import { useMember } from "../../../hooks/useMember";
import { lookOfSymbol } from "../../../utils/noticeSymbols";

const renderSwitch = ({ name, label, detail, symbol }) => (
    <NotifySwitch key={name} name={name} label={label} detail={detail} {...lookOfSymbol(symbol)} />
);

export default function NotificationSettings() {
    const member = useMember();
    const toggles = togglesFor(member);
    return (
        <InnerScreen label="Settings" title="Notifications" className="gap-6">
            <Text tone="muted">
                So that you hear in time with the app closed, we write to {member.email}.
            </Text>
            <Section title="Tell me about">
                {toggles.filter(({ isOnAtFirst }) => isOnAtFirst).map(renderSwitch)}
            </Section>
            <Section title="If you'd like more">
                {toggles.filter(({ isOnAtFirst }) => !isOnAtFirst).map(renderSwitch)}
            </Section>
        </InnerScreen>
    );
}
