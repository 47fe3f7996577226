import {
    referenceSchema,
    referencesCloseAt,
    SENTENCE_LENGTH,
    whyNotWriteReference,
} from "@goodturn/rules/references";
import { zodResolver } from "@hookform/resolvers/zod";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useWhyNotWrite } from "../../hooks/useWhyNotWrite";
import { formatDate } from "../../utils/format";
import { otherPartyOf } from "../../utils/responseWording";
import { showToast } from "../../utils/toast";
import { ChoicePills, FormField, FormTextField, Sheet, SubmitButton, Text } from "../kit";
import { Reference } from "./Reference";

const ANSWERS = [
    { value: true, label: "Yes", icon: "thumbs-up", tone: "green" },
    { value: false, label: "No", icon: "thumbs-down", tone: "grey" },
];

function ReferenceForm({ scene, exchange: { ownReference, completedAt }, onClose }) {
    const other = otherPartyOf(scene);
    const disabledReason = useWhyNotWrite("leave a reference");
    const form = useDraftForm({
        name: `reference/${scene.response.id}`,
        startValues: {
            wouldDealAgain: ownReference?.wouldDealAgain ?? null,
            sentence: ownReference?.sentence ?? "",
        },
        incidental: ["wouldDealAgain"],
        resolver: zodResolver(referenceSchema),
        write: (send, words) => send("PUT", `/responses/${scene.response.id}/reference`, words),
        onDone() {
            onClose();
            showToast({ title: "Reference saved" });
        },
    });

    return (
        <>
            <Text variant="small" tone="muted">
                {`It goes on their business page, with your name, once ${other} has written one too or on ${formatDate(referencesCloseAt(completedAt), scene.now)}. Until then only you can read it.`}
            </Text>
            <FormField
                as={ChoicePills}
                control={form.control}
                name="wouldDealAgain"
                label="Would you deal with them again?"
                options={ANSWERS}
            />
            <FormTextField
                control={form.control}
                name="sentence"
                label="In a sentence (optional)"
                placeholder="What should a neighbour know?"
                max={SENTENCE_LENGTH.max}
                multiline
            />
            <SubmitButton
                action={form}
                label="Save reference"
                disabledReason={disabledReason}
                onPress={form.submit}
            />
        </>
    );
}

export function ReferenceSheet({ scene, exchange, onClose }) {
    const { ownReference, otherReference } = exchange;
    const canWrite = !whyNotWriteReference(scene.member, exchange, scene.now);
    return (
        <Sheet title={canWrite ? "How did it go?" : "References"} isOpen onClose={onClose}>
            {canWrite && <ReferenceForm scene={scene} exchange={exchange} onClose={onClose} />}
            {otherReference && <Reference reference={otherReference} from={otherPartyOf(scene)} />}
            {!canWrite && ownReference && <Reference reference={ownReference} from="You" isOwn />}
        </Sheet>
    );
}
