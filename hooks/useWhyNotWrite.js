import { whyNotContribute } from "@goodturn/rules/refusals";
import { useIsOffline } from "./useIsOffline";
import { useMember } from "./useMember";

/** For what even a suspended member may do ("export"): a sentence while offline, or undefined. */
export const useWhyNotNow = (verb) =>
    useIsOffline() ? `You can ${verb} once you're back online.` : undefined;

/** Why the member cannot do this ("post", "respond") just now, as a sentence, or undefined. */
export function useWhyNotWrite(verb) {
    const member = useMember();
    const whyNotNow = useWhyNotNow(verb);
    return whyNotContribute(member)?.message ?? whyNotNow;
}
