import { setTimeout as realPause } from "node:timers/promises";
import { openNodeSocket } from "./realServer";

const STEP = 500;
const ANSWERS = ["ack", "error", "pong"];

/**
 * Real sockets and requests to the real server, with faults on demand and time under control.
 *
 * The apps' timers and the server's clock move together, and only while the server owes no answer.
 * So timeouts and backoffs keep their real lengths yet take no time, and a slow machine causes none.
 *
 * `network.fateOf(frame, direction)` may say "lose" (that frame), "cut" (the link) or "stall" (the link, silently).
 */
export function createNetwork(server) {
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
    const links = new Set();
    let requestsUnderWay = 0;

    function openSocket(url, token) {
        const real = openNodeSocket(url, token);
        const link = { answersOwed: 1, isStalled: false };
        links.add(link);

        function carry(data, direction, deliver) {
            const fate = link.isStalled ? "lose" : network.fateOf(JSON.parse(data), direction);
            if (fate === "cut") real.terminate();
            if (fate === "cut" || fate === "stall") link.isStalled = true;
            if (!fate) deliver();
        }

        const socket = {
            close: () => real.terminate(),
            send: (data) =>
                carry(data, "up", () => {
                    link.answersOwed += 1;
                    real.send(data);
                }),
        };
        real.onopen = () => {
            link.answersOwed -= 1;
            socket.onopen();
        };
        real.onmessage = ({ data }) => {
            if (ANSWERS.includes(JSON.parse(data).type)) link.answersOwed -= 1;
            carry(data, "down", () => socket.onmessage({ data }));
        };
        real.onerror = (event) => socket.onerror(event);
        real.onclose = (event) => {
            links.delete(link);
            socket.onclose(event);
        };
        return socket;
    }

    function createClients(phone) {
        const { api, chat } = server.createClients((url, token) => {
            const socket = openSocket(url, token);
            phone.services.connectivity.onChange((isOnline) => isOnline || socket.close());
            if (network.refusesSockets) socket.close();
            return socket;
        });
        function request(...call) {
            requestsUnderWay += 1;
            return api.request(...call).finally(() => (requestsUnderWay -= 1));
        }
        return { api: { ...api, request }, chat };
    }

    async function runUntil(isDone) {
        while (!isDone()) {
            await realPause(1);
            const isQuiet =
                requestsUnderWay === 0 && [...links].every(({ answersOwed }) => answersOwed === 0);
            if (!isQuiet || isDone()) continue;
            await server.advanceClock(STEP);
            await jest.advanceTimersByTimeAsync(STEP);
        }
    }

    const network = { fateOf: () => null, refusesSockets: false, createClients, runUntil };
    return network;
}
