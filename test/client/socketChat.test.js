import { HOUR, SECOND } from "@goodturn/rules/time";
import { createSocketChat } from "../../services/socketChat";

let chat, sockets, heard;

const latest = () => sockets.at(-1);
const pong = () => latest().onmessage({ data: '{"type":"pong"}' });

function waitAfterFailure() {
    const failedAt = Date.now();
    latest().onerror({});
    latest().onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - failedAt;
}

beforeEach(() => {
    jest.useFakeTimers();
    [sockets, heard] = [[], []];
    chat = createSocketChat({
        serverUrl: "https://goodturn.example",
        openSocket(url, token) {
            sockets.push({ url, token, send: jest.fn(), close: jest.fn() });
            return latest();
        },
    });
    ["open", "close", "lapse"].forEach((event) => chat.on(event, () => heard.push(event)));
    chat.connect("secret");
});

afterEach(() => jest.restoreAllMocks());

test("dials the encrypted address, with no token in it", () => {
    expect(sockets).toMatchObject([{ url: "wss://goodturn.example/ws", token: "secret" }]);
});

test.each([
    [0, [500, 1000, 2000, 4000, 8000, 15000, 15000]],
    [1, [1000, 2000, 4000, 8000, 16000, 30000, 30000]],
])("backs off, with a jitter of %d, until the server answers", (jitter, waits) => {
    const random = jest.spyOn(Math, "random").mockReturnValue(jitter);
    const waited = waits.map(waitAfterFailure);
    latest().onopen();
    pong();
    waited.push(waitAfterFailure());
    random.mockRestore();

    expect(waited).toEqual([...waits, waits[0]]);
});

test("waking skips the backoff, and never opens a second link", () => {
    latest().onclose({ code: 1006 });
    chat.wake();
    chat.wake();
    jest.advanceTimersByTime(5 * SECOND);
    expect(sockets).toHaveLength(2);
});

test("keeps a link that answers its pings, and drops one that stops", () => {
    latest().onopen();
    for (let round = 0; round < 5; round++) {
        pong();
        jest.advanceTimersByTime(25 * SECOND);
    }
    expect(latest().send).toHaveBeenCalledTimes(6);
    expect(heard).toEqual(["open"]);

    jest.advanceTimersByTime(9 * SECOND);
    expect(heard).toEqual(["open", "close"]);
    expect(sockets).toHaveLength(2);
});

test("gives up on a handshake that hangs", () => {
    jest.advanceTimersByTime(16 * SECOND);
    expect(sockets[0].close).toHaveBeenCalled();
    expect(sockets).toHaveLength(2);
});

test("stops for good when the server ends the session", () => {
    latest().onopen();
    latest().onclose({ code: 4401 });
    chat.wake();
    jest.advanceTimersByTime(HOUR);
    expect(heard).toEqual(["open", "close", "lapse"]);
    expect(sockets).toHaveLength(1);
});
