/** Runs with real time, from wherever a test has moved it. `freeze` stops it, which makes timestamps equal. */
export function createMovableClock() {
    let offset = 0;
    let frozenAt = null;
    const base = () => frozenAt ?? Date.now();

    return {
        now: () => new Date(base() + offset),
        advance: (milliseconds) => void (offset += milliseconds),
        moveTo: (instant) => void (offset = new Date(instant) - base()),
        freeze: () => void (frozenAt = Date.now()),
        reset() {
            offset = 0;
            frozenAt = null;
        },
    };
}
