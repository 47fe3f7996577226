import { whyNotAnswer } from "@goodturn/rules/rings";
import { View } from "react-native";
import { useDialog } from "../../context/DialogContext";
import { useServices } from "../../context/ServicesContext";
import { useAction } from "../../hooks/useAction";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useMember } from "../../hooks/useMember";
import { Button, Notice } from "../kit";

/** Agree and Decline for a proposed ring. A member who has agreed can still back out until all three have. */
export function RingAnswer({ ring, now }) {
    const { haptics } = useServices();
    const { confirm } = useDialog();
    const scene = { member: useMember(), ring, now };
    const isOffline = useIsOffline();
    const answer = useAction((send, action) => send("PATCH", `/rings/${ring.id}`, { action }));
    const hasAgreed = ring.seats[0].answer === "agreed";

    async function handleAgree() {
        if ((await answer.run("agree")).ok) haptics.success();
    }

    async function handleDecline() {
        const isSure = await confirm({
            title: "Decline this ring?",
            message: "The other two will be told, and it won't be suggested again.",
            confirmLabel: "Decline ring",
            isDanger: true,
        });
        if (isSure) await answer.run("decline");
    }

    const stateOf = (action) => ({
        isBusy: answer.busyWith === action,
        isDisabled: isOffline || answer.isBusy || Boolean(whyNotAnswer(action, scene)),
    });

    return (
        <>
            <Notice tone="red" message={answer.error?.message} />
            <View className="flex-row flex-wrap gap-2">
                <Button
                    variant="secondary"
                    label={hasAgreed ? "Back out" : "Decline"}
                    {...stateOf("decline")}
                    onPress={handleDecline}
                    className="grow"
                />
                {!hasAgreed && (
                    <Button
                        label="Agree"
                        icon="checkmark"
                        {...stateOf("agree")}
                        onPress={handleAgree}
                        className="grow"
                    />
                )}
            </View>
        </>
    );
}
