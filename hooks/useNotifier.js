import { usePathname, useRouter } from "expo-router";
import { useEffect } from "react";
import { useServices } from "../context/ServicesContext";
import { showToast } from "../utils/toast";
import { useMember } from "./useMember";

/** Shows what the Notifier receives, if the entry point handed one in. */
export function useNotifier() {
    const { notifier } = useServices();
    const { notifyPrefs } = useMember();
    const pathname = usePathname();
    const router = useRouter();

    useEffect(() => {
        notifier?.register();
    }, [notifier]);

    useEffect(
        () =>
            notifier?.onReceive(({ topic, title, body, href }) => {
                if (!notifyPrefs[topic] || href === pathname) return;
                const onPress = () => router.push(href);
                showToast({ title, message: body, tone: "purple", icon: "notifications", onPress });
            }),
        [notifier, notifyPrefs, pathname, router],
    );
}
