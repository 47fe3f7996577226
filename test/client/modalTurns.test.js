import { createModalTurns } from "../../stores/modalTurns";

const LONGEST_EXIT = 600;

let turns;
const shown = () => turns.getState().shownIds;

beforeEach(() => {
    jest.useFakeTimers();
    turns = createModalTurns({ longestExit: LONGEST_EXIT });
});

test("a modal asked for while another leaves waits until that has gone", () => {
    turns.request("sheet")();
    turns.request("dialog");
    expect(shown()).toEqual([]);
    turns.markGone("sheet");
    expect(shown()).toEqual(["dialog"]);
});

test("a sheet and the dialog over it, closed together, leave from the top", () => {
    const closers = [turns.request("sheet"), turns.request("dialog")];
    expect(shown()).toEqual(["sheet", "dialog"]);
    closers.forEach((close) => close());
    expect(shown()).toEqual(["sheet"]);
    turns.markGone("dialog");
    expect(shown()).toEqual([]);
});

test("an answer waits until its dialog has gone", () => {
    const reply = jest.fn();
    turns.request("dialog")();
    turns.whenNoneLeaving(reply);
    expect(reply).not.toHaveBeenCalled();
    turns.markGone("dialog");
    expect(reply).toHaveBeenCalledTimes(1);
});

test("one that never says it has gone holds up the next only briefly", () => {
    turns.request("viewer")();
    turns.request("sheet");
    jest.advanceTimersByTime(LONGEST_EXIT);
    expect(shown()).toEqual(["sheet"]);
});

test("where the system needs no wait, there is none", () => {
    turns = createModalTurns({ longestExit: 0 });
    turns.request("sheet")();
    turns.request("dialog");
    expect(shown()).toEqual(["dialog"]);
});
