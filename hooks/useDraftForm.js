import { useNavigation } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { useServices } from "../context/ServicesContext";
import { useAccount } from "../context/StoresContext";
import { useAction } from "./useAction";
import { useDraft } from "./useDraft";

/**
 * A form that saves itself as the draft `name`, with its Idempotency-Key, so that a retry after a restart
 * is still the same request. `write(send, fields, {key, renewKey})` sends it, and `onDone` gets the result.
 * A change to one of the `incidental` fields is not enough to make a draft. `restore` picks what to keep of one.
 */
export function useDraftForm({
    name,
    startValues,
    incidental = [],
    restore = (values) => values,
    resolver,
    write,
    onDone,
}) {
    const { newId } = useServices();
    const { drafts } = useAccount();
    const navigation = useNavigation();
    const { draft, saveDraft, clearDraft } = useDraft(name);
    const [start] = useState({ values: startValues, incidental });
    const [isRestored, setIsRestored] = useState(Boolean(draft));
    const key = useRef(draft?.key);
    const form = useForm({ defaultValues: { ...start.values, ...restore(draft?.values ?? {}) }, resolver });

    useEffect(() => {
        function handleChange({ values }) {
            const isChanged = (field) =>
                JSON.stringify(values[field]) !== JSON.stringify(start.values[field]);
            const changed = Object.keys(values).filter(isChanged);
            if (changed.every((field) => start.incidental.includes(field))) clearDraft();
            else saveDraft({ values: { ...values }, key: key.current });
        }
        return form.subscribe({ formState: { values: true }, callback: handleChange });
    }, [form, start, saveDraft, clearDraft]);

    function keepKey(newKey) {
        key.current = newKey;
        saveDraft({ values: form.getValues(), key: newKey });
        return newKey;
    }

    const action = useAction(async (send, fields) => {
        const renewKey = () => keepKey(newId());
        const result = await write(send, fields, { key: keepKey(key.current ?? newId()), renewKey });
        // While it was under way, the member may have left, discarded it and begun another.
        if (drafts.getState()[name]?.key === key.current) clearDraft();
        key.current = undefined;
        // A slow reply must not move a member who has gone elsewhere.
        if (navigation.isFocused()) onDone(result);
    });

    async function handleValid(fields) {
        const { error } = await action.run(fields);
        for (const [field, message] of Object.entries(error?.fields ?? {})) form.setError(field, { message });
    }

    function discard() {
        form.reset(start.values);
        action.reset();
        setIsRestored(false);
        key.current = undefined;
        clearDraft();
    }

    return {
        control: form.control,
        submit: (onInvalid) => form.handleSubmit(handleValid, onInvalid)(),
        discard,
        hasDraft: Boolean(draft),
        isRestored,
        isBusy: action.isBusy,
        error: action.error,
    };
}
