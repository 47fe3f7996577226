import { SECOND } from "@goodturn/rules/time";
import { useEffect, useState } from "react";
import { useServices } from "../context/ServicesContext";

const TICK = 30 * SECOND;

/** The time, renewed every half minute, on return to the app, and as each of `deadlines` passes. */
export function useNow(deadlines = []) {
    const { connectivity } = useServices();
    const [now, setNow] = useState(() => new Date());
    const nextTick = deadlines
        .map((deadline) => new Date(deadline).getTime())
        .reduce((soonest, time) => (time > now && time < soonest ? time : soonest), now.getTime() + TICK);

    useEffect(() => {
        const timer = setTimeout(() => setNow(new Date()), Math.min(TICK, nextTick - Date.now()));
        return () => clearTimeout(timer);
    }, [now, nextTick]);

    useEffect(() => connectivity.onForeground(() => setNow(new Date())), [connectivity]);

    return now;
}
