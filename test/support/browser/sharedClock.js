import { MINUTE } from "@goodturn/rules/time";

/** One time for the server and every phone. A phone keeps its real clock until a test moves or stops this one. */
export function createSharedClock(browser, serverClock) {
    let isMoved = false;
    let isStopped = false;

    async function setPhone({ clock }) {
        if (isStopped) await clock.setFixedTime(serverClock.now());
        else if (isMoved) await clock.setSystemTime(serverClock.now());
    }

    function advance(milliseconds) {
        isMoved = true;
        serverClock.advance(milliseconds);
        return Promise.all(browser.contexts().map(setPhone));
    }

    function stopOnTheMinute() {
        isStopped = true;
        serverClock.freeze();
        return advance(MINUTE - (serverClock.now() % MINUTE));
    }

    return { now: serverClock.now, advance, stopOnTheMinute, setPhone };
}
