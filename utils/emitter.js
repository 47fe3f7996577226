export function createEmitter() {
    const subscriptions = new Set();
    return {
        on(event, listener) {
            const subscription = { event, listener };
            subscriptions.add(subscription);
            return () => void subscriptions.delete(subscription);
        },
        /** Returns what the listeners returned, so that a caller can wait for them. */
        emit: (event, detail) =>
            [...subscriptions].filter((each) => each.event === event).map(({ listener }) => listener(detail)),
    };
}

/** One function that ends several subscriptions. */
export const unsubscribeAll = (subscriptions) => () => subscriptions.forEach((unsubscribe) => unsubscribe());
