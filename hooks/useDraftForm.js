import { pick } from "@goodturn/rules/pick";
import { useNavigation } from "expo-router";
import { useCallback, useEffect, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { useServices } from "../context/ServicesContext";
import { useAccount } from "../context/StoresContext";
import { useAction } from "./useAction";
import { useDraft } from "./useDraft";

/**
 * A form that saves itself as the draft `name`, with its Idempotency-Key, so that a retry after a restart
 * is still the same request. `write(send, fields, {key, renewKey})` sends it, and `onDone` gets the result.
 * A change to one of the `incidental` fields is not enough to make a draft. `restore` picks what to keep of one.
 *
 * A form that `isEdit` of a saved record must not undo what another phone has changed since. So its draft keeps
 * only the fields that the member has touched, and `write` also gets their names as `edited`.
 */
export function useDraftForm({
    name,
    startValues,
    isEdit = false,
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
    const edited = useRef(new Set(Object.keys(draft?.values ?? {})));
    const form = useForm({ defaultValues: { ...start.values, ...restore(draft?.values ?? {}) }, resolver });

    const keep = useCallback(
        (values) =>
            saveDraft({
                values: isEdit ? pick(values, [...edited.current]) : { ...values },
                key: key.current,
            }),
        [isEdit, saveDraft],
    );

    useEffect(() => {
        function handleChange({ values }) {
            const isChanged = (field) =>
                JSON.stringify(values[field]) !== JSON.stringify(start.values[field]);
            const changed = Object.keys(values).filter(isChanged);
            changed.forEach((field) => edited.current.add(field));
            if (changed.every((field) => start.incidental.includes(field))) clearDraft();
            else keep(values);
        }
        return form.subscribe({ formState: { values: true }, callback: handleChange });
    }, [form, start, keep, clearDraft]);

    function keepKey(newKey) {
        key.current = newKey;
        keep(form.getValues());
        return newKey;
    }

    const action = useAction(async (send, fields) => {
        const renewKey = () => keepKey(newId());
        const result = await write(send, fields, {
            key: keepKey(key.current ?? newId()),
            renewKey,
            edited: [...edited.current],
        });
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
        edited.current.clear();
        key.current = undefined;
        clearDraft();
    }

    return {
        control: form.control,
        setValue: form.setValue,
        submit: () => form.handleSubmit(handleValid)(),
        discard,
        hasDraft: Boolean(draft),
        isRestored,
        isBusy: action.isBusy,
        error: action.error,
    };
}
