import { CODE_DIGITS, codeRequestSchema } from "@goodturn/rules/signIn";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useAction } from "../../hooks/useAction";
import { useSession } from "../../hooks/useSession";
import { FormTextField, SubmitButton, Text } from "../kit";

export function EmailStep({ email, onSent }) {
    const { requestCode } = useSession();
    const { control, handleSubmit } = useForm({
        defaultValues: { email },
        resolver: zodResolver(codeRequestSchema),
    });
    const request = useAction((_send, address) => requestCode(address));

    const handleSend = handleSubmit(async (values) => {
        const { ok } = await request.run(values.email);
        if (ok) onSent(values.email);
    });

    return (
        <>
            <Text tone="muted">
                {`New here or coming back, we'll e-mail you a ${CODE_DIGITS}-digit code. There is no password to remember.`}
            </Text>
            <FormTextField
                control={control}
                name="email"
                label="E-mail address"
                hint="Other members never see it."
                placeholder="you@yourbusiness.com"
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus
                enterKeyHint="send"
                onSubmitEditing={handleSend}
            />
            <SubmitButton action={request} label="Send code" onPress={handleSend} />
        </>
    );
}
