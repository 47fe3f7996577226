import { View } from "react-native";
import { useBlock } from "../../hooks/useBlocking";
import { IconButton } from "../kit";
import { ReportButton } from "./ReportButton";

/** Report and Block, at the end of a chat's header. */
export function ChatSafetyButtons({ otherMember, messages }) {
    const block = useBlock();
    const sent = messages.filter(({ status }) => status === "sent");
    return (
        <View className="-mx-2.5 flex-row">
            <ReportButton
                as={IconButton}
                variant="plain"
                report={{ targetType: "member", targetId: otherMember.id, otherMember, messages: sent }}
            />
            <IconButton
                icon="ban"
                label="Block member"
                variant="plain"
                isDisabled={block.isBusy}
                onPress={() => block.run(otherMember)}
            />
        </View>
    );
}
