import { screen } from "@testing-library/react-native";
import { choose, fill, press, pressLast, toggle } from "../support/app/gestures";
import { apiError, createMemoryServer, openApp, passTime } from "../support/app/openApp";
import { PROFILE } from "../support/memory/neighbours";

let server;
beforeEach(() => {
    server = createMemoryServer();
});

const saved = () => server.db.members[0];
const openAsMember = (url) => openApp(server, { as: server.addMember(), url });

test("a half-edited profile outlives the app being killed, until it is discarded", async () => {
    const url = "/screens/edit-profile";
    let app = await openAsMember(url);
    await fill("Services you offer", "Wedding cakes");
    app = await app.restart({ url });
    expect(screen.getByLabelText("Services you offer")).toHaveDisplayValue("Wedding cakes");
    expect(screen.getByText("These changes haven't been saved yet.")).toBeOnTheScreen();

    await press("Back");
    await press("Discard");
    await screen.findAllByRole("tab");
    await app.restart({ url });
    expect(screen.getByLabelText("Services you offer")).toHaveDisplayValue(PROFILE.servicesOffered);
});

describe("Profile setup", () => {
    async function startSetup() {
        server.db.sessions.set("a-token", "maya@example.com");
        const app = await openApp(server, { as: { token: "a-token" } });
        await fill("Your name", "Maya");
        await fill("Business name", "Larkspur Flowers");
        await choose("Shop");
        return app;
    }

    test("saves only once the home question is answered", async () => {
        const app = await startSetup();
        await press("Use my location");
        await press("Save");
        expect(screen.getByText("Say whether this is your home.")).toBeOnTheScreen();
        expect(saved()).toBeUndefined();

        await choose("Yes, it's my home");
        expect(screen.getByText(/left out of Businesses nearby.*List my business/)).toBeOnTheScreen();
        await press("Save");
        const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
        expect(saved()).toMatchObject({
            lat: PROFILE.lat,
            lng: PROFILE.lng,
            atHome: true,
            radiusKm: 3,
            timeZone,
        });
        expect(app.pathname()).toBe("/");
    });

    test("keeps its answers through a restart", async () => {
        const app = await startSetup();
        await passTime(2000);
        await app.restart();
        expect(screen.getByLabelText("Business name")).toHaveDisplayValue("Larkspur Flowers");
        expect(screen.getByRole("radio", { name: "Shop" })).toBeChecked();
    });

    test("offers the phone's settings when location is refused for good", async () => {
        const { services } = await startSetup();
        services.location.locate.mockResolvedValue({ failure: "refusedForGood" });
        await press("Use my location");
        await press("Open settings");
        expect(services.location.openSettings).toHaveBeenCalled();
        await press("Save");
        expect(screen.getByText("Choose a location.")).toBeOnTheScreen();
    });
});

describe("Settings", () => {
    const FROM_ANOTHER_PHONE = { displayName: "Ada L", lat: 51.5, lng: -2.5, atHome: true };

    test("a new radius, even from an old draft, leaves a move made on another phone", async () => {
        const url = "/screens/location";
        const app = await openAsMember(url);
        await choose("10 km");
        Object.assign(saved(), FROM_ANOTHER_PHONE);
        await app.restart({ url });
        await press("Save");
        expect(saved()).toMatchObject({ ...FROM_ANOTHER_PHONE, radiusKm: 10 });
    });

    test("a new location asks the home question again", async () => {
        await openAsMember("/screens/location");
        expect(screen.getByRole("radio", { name: "No" })).toBeChecked();
        await press("Use my location");
        expect(screen.getByRole("radio", { name: "No" })).not.toBeChecked();
    });

    test("an edit survives Back and a failed save, and the card opens the public page", async () => {
        const app = await openAsMember("/profile");
        await press("Edit profile");
        await fill("Business name", "The Corner");
        await press("Back");
        await press("Keep editing");
        const recover = server.reply("PATCH /members/me", apiError("unavailable"));
        await press("Save");
        recover();
        await press("Retry");
        expect(saved().businessName).toBe("The Corner");
        expect(app.pathname()).toBe("/profile");

        await press(/See it as neighbours do/);
        expect(app.pathname()).toBe(`/business/${saved().id}`);
    });

    test("a toggle that could not be saved moves back, and Retry changes it alone", async () => {
        await openAsMember("/screens/notifications");
        const recover = server.reply("PATCH /members/me", apiError("unavailable"));
        await toggle("Messages");
        expect(screen.getByRole("switch", { name: "Messages" })).toBeChecked();
        recover();
        Object.assign(saved(), FROM_ANOTHER_PHONE);
        await press("Retry");
        expect(saved().notifyPrefs).toMatchObject({ responses: true, messages: false, nearbyHelp: true });
        expect(saved()).toMatchObject(FROM_ANOTHER_PHONE);
    });

    test("signing out counts what would be lost", async () => {
        const ada = server.addMember();
        const chat = server.addMember().respond(ada.post());
        const app = await openApp(server, { as: ada, url: `/chat/${chat.id}` });
        await app.setOnline(false);
        await fill("Message", "On my way");
        await press(/^Send/);
        await fill("Message", "Half a thou");
        await passTime(2000);
        const restarted = await app.restart({ url: "/profile" });

        await press("Sign out");
        expect(
            screen.getByText("1 unsent message and 1 draft on this phone will be lost."),
        ).toBeOnTheScreen();
        await pressLast("Sign out");
        expect(restarted.pathname()).toBe("/welcome");
    });
});
