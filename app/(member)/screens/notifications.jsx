import { InnerScreen, Section } from "../../../components/kit";
import { NotifySwitch } from "../../../components/profile/NotifySwitch";

export default function NotificationSettings() {
    return (
        <InnerScreen label="Settings" title="Notify me">
            <Section title="Tell me about">
                <NotifySwitch
                    name="responses"
                    icon="swap-horizontal"
                    tone="blue"
                    label="Responses"
                    detail="Someone responds to your post, or accepts your offer"
                />
                <NotifySwitch
                    name="messages"
                    icon="chatbubbles"
                    tone="purple"
                    label="Messages"
                    detail="A chat message is waiting for you"
                />
                <NotifySwitch
                    name="nearbyHelp"
                    icon="hand-left"
                    tone="amber"
                    label="Nearby help"
                    detail="A neighbour within your radius needs a hand"
                />
            </Section>
        </InnerScreen>
    );
}
