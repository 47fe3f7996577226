import { whyNotJudge } from "@goodturn/rules/moderation";
import { useState } from "react";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useMember } from "../../hooks/useMember";
import { Button } from "../kit";
import { SanctionSheet } from "./SanctionSheet";

const lifting = ({ id, businessName }) => ({
    question: {
        title: "Lift this suspension?",
        message: `${businessName} will be able to post, respond and send messages again.`,
        confirmLabel: "Lift",
        icon: "play-circle",
    },
    write: (send) => send("DELETE", `/moderation/suspensions/${id}`),
    done: "Suspension lifted",
});

/** Lets a moderator suspend another `member`, or lift their suspension. */
export function SuspensionButton({ member }) {
    const moderator = useMember();
    const lift = useConfirmedAction(lifting);
    const [isOpen, setIsOpen] = useState(false);
    if (whyNotJudge(moderator, member.id)) return null;

    return (
        <>
            {member.suspendedAt ? (
                <Button
                    isCompact
                    variant="secondary"
                    icon="play-circle"
                    label="Lift suspension"
                    isBusy={lift.isBusy}
                    onPress={() => lift.run(member)}
                />
            ) : (
                <Button
                    isCompact
                    variant="danger"
                    icon="pause-circle"
                    label="Suspend member"
                    onPress={() => setIsOpen(true)}
                />
            )}
            <SanctionSheet
                key={member.id}
                action="suspend"
                item={{ id: member.id, subject: member }}
                write={(send, words) => send("PUT", `/moderation/suspensions/${member.id}`, words)}
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
            />
        </>
    );
}
