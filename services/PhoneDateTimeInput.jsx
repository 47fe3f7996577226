import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getCalendars } from "expo-localization";
import { useState } from "react";
import { Keyboard, Platform } from "react-native";

// Android has no picker for both, so it asks for the day and then the time.
function AndroidDialogs({ mode, value, suggestion, onChange, minimumDate, maximumDate, renderButton }) {
    const handleTime = (_event, instant) => onChange(instant);

    function handleDay(_event, day) {
        if (mode === "date") return onChange(day);
        const is24Hour = getCalendars()[0].uses24hourClock;
        DateTimePickerAndroid.open({ mode: "time", value: day, is24Hour, onValueChange: handleTime });
    }

    return renderButton(() =>
        DateTimePickerAndroid.open({
            mode: "date",
            value: value ?? suggestion,
            minimumDate,
            maximumDate,
            onValueChange: handleDay,
        }),
    );
}

function IosWheels({ mode, value, suggestion, onChange, minimumDate, maximumDate, renderButton }) {
    const [isOpen, setIsOpen] = useState(false);

    // The wheels report only when turned, so what they first show has to count as chosen.
    function handlePress() {
        Keyboard.dismiss();
        if (!value) onChange(suggestion);
        setIsOpen(!isOpen);
    }

    return (
        <>
            {renderButton(handlePress)}
            {isOpen && (
                <DateTimePicker
                    display="spinner"
                    mode={mode}
                    value={value ?? suggestion}
                    minimumDate={minimumDate}
                    maximumDate={maximumDate}
                    onValueChange={(_event, instant) => onChange(instant)}
                    style={{ alignSelf: "center" }}
                />
            )}
        </>
    );
}

export const PhoneDateTimeInput = Platform.OS === "android" ? AndroidDialogs : IosWheels;
