import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

/** Online means that our own server answers. Left to its defaults, NetInfo would ask Google. */
export function createConnectivity({ serverUrl }) {
    NetInfo.configure({
        reachabilityUrl: `${serverUrl}/health`,
        reachabilityTest: async (reply) => reply.ok,
        useNativeReachability: false,
    });

    return {
        // Either is null until it is known, which is no reason to say "Offline".
        onChange: (listener) =>
            NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
                listener(isConnected !== false && isInternetReachable !== false),
            ),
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
