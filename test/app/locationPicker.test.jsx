import { fireEvent, screen } from "@testing-library/react-native";
import { GoogleMapSurface } from "../../services/GoogleMapSurface";
import { apiError, createMemoryServer, openApp, passTime } from "../support/app/openApp";
import { restMapAt } from "../support/app/phoneMap";

const TOWN = { lat: 51.4552, lng: -2.5967, label: "Bristol, England, United Kingdom", precision: "town" };
const answer = (...items) => ({ items, nextCursor: null, credit: "Place names from GeoNames." });

let server, ada;

beforeEach(() => {
    server = createMemoryServer();
    ada = server.addMember();
    server.reply("POST /geocode", answer(TOWN));
});

const openPicker = (services) => openApp(server, { as: ada, url: "/screens/location", services });

async function press(name, role = "button") {
    fireEvent.press(await screen.findByRole(role, { name }));
    await passTime(100);
}

async function searchFor(address) {
    await press("Type an address");
    fireEvent.changeText(screen.getByLabelText("Address"), address);
    await press("Find address");
}

test("a confirmed town is called rough, asks about home again, and is saved", async () => {
    await openPicker();
    await searchFor("12 Park Street, Bristol");
    expect(server.requests.find(({ path }) => path === "/geocode").body).toEqual({
        address: "12 Park Street, Bristol",
        country: "GB",
    });
    expect(screen.getByText("Place names from GeoNames.")).toBeOnTheScreen();

    await press(TOWN.label);
    expect(screen.getByText(/only the town's centre.*try a postcode or use your location/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Move the pin" })).toBeNull();
    expect(screen.getByRole("radio", { name: "No" })).not.toBeChecked();

    await press("No", "radio");
    await press("Save");
    expect(ada.request("GET", "/members/me")).toMatchObject({ lat: TOWN.lat, lng: TOWN.lng });
});

test("a refused location is no longer complained of once an address is chosen", async () => {
    const { services } = await openPicker();
    services.location.locate.mockResolvedValue({ failure: "refused" });
    await press("Use my location");
    expect(screen.getByText(/wasn't allowed/)).toBeOnTheScreen();

    await searchFor("Bristol");
    await press(TOWN.label);
    expect(screen.queryByText(/wasn't allowed/)).toBeNull();
});

test("an unknown address says so, and changes no point", async () => {
    server.reply("POST /geocode", answer());
    await openPicker();
    await searchFor("zzqx 999");
    expect(screen.getByRole("alert")).toHaveTextContent("We couldn't find that address.");
    await press("Close");
    expect(screen.getByRole("radio", { name: "No" })).toBeChecked();
});

test("the typed address outlasts a failed search and a closed sheet", async () => {
    server.reply("POST /geocode", apiError("unavailable"));
    await openPicker();
    await searchFor("Bristol");
    await press("Close");
    await press("Type an address");
    expect(screen.getByLabelText("Address")).toHaveDisplayValue("Bristol");

    server.reply("POST /geocode", answer(TOWN));
    await press("Retry");
    expect(screen.getByRole("button", { name: TOWN.label })).toBeOnTheScreen();

    fireEvent.changeText(screen.getByLabelText("Address"), " ");
    expect(screen.queryByRole("button", { name: TOWN.label })).toBeNull();
    await press("Find address");
    expect(screen.getByRole("alert")).toHaveTextContent("Fill this in.");
});

test("with a map, the pin can be moved to the right spot", async () => {
    await openPicker({ MapSurface: GoogleMapSurface });
    await searchFor("Bristol");
    await press(TOWN.label);
    await press("Move the pin");
    await restMapAt({ lat: 51.47, lng: -2.59, zoom: 17 });
    await press("Use this spot");

    expect(screen.getByText("Where you put the pin")).toBeOnTheScreen();
    expect(screen.queryByText(/only the town's centre/)).toBeNull();
    await press("No", "radio");
    await press("Save");
    expect(ada.request("GET", "/members/me")).toMatchObject({ lat: 51.47, lng: -2.59 });
});
