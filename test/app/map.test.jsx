import { DAY, later, SECOND } from "@goodturn/rules/time";
import { fireEvent, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { Circle } from "react-native-maps";
import { GoogleMapSurface } from "../../services/GoogleMapSurface";
import { findMapSurface } from "../../services/phoneMap";
import { apiError, createMemoryServer, openApp, passTime } from "../support/app/openApp";
import { phoneMap } from "../support/app/phoneMap";
import { PROFILE } from "../support/memory/neighbours";

let server, ada, posts;

beforeEach(() => {
    server = createMemoryServer();
    ada = server.addMember();
    const [baker, florist] = [0.009, 0.01].map((north) => server.addMember({ lat: PROFILE.lat + north }));
    posts = [
        baker.post({ title: "Flour bins" }),
        baker.post({ title: "Baskets" }),
        florist.post({ title: "Flowers" }),
    ];
    server.reply("GET /map/pins", () => ({ items: posts, hasMore: false }));
});

async function press(label) {
    fireEvent.press(await screen.findByLabelText(label));
    await passTime(100);
}

async function openMap() {
    const app = await openApp(server, { as: ada, services: { MapSurface: GoogleMapSurface } });
    await press("Show map");
    fireEvent(screen.getByTestId("nearby-map"), "layout", {
        nativeEvent: { layout: { width: 350, height: 600 } },
    });
    fireEvent(
        phoneMap().find(({ props }) => props.onMapReady),
        "mapReady",
    );
    return app;
}

test("a build with no key for this platform offers only the list", async () => {
    const surfaceWith = (hasMapsKey) => {
        Constants.expoConfig.extra = { hasMapsKey };
        return findMapSurface();
    };
    expect(surfaceWith({ [Platform.OS]: true })).toBe(GoogleMapSurface);

    await openApp(server, {
        as: ada,
        services: { MapSurface: surfaceWith({ ios: true, android: true, [Platform.OS]: false }) },
    });
    expect(screen.getByText("Flowers")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Show map")).toBeNull();
});

test("a group zooms in, and every post at one spot can be opened", async () => {
    const app = await openMap();
    expect(phoneMap().props.provider).toBe("google");
    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
        center: { latitude: PROFILE.lat },
        radius: 3000,
    });

    await press(/^3 posts.*Zoom in/);
    expect(screen.getByLabelText("Swap post, about 1.1 km away")).toBeOnTheScreen();
    await press(/^2 posts at one spot/);
    expect(screen.getByText("Flour bins")).toBeOnTheScreen();

    // A press on a marker can reach the map as well.
    fireEvent.press(phoneMap(), { nativeEvent: { action: "marker-press" } });
    await press("Next post");
    fireEvent.press(screen.getByText("Baskets"));
    await passTime(100);
    expect(app.pathname()).toBe(`/post/${posts[1].id}`);
});

test("a pin's card says that help is urgent", async () => {
    const neededBy = later(new Date(), DAY).toISOString();
    posts = [server.addMember().post({ type: "help", urgency: "urgent", neededBy })];
    await openMap();
    await press(/^Help post/);
    expect(screen.getByText("Urgent")).toBeOnTheScreen();
});

test("a pin leaves when its post expires, and a full map says that it shows only the newest", async () => {
    const lasting = (post, span) => ({ ...post, expiresAt: later(new Date(), span).toISOString() });
    server.reply("GET /map/pins", {
        items: [lasting(posts[0], 20 * SECOND), lasting(posts[2], DAY)],
        hasMore: true,
    });
    await openMap();
    expect(screen.getByText("The newest 2 posts within 3 km")).toBeOnTheScreen();
    await passTime(20 * SECOND);
    expect(screen.getByLabelText(/^Swap post/)).toBeOnTheScreen();
});

test("when the pins cannot be read, the list's posts stand in", async () => {
    server.reply("GET /map/pins", apiError("unavailable"));
    await openMap();
    expect(screen.getByLabelText(/^3 posts.*Zoom in/)).toBeOnTheScreen();
});
