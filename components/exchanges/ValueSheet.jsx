import { awaitsAnswerFrom } from "@goodturn/rules/proposals";
import { writeAmount } from "@goodturn/rules/typedAmounts";
import { useState } from "react";
import { useServices } from "../../context/ServicesContext";
import { useAction } from "../../hooks/useAction";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useWhyNotWrite } from "../../hooks/useWhyNotWrite";
import { sidesOf } from "../../utils/exchangeWording";
import { otherPartyOf } from "../../utils/responseWording";
import { showToast } from "../../utils/toast";
import { resolveValuation } from "../../utils/valuationForm";
import { Button, FormTextField, Notice, Sheet, SubmitButton, Text } from "../kit";
import { Side } from "./Side";

const LABELS = { given: "What you give", received: "What you receive" };

function describeValuation(scene, valuation) {
    const other = otherPartyOf(scene);
    if (!valuation)
        return `What would each side usually cost? Once ${other} agrees, it goes in both your records. No money changes hands.`;
    if (valuation.confirmedAt)
        return "You have both agreed this value. My exchanges keeps it with the completed swap.";
    return awaitsAnswerFrom(scene.member, valuation)
        ? `${other} proposes this for both your records. No money changes hands.`
        : `Waiting for ${other} to agree.`;
}

export function ValueSheet({ scene, exchange, onClose }) {
    const { valuation } = exchange;
    const path = `/responses/${scene.response.id}/valuation`;
    const sides = sidesOf(exchange);
    const { location } = useServices();
    const disabledReason = useWhyNotWrite("agree a value");

    function finish(title) {
        onClose();
        showToast({ title });
    }

    const typed = (side) => [side, valuation ? writeAmount(valuation[side], valuation.currency) : ""];
    const form = useDraftForm({
        name: `valuation/${scene.response.id}`,
        startValues: {
            currency: valuation?.currency ?? location.currency() ?? "",
            ...Object.fromEntries(sides.map(typed)),
        },
        resolver: resolveValuation,
        write: (send, values) => send("PUT", path, values),
        onDone: () => finish("Value proposed"),
    });
    const agree = useAction(async (send, proposalId) => {
        await send("PATCH", path, { action: "confirm", proposalId });
        finish("Value agreed");
    });
    const [isEditing, setIsEditing] = useState(!valuation || form.hasDraft);

    return (
        <Sheet title="A fair value" isOpen onClose={onClose}>
            <Text variant="small" tone="muted">
                {describeValuation(scene, valuation)}
            </Text>
            {valuation &&
                sides.map((side) => (
                    <Side
                        key={side}
                        side={side}
                        label={LABELS[side]}
                        what={exchange[side].what}
                        amount={valuation[side]}
                        currency={valuation.currency}
                    />
                ))}
            <Notice tone="red" message={agree.error?.message} />
            {awaitsAnswerFrom(scene.member, valuation) && (
                <Button
                    label="Agree"
                    icon="checkmark"
                    isBusy={agree.isBusy}
                    disabledReason={disabledReason}
                    onPress={() => agree.run(valuation.id)}
                />
            )}
            {isEditing ? (
                <>
                    {sides.map((side) => (
                        <FormTextField
                            key={side}
                            control={form.control}
                            name={side}
                            label={LABELS[side]}
                            hint={exchange[side].what}
                            placeholder="Its usual price"
                            inputMode="decimal"
                        />
                    ))}
                    <FormTextField
                        control={form.control}
                        name="currency"
                        label="Currency"
                        placeholder="e.g. GBP"
                        autoCapitalize="characters"
                        autoCorrect={false}
                    />
                    <SubmitButton
                        action={form}
                        label="Propose value"
                        disabledReason={disabledReason}
                        onPress={form.submit}
                    />
                </>
            ) : (
                <Button
                    variant="secondary"
                    label="Propose another value"
                    onPress={() => setIsEditing(true)}
                />
            )}
        </Sheet>
    );
}
