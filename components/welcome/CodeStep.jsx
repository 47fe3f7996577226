import { plainFigures } from "@goodturn/rules/plainFigures";
import { CODE_DIGITS, CODE_LIFETIME, codeCheckSchema } from "@goodturn/rules/signIn";
import { MINUTE } from "@goodturn/rules/time";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { useAction } from "../../hooks/useAction";
import { useSession } from "../../hooks/useSession";
import { showToast } from "../../utils/toast";
import { Button, FormTextField, Notice, SubmitButton, Text } from "../kit";

const LARGE_DIGITS = { fontSize: 28, letterSpacing: 10, textAlign: "center" };

export function CodeStep({ email, onChangeAddress }) {
    const { requestCode, verifyCode } = useSession();
    const { control, handleSubmit, getValues, setValue, reset } = useForm({
        defaultValues: { email, code: "" },
        resolver: zodResolver(codeCheckSchema),
    });
    const verify = useAction((_send, code) => verifyCode(email, code));
    const resend = useAction(() => requestCode(email));

    const handleVerify = handleSubmit(({ code }) => {
        resend.reset();
        return verify.run(code);
    });

    // A pasted code may come with spaces or words around it.
    function handleChange(text) {
        const code = plainFigures(text).replace(/\D/g, "").slice(0, CODE_DIGITS);
        const isNew = code !== getValues("code");
        setValue("code", code);
        // Only a changed code is sent unasked, since each wrong try brings its end nearer.
        if (isNew && code.length === CODE_DIGITS) handleVerify();
    }

    async function handleResend() {
        verify.reset();
        const { ok } = await resend.run();
        if (!ok) return;
        reset();
        showToast({ icon: "mail", title: "New code sent" });
    }

    return (
        <>
            <Text tone="muted">
                We sent a code to <Text variant="strong">{email}</Text>. It works for {CODE_LIFETIME / MINUTE}{" "}
                minutes.
            </Text>
            <FormTextField
                control={control}
                name="code"
                label="Code"
                hint="Nothing yet? Look in your spam folder."
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
                maxFontSizeMultiplier={1.3}
                style={LARGE_DIGITS}
                onChangeText={handleChange}
                onSubmitEditing={handleVerify}
            />
            <SubmitButton action={verify} label="Sign in" onPress={handleVerify} />
            <Notice tone="red" message={resend.error?.message} />
            <View className="gap-1">
                <Button
                    variant="quiet"
                    isCompact
                    label="Send a new code"
                    isBusy={resend.isBusy}
                    onPress={handleResend}
                />
                <Button variant="quiet" isCompact label="Change address" onPress={onChangeAddress} />
            </View>
        </>
    );
}
