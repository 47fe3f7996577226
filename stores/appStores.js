import { createStore } from "zustand";
import { unsubscribeAll } from "../utils/emitter";
import { createSessionStore } from "./session";

/** The app's whole state, with no screen attached. `start` returns the function that stops it. */
export function createAppStores(services) {
    const { chat, connectivity } = services;
    const session = createSessionStore(services);
    const network = createStore(() => ({ isOffline: false }));

    function resume() {
        chat.wake();
        session.getState().account.catchUp();
        session.tidyUp();
    }

    function handleConnectivity(isOnline) {
        const wasOffline = network.getState().isOffline;
        network.setState({ isOffline: !isOnline });
        if (isOnline && wasOffline) resume();
        // A link that was up a moment ago is probably dead now, and a ping finds out.
        if (!isOnline && !wasOffline) chat.wake();
    }

    function start() {
        session.restore().then(session.tidyUp);
        return unsubscribeAll([
            connectivity.onChange(handleConnectivity),
            connectivity.onForeground(connectivity.recheck),
            connectivity.onForeground(resume),
            // The link is often the first to learn that the server has gone or come back.
            chat.on("open", () => network.getState().isOffline && connectivity.recheck()),
            chat.on("close", () => !network.getState().isOffline && connectivity.recheck()),
            session.stop,
        ]);
    }

    return { session, network, start };
}
