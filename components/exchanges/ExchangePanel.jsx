import { whyNotPostRemainder, whyNotValue } from "@goodturn/rules/exchanges";
import { whyNotArrange } from "@goodturn/rules/handovers";
import { awaitsAnswerFrom } from "@goodturn/rules/proposals";
import { whyNotWriteReference } from "@goodturn/rules/references";
import { View } from "react-native";
import { useMember } from "../../hooks/useMember";
import { useNow } from "../../hooks/useNow";
import { useServerData } from "../../hooks/useServerData";
import { Button, Notice } from "../kit";
import { HandoverSheet } from "./HandoverSheet";
import { PinnedHandover } from "./PinnedHandover";
import { ReferenceSheet } from "./ReferenceSheet";
import { RemainderSheet } from "./RemainderSheet";
import { ValueSheet } from "./ValueSheet";

function valueButton(scene, { valuation }) {
    if (whyNotValue(scene)) return null;
    if (awaitsAnswerFrom(scene.member, valuation)) return { label: "Check value", variant: "main" };
    return { label: valuation?.confirmedAt ? "Value agreed" : "Fair value" };
}

function referenceButton({ member, now }, exchange) {
    if (exchange.ownReference || exchange.otherReference) return { label: "References" };
    return whyNotWriteReference(member, exchange, now)
        ? null
        : { label: "Leave a reference", variant: "main" };
}

/** Each task has a sheet, and a button while it can be done. */
const TASKS = {
    handover: {
        TaskSheet: HandoverSheet,
        buttonFor: (scene, { handover }) =>
            handover || whyNotArrange(scene) ? null : { label: "Set a time" },
    },
    remainder: {
        TaskSheet: RemainderSheet,
        buttonFor: ({ member, post, now }) =>
            whyNotPostRemainder(member, post, now) ? null : { label: "Some left?" },
    },
    value: { TaskSheet: ValueSheet, buttonFor: valueButton },
    reference: { TaskSheet: ReferenceSheet, buttonFor: referenceButton },
};

function useExchange(response) {
    const { data: exchange, error, refresh } = useServerData(`/responses/${response.id}/exchange`);
    const now = useNow(exchange?.handover ? [exchange.handover.startsAt] : []);
    return { scene: { member: useMember(), post: response.post, response, now }, exchange, error, refresh };
}

export function ExchangeSheet({ response, task, onClose }) {
    const { scene, exchange } = useExchange(response);
    const { TaskSheet } = TASKS[task];
    return exchange && <TaskSheet scene={scene} exchange={exchange} onClose={onClose} />;
}

/** The optional steps of an accepted or completed response. `onOpen` gets the task for an `ExchangeSheet`. */
export function ExchangePanel({ response, onOpen }) {
    const { scene, exchange, error, refresh } = useExchange(response);
    if (!exchange)
        return <Notice tone="grey" message={error?.status >= 500 && error.message} onAction={refresh} />;

    const buttons = Object.entries(TASKS)
        .map(([task, { buttonFor }]) => [task, buttonFor(scene, exchange)])
        .filter(([, look]) => look);

    return (
        <>
            {exchange.handover && response.state === "accepted" && (
                <PinnedHandover
                    scene={scene}
                    handover={exchange.handover}
                    onChange={() => onOpen("handover")}
                />
            )}
            {buttons.length > 0 && (
                <View className="flex-row flex-wrap gap-2">
                    {buttons.map(([task, look]) => (
                        <Button
                            key={task}
                            isCompact
                            variant="secondary"
                            className="grow"
                            onPress={() => onOpen(task)}
                            {...look}
                        />
                    ))}
                </View>
            )}
        </>
    );
}
