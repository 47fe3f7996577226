import { EmptyState, FailedState, LoadingState } from "./States";

/** Stands in for a record that is awaited, out of reach or gone. The other props are the EmptyState for "gone". */
export function AbsentRecord({ error, onRetry, skeleton = <LoadingState count={2} />, ...gone }) {
    if (!error) return skeleton;
    if (error.isTemporary) return <FailedState message={error.message} onRetry={onRetry} />;
    return <EmptyState tone="grey" {...gone} />;
}
