import { whyNotContribute } from "@goodturn/rules/refusals";
import { useIsOffline } from "./useIsOffline";
import { useMember } from "./useMember";

/** Why the member cannot do this ("post", "respond") just now, as a sentence, or undefined. */
export function useWhyNotWrite(verb) {
    const member = useMember();
    const isOffline = useIsOffline();
    return (
        whyNotContribute(member)?.message ??
        (isOffline ? `You can ${verb} once you're back online.` : undefined)
    );
}
