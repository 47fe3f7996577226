import { confirmationFlagOf, standingAt, whyNotAct } from "@goodturn/rules/responses";
import { View } from "react-native";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useMember } from "../../hooks/useMember";
import { useNow } from "../../hooks/useNow";
import { useResponseChange } from "../../hooks/useResponseChange";
import { describeProgress } from "../../utils/responseWording";
import { Button, Notice, Text } from "../kit";
import { SilenceNotice } from "./SilenceNotice";

const BUTTONS = {
    accept: { label: "Accept", icon: "checkmark" },
    complete: { label: "Mark completed" },
    decline: { label: "Decline", variant: "secondary" },
    withdraw: { label: "Withdraw", variant: "secondary" },
};

// Accept stays in view while something stands in its way, so that it can say what.
function isOffered(action, scene) {
    const { member, post, response, now } = scene;
    if (action === "accept") {
        return member.id === post.authorId && standingAt(response, post, now).state === "pending";
    }
    if (action === "complete" && response[confirmationFlagOf(member, response)]) return false;
    return !whyNotAct(action, scene);
}

/** Where a response stands, and what the member can do about it. The parent sets the gaps. */
export function ResponseActions({ response }) {
    const scene = { member: useMember(), post: response.post, response, now: useNow() };
    const isOffline = useIsOffline();
    const { change, busyAction, error } = useResponseChange(scene);

    const actions = Object.keys(BUTTONS).filter((action) => isOffered(action, scene));
    const refusal = actions.includes("accept") ? whyNotAct("accept", scene) : null;
    const note = refusal?.message ?? describeProgress(scene);

    return (
        <>
            <SilenceNotice scene={scene} />
            {note && (
                <Text variant="small" tone="muted">
                    {note}
                </Text>
            )}
            {actions.length > 0 && (
                <View className="flex-row flex-wrap gap-2">
                    {actions.map((action) => (
                        <Button
                            key={action}
                            {...BUTTONS[action]}
                            isCompact
                            isBusy={busyAction === action}
                            isDisabled={isOffline || Boolean(busyAction ?? whyNotAct(action, scene))}
                            onPress={() => change(action)}
                            className="grow"
                        />
                    ))}
                </View>
            )}
            <Notice tone="red" message={error?.message} />
        </>
    );
}
