import { View } from "react-native";
import { PROFILE } from "../memory/neighbours";

/** Choose with `fireEvent(screen.getByRole("button", { name: LABEL }), "pick", date)`. */
function DateTimeInput({ onChange, renderButton }) {
    return <View onPick={onChange}>{renderButton(() => {})}</View>;
}

/** Stand-ins for the services that only screens use. A new one gets a line here. */
export const createScreenServices = () => ({
    DateTimeInput,
    share: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    passkeys: {
        deviceName: "iPhone",
        create: jest.fn(async () => ({ credential: { id: "a-passkey" } })),
        get: jest.fn(async () => ({ credential: { id: "a-passkey" } })),
    },
    location: {
        locate: jest.fn(async () => ({ lat: PROFILE.lat, lng: PROFILE.lng, isApproximate: false })),
        country: () => "GB",
        currency: () => "GBP",
        openSettings: jest.fn(),
    },
});
