import { HANDOVER_DAYS_AHEAD, handoverSchemaFor, PLACE_LENGTH } from "@goodturn/rules/handovers";
import { DAY, later } from "@goodturn/rules/time";
import { zodResolver } from "@hookform/resolvers/zod";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useWhyNotWrite } from "../../hooks/useWhyNotWrite";
import { otherPartyOf } from "../../utils/responseWording";
import { Button, DateTimeField, FormField, FormTextField, Sheet, SubmitButton } from "../kit";
import { OverlapWarning } from "./OverlapWarning";

function TimeField({ scene: { response, now }, value, onChange, error }) {
    return (
        <>
            <DateTimeField
                label="When"
                value={value && new Date(value)}
                onChange={(picked) => onChange(picked && picked.toISOString())}
                minimumDate={now}
                maximumDate={later(now, HANDOVER_DAYS_AHEAD * DAY)}
                error={error}
            />
            {value && <OverlapWarning handover={{ responseId: response.id, startsAt: value }} />}
        </>
    );
}

export function HandoverSheet({ scene, exchange: { handover }, onClose }) {
    const { post, response, now } = scene;
    const path = `/responses/${response.id}/handover`;
    const disabledReason = useWhyNotWrite("propose a time");
    const form = useDraftForm({
        name: `handover/${response.id}`,
        startValues: { startsAt: handover?.startsAt ?? null, place: handover?.place ?? "" },
        resolver: zodResolver(handoverSchemaFor(post, now)),
        write: (send, terms) => send("PUT", path, terms),
        onDone: onClose,
    });
    const callOff = useConfirmedAction(() => ({
        question: {
            title: "Call off this handover?",
            message: `${otherPartyOf(scene)} will be told. The exchange itself still stands.`,
            confirmLabel: "Call it off",
            cancelLabel: "Keep it",
            isDanger: true,
        },
        write: (send) => send("DELETE", path).then(form.discard).then(onClose),
        done: "Handover called off",
    }));

    return (
        <Sheet title="Set a time and place" isOpen onClose={onClose}>
            <FormField as={TimeField} control={form.control} name="startsAt" scene={scene} />
            <FormTextField
                control={form.control}
                name="place"
                label="Where"
                placeholder="e.g. Our side door"
                hint={`Only ${otherPartyOf(scene)} sees this, and is asked to confirm.`}
                max={PLACE_LENGTH.max}
            />
            <SubmitButton
                action={form}
                label="Propose handover"
                disabledReason={disabledReason}
                onPress={form.submit}
            />
            {handover && (
                <Button
                    variant="quiet"
                    isCompact
                    label="Call off handover"
                    isBusy={callOff.isBusy}
                    onPress={() => callOff.run()}
                />
            )}
        </Sheet>
    );
}
