import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { createEmitter, unsubscribeAll } from "../utils/emitter";

/** Online means that our own server answers. Left to its defaults, NetInfo would ask Google. */
export function createConnectivity({ serverUrl }) {
    const checks = createEmitter();

    NetInfo.configure({
        reachabilityUrl: `${serverUrl}/health`,
        useNativeReachability: false,
        async reachabilityTest({ ok }) {
            checks.emit("answered", ok);
            return ok;
        },
    });

    return {
        // Good news is taken only from the check itself. NetInfo's state reads "unknown" during each recheck,
        // and on Android it carries the system's opinion even when told not to use it.
        onChange: (listener) =>
            unsubscribeAll([
                checks.on("answered", listener),
                NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
                    if (isConnected === false || isInternetReachable === false) listener(false);
                }),
            ]),
        onForeground(listener) {
            const subscription = AppState.addEventListener(
                "change",
                (state) => state === "active" && listener(),
            );
            return () => subscription.remove();
        },
        recheck: () => void NetInfo.refresh(),
    };
}
