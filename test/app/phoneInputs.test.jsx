import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import { Button, NativeModules, Platform } from "react-native";
import { deviceLocation } from "../../services/deviceLocation";
import { PhoneDateTimeInput } from "../../services/PhoneDateTimeInput";

jest.mock("expo-location", () => ({
    Accuracy: jest.requireActual("expo-location").Accuracy,
    requestForegroundPermissionsAsync: jest.fn(),
    getCurrentPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

test.each([
    [{ status: "granted" }, 10, { lat: 1, lng: 2, isApproximate: false }],
    [{ status: "granted" }, 900, { isApproximate: true }],
    [{ status: "granted", ios: { accuracy: "reduced" } }, null, { isApproximate: true }],
    [{ status: "granted", android: { accuracy: "coarse" } }, null, { isApproximate: true }],
    [{ status: "denied", canAskAgain: true }, 10, { failure: "refused" }],
    [{ status: "denied", canAskAgain: false }, 10, { failure: "refusedForGood" }],
])("permission %j and a fix good to %s m give %j", async (permission, accuracy, expected) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2, accuracy } });
    expect(await deviceLocation.locate()).toMatchObject(expected);
});

test("a fix that never comes is given up on", async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: "granted" });
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const locating = deviceLocation.locate();
    await jest.runAllTimersAsync();
    expect(await locating).toEqual({ failure: "unavailable" });
});

test("the phone's picker gives a day and a time", async () => {
    const [suggestion, day, instant] = ["01T12:00", "02T12:00", "02T17:30"].map(
        (end) => new Date(`2027-03-${end}`),
    );
    const { RNCDatePicker, RNCTimePicker } = NativeModules;
    RNCDatePicker.open.mockResolvedValue({ action: "dateSetAction", timestamp: day.getTime() });
    RNCTimePicker.open.mockResolvedValue({ action: "timeSetAction", timestamp: instant.getTime() });
    const onChange = jest.fn();
    const renderButton = (onPress) => <Button title="Choose" onPress={onPress} />;
    render(<PhoneDateTimeInput mode="datetime" {...{ suggestion, onChange, renderButton }} />);
    fireEvent.press(screen.getByRole("button"));

    if (Platform.OS === "android") {
        await act(() => jest.runAllTimersAsync());
        expect(RNCTimePicker.open).toHaveBeenCalledWith(expect.objectContaining({ value: day.getTime() }));
        expect(onChange.mock.calls).toEqual([[instant]]);
    } else {
        const wheels = screen.UNSAFE_getByType("RNDateTimePicker");
        fireEvent(wheels, "change", { nativeEvent: { timestamp: instant.getTime() } });
        expect(onChange.mock.calls).toEqual([[suggestion], [instant]]);
    }
});
