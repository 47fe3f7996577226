import { hasPassed } from "@goodturn/rules/time";
import { compareAsc } from "date-fns/compareAsc";
import { awaitsOwnAnswer, nameOthers } from "../utils/ringWording";
import { keepLeftToRight } from "../utils/textDirection";
import { useNow } from "./useNow";
import { usePagedList } from "./usePagedList";

const chatTask = ({ id, kind, endsAt, businessName, title, responseId }) => ({
    id,
    kind,
    endsAt,
    detail: `${keepLeftToRight(businessName)} · ${title}`,
    href: `/chat/${responseId}`,
});

const ringTask = (ring) => ({
    id: ring.id,
    kind: "ring",
    endsAt: ring.expiresAt,
    detail: nameOthers(ring),
    href: `/ring/${ring.id}`,
});

/** What cannot go on until the member answers. Whatever lapses soonest comes first. */
export function useWaitingTasks() {
    const inChats = usePagedList("/members/me/waiting").items;
    const rings = usePagedList("/rings").items;
    const now = useNow(inChats.flatMap(({ endsAt }) => endsAt ?? []));

    const tasks = [
        ...inChats.map(chatTask),
        ...rings.filter((ring) => awaitsOwnAnswer(ring, now)).map(ringTask),
    ];
    const dated = tasks.filter(({ endsAt }) => endsAt && !hasPassed(endsAt, now));
    dated.sort((one, other) => compareAsc(one.endsAt, other.endsAt));
    return [...dated, ...tasks.filter(({ endsAt }) => !endsAt)];
}
