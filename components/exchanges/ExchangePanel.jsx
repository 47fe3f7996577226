import { whyNotValue } from "@goodturn/rules/exchanges";
import { whyNotArrange } from "@goodturn/rules/handovers";
import { awaitsAnswerFrom } from "@goodturn/rules/proposals";
import { whyNotWriteReference } from "@goodturn/rules/references";
import { useState } from "react";
import { View } from "react-native";
import { useMember } from "../../hooks/useMember";
import { useNow } from "../../hooks/useNow";
import { useServerData } from "../../hooks/useServerData";
import { Button, Notice } from "../kit";
import { HandoverSheet } from "./HandoverSheet";
import { PinnedHandover } from "./PinnedHandover";
import { ReferenceSheet } from "./ReferenceSheet";
import { ValueSheet } from "./ValueSheet";

function valueButton(scene, { valuation }) {
    if (whyNotValue(scene)) return null;
    if (awaitsAnswerFrom(scene.member, valuation)) return { label: "Check value", variant: "main" };
    return { label: valuation?.confirmedAt ? "Value agreed" : "Fair value" };
}

function referenceButton({ member, now }, exchange) {
    if (exchange.ownReference || exchange.otherReference) return { label: "References" };
    return whyNotWriteReference(member, exchange, now) ? null : { label: "Leave a reference", variant: "main" };
}

/** Each task has a sheet, and a button while it can be done. */
const TASKS = {
    handover: {
        TaskSheet: HandoverSheet,
        buttonFor: (scene, { handover }) => (handover || whyNotArrange(scene) ? null : { label: "Set a time" }),
    },
    value: { TaskSheet: ValueSheet, buttonFor: valueButton },
    reference: { TaskSheet: ReferenceSheet, buttonFor: referenceButton },
};

/** The optional steps of an accepted or completed response: its handover, its value and its references. */
export function ExchangePanel({ response }) {
    const { data: exchange, error, refresh } = useServerData(`/responses/${response.id}/exchange`);
    const now = useNow(exchange?.handover ? [exchange.handover.startsAt] : []);
    const scene = { member: useMember(), post: response.post, response, now };
    const [openTask, setOpenTask] = useState(null);

    if (!exchange) return <Notice tone="grey" message={error?.status >= 500 && error.message} onAction={refresh} />;

    const OpenSheet = TASKS[openTask]?.TaskSheet;
    const buttons = Object.entries(TASKS)
        .map(([task, { buttonFor }]) => [task, buttonFor(scene, exchange)])
        .filter(([, look]) => look);

    return (
        <>
            {exchange.handover && response.state === "accepted" && (
                <PinnedHandover scene={scene} handover={exchange.handover} onChange={() => setOpenTask("handover")} />
            )}
            {buttons.length > 0 && (
                <View className="flex-row flex-wrap gap-2">
                    {buttons.map(([task, look]) => (
                        <Button key={task} isCompact variant="secondary" className="grow" onPress={() => setOpenTask(task)} {...look} />
                    ))}
                </View>
            )}
            {OpenSheet && <OpenSheet scene={scene} exchange={exchange} onClose={() => setOpenTask(null)} />}
        </>
    );
}
