import { hasReceivedSwap } from "@goodturn/rules/exchanges";
import { Fragment } from "react";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useMember } from "../../hooks/useMember";
import { useServerData } from "../../hooks/useServerData";
import { CLOSING_QUESTION } from "../../utils/postWording";
import { Button, Text } from "../kit";

/** Offers to close the member's own swaps that still ask for what this one brought. The parent sets the gaps. */
export function MetSwaps({ response }) {
    const isOffline = useIsOffline();
    const isReceived = hasReceivedSwap(useMember(), response.post, response);
    const { data: exchange } = useServerData(isReceived ? `/responses/${response.id}/exchange` : null);
    const close = useConfirmedAction((id) => ({
        question: CLOSING_QUESTION,
        write: (send) => send("PATCH", `/posts/${id}`, { action: "close" }),
        done: "Your post is closed",
    }));

    return exchange?.metSwaps.map(({ id, title }) => (
        <Fragment key={id}>
            <Text variant="small">{`Got what you needed? Your post "${title}" still asks for it.`}</Text>
            <Button
                isCompact
                variant="secondary"
                label="Close my post"
                accessibilityHint={title}
                isDisabled={isOffline || close.isBusy}
                onPress={() => close.run(id)}
            />
        </Fragment>
    ));
}
