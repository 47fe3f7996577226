import { act, renderHook } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { ServicesProvider } from "../../../context/ServicesContext";
import { useSession } from "../../../hooks/useSession";
import { createSessionStore } from "../../../stores/session";
import { createMemoryClients } from "../memory/clients";
import { createFakePhone } from "./fakePhone";
import { createScreenServices } from "./screenServices";

export { apiError } from "../memory/refusals";
export { createMemoryServer } from "../memory/server";

const FRAME = 50;

/** Lets this much fake time go by, and all that it sets off. */
export const passTime = (milliseconds = FRAME) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

async function signInBeforehand(server, phone, member) {
    const clients = createMemoryClients(server);
    const session = createSessionStore({ ...phone.services, ...clients });
    await session.actions.signInWith(member.token);
    session.stop();
}

async function preparePhone(server, { as: member, phone = createFakePhone(), services: own }) {
    if (member) await signInBeforehand(server, phone, member);
    const clients = createMemoryClients(server, phone.line);
    const added = typeof own === "function" ? own(clients) : own;
    const services = { ...phone.services, ...clients, ...createScreenServices(), ...added };
    const wrapper = ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>;
    return { phone, services, wrapper };
}

const OnceSignedIn = ({ children }) => useSession().status === "signedIn" && children;

/** Runs a hook as a signed-in screen would, and returns `{current}`. It takes the options of `openApp`. */
export async function openHook(server, useSubject, options) {
    jest.useFakeTimers();
    const { wrapper } = await preparePhone(server, options);
    const { result } = renderHook(useSubject, {
        wrapper: ({ children }) => wrapper({ children: <OnceSignedIn>{children}</OnceSignedIn> }),
    });
    await passTime();
    await passTime();
    return result;
}

/**
 * Renders the app's real routes on the in-memory server, under fake timers.
 *
 *     const server = createMemoryServer();
 *     const [ada, ben] = [server.addMember(), server.addMember({ businessName: "Ben's Bikes" })];
 *     const response = ben.respond(ada.post({ type: "share" }));
 *     const app = await openApp(server, { as: ada, url: `/chat/${response.id}` });
 *
 * `services` adds to or replaces the fake ones. It may be a function of `{api, chat}`.
 */
export async function openApp(server, options = {}) {
    const { phone, services, wrapper } = await preparePhone(server, options);
    const rendered = renderRouter("./app", { initialUrl: options.url, wrapper });
    // Once for the session to be restored, and once for the first screen's lists.
    await passTime();
    await passTime();

    async function change(effect) {
        const result = await act(async () => effect());
        await passTime();
        return result;
    }

    return {
        services,
        phone,
        pathname: rendered.getPathname,
        setOnline: (isOnline) => change(() => phone.setOnline(isOnline)),
        /** Runs what another member or the server does, and lets the app hear of it. */
        meanwhile: change,
        /** Kills the app and starts it again on the same phone. */
        restart({ url: nextUrl } = {}) {
            rendered.unmount();
            return openApp(server, { url: nextUrl, phone, services: options.services });
        },
    };
}
