import { hasToggleOn } from "@goodturn/rules/notices";
import { usePathname, useRouter } from "expo-router";
import { useEffect } from "react";
import { useServices } from "../context/ServicesContext";
import { showToast } from "../utils/toast";
import { useMember } from "./useMember";

/** Shows what the Notifier receives, if the entry point handed one in. */
export function useNotifier() {
    const { notifier } = useServices();
    const member = useMember();
    const pathname = usePathname();
    const router = useRouter();

    useEffect(() => {
        notifier?.register();
    }, [notifier]);

    useEffect(
        () =>
            notifier?.onReceive(({ topic, title, body, href }) => {
                if (!hasToggleOn(member, topic) || href === pathname) return;
                const onPress = () => router.push(href);
                showToast({ title, message: body, tone: "purple", icon: "notifications", onPress });
            }),
        [notifier, member, pathname, router],
    );
}
