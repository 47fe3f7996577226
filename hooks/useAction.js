import { useRef, useState } from "react";
import { unstable_serialize as serialize } from "swr";
import { useServices } from "../context/ServicesContext";
import { useAccount, useStores } from "../context/StoresContext";
import { asApiError, signedOut } from "../utils/apiError";
import { EVERYTHING } from "../utils/paths";

/**
 * The one way to do a write.
 *
 *     const close = useAction((send, post) => send("PATCH", `/posts/${post.id}`, { action: "close" }));
 *     const { ok, result, error } = await close.run(post);
 *
 * `run` never rejects. A repeat of a run that is under way joins it, and a different one waits its turn.
 * It resolves as soon as the server has answered; `isBusy` lasts until the screens have caught up.
 * They all do, unless `changes` lists the paths affected. Until then, `busyWith` is what `run` was given.
 */
export function useAction(perform, { changes = EVERYTHING } = {}) {
    const { api, newId } = useServices();
    const { session } = useStores();
    const account = useAccount();
    const { reads } = account;
    const [runsUnderWay, setRunsUnderWay] = useState(0);
    const [lastInput, setLastInput] = useState(null);
    const [error, setError] = useState(null);
    const runs = useRef(new Map());
    const unansweredKeys = useRef(new Map());

    // A write can outlast its session. It must neither go on as the next member, nor hand them its reply.
    function stopIfSignedOut() {
        if (session.getState().account !== account) throw signedOut();
    }

    /** A create keeps its Idempotency-Key until the server has answered it, so Retry cannot make two. */
    async function send(method, path, body, options) {
        stopIfSignedOut();
        const keys = unansweredKeys.current;
        const create = serialize([path, body]);
        if (method === "POST" && !keys.has(create)) keys.set(create, newId());
        const idempotencyKey = options?.idempotencyKey ?? (method === "POST" ? keys.get(create) : undefined);
        const reply = await api
            .request(method, path, { ...options, body, idempotencyKey })
            .catch((failure) => {
                if (!failure.isTemporary) keys.delete(create);
                throw failure;
            });
        keys.delete(create);
        stopIfSignedOut();
        reads.learn(method, path, reply);
        return reply;
    }

    async function attempt(args, earlierRuns) {
        setRunsUnderWay((count) => count + 1);
        setLastInput(args[0]);
        setError(null);
        const outcome = await Promise.all(earlierRuns)
            .then(() => perform(send, ...args))
            .then(
                (result) => ({ ok: true, result, error: null }),
                (failure) => ({ ok: false, error: asApiError(failure) }),
            );
        setError(outcome.error);

        // A refusal by a rule means that the screen which offered the action was out of date.
        const isOutOfDate = outcome.ok || outcome.error.isGone || outcome.error.status === 409;
        reads.markStale(isOutOfDate ? changes : []).then(() => setRunsUnderWay((count) => count - 1));
        return outcome;
    }

    function run(...args) {
        const underWay = runs.current;
        const key = serialize(args);
        if (!underWay.has(key)) {
            const running = attempt(args, [...underWay.values()]).finally(() => underWay.delete(key));
            underWay.set(key, running);
        }
        return underWay.get(key);
    }

    const isBusy = runsUnderWay > 0;
    return { run, isBusy, busyWith: isBusy ? lastInput : null, error, reset: () => setError(null) };
}
