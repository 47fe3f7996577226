import { HANDOVER_DAYS_AHEAD, handoverSchemaFor, PLACE_LENGTH } from "@goodturn/rules/handovers";
import { DAY, later } from "@goodturn/rules/time";
import { zodResolver } from "@hookform/resolvers/zod";
import { View } from "react-native";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useWhyNotWrite } from "../../hooks/useWhyNotWrite";
import { handoverChoices } from "../../utils/deadlines";
import { otherPartyOf } from "../../utils/responseWording";
import { Button, DateTimeField, FormField, QuickChoices, Sheet, SubmitButton, TextField } from "../kit";
import { OverlapWarning } from "./OverlapWarning";

function TimeField({ scene: { post, response, now }, value, onChange, error }) {
    return (
        <View className="gap-2">
            <DateTimeField
                label="When"
                value={value && new Date(value)}
                onChange={(picked) => onChange(picked && picked.toISOString())}
                minimumDate={now}
                maximumDate={later(now, HANDOVER_DAYS_AHEAD * DAY)}
                error={error}
            />
            <QuickChoices
                label="When"
                choices={handoverChoices(post, now)}
                value={value}
                onChange={onChange}
            />
            {value && <OverlapWarning handover={{ responseId: response.id, startsAt: value }} />}
        </View>
    );
}

function PlaceField({ scene, value, onChange, error }) {
    // A home's name would not say where it is.
    const premises = [scene.post.author, scene.response.responder].filter(({ atHome }) => !atHome);
    const names = new Set(premises.map(({ businessName }) => businessName));
    return (
        <View className="gap-2">
            <TextField
                label="Where"
                placeholder="e.g. Our side door"
                hint={`Only ${otherPartyOf(scene)} sees this, and is asked to confirm.`}
                max={PLACE_LENGTH.max}
                value={value}
                onChangeText={onChange}
                error={error}
            />
            <QuickChoices
                label="Where"
                choices={[...names].map((name) => ({ label: name, value: name }))}
                value={value}
                onChange={onChange}
            />
        </View>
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
            <FormField as={PlaceField} control={form.control} name="place" scene={scene} />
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
