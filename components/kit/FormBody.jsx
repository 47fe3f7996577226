import { useEffect } from "react";
import { Keyboard, View } from "react-native";

/** A page's inputs. They take no changes while `form` is sent, which with photos can last minutes. */
export function FormBody({ form: { isBusy }, children }) {
    useEffect(() => {
        if (isBusy) Keyboard.dismiss();
    }, [isBusy]);

    return (
        <View
            collapsable={false}
            className={`gap-5 ${isBusy ? "opacity-50" : ""}`}
            style={isBusy ? { pointerEvents: "none" } : undefined}
        >
            {children}
        </View>
    );
}
