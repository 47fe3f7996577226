import { requireOptionalNativeModule } from "expo";
import { get, isSupported } from "react-native-passkeys";
import { findAvailablePasskeys } from "../../dev/app/availablePasskeys";
import { findPasskeys } from "../../services/passkeys";

jest.mock("react-native-passkeys", () => ({ create: jest.fn(), get: jest.fn(), isSupported: jest.fn() }));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), requireOptionalNativeModule: jest.fn() }));

beforeEach(() => isSupported.mockReturnValue(true));

test.each([
    ["cancelled", { code: "ERR_USER_CANCELLED", message: "User cancelled the passkey interaction" }],
    ["cancelled", { code: "Passkey Get", message: "UserCancelled" }],
    ["noneFound", { code: "Passkey Get", message: "NoCredentials" }],
    ["alreadyAdded", { code: "Passkey Create", message: "DomError: InvalidStateError - Unknown error" }],
    ["unavailable", { code: "Passkey Get", message: "NotConfigured" }],
])("the phone's prompt ends as %s on %j", async (failure, error) => {
    get.mockRejectedValueOnce(Object.assign(new Error(), error));
    expect(await findPasskeys().get({})).toEqual({ failure });
});

test("there is no service on a phone too old for passkeys, or in Expo Go", () => {
    requireOptionalNativeModule.mockReturnValue(null);
    expect(findAvailablePasskeys()).toBeUndefined();
    isSupported.mockReturnValue(false);
    expect(findPasskeys()).toBeUndefined();
});
