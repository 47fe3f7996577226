import { Button } from "../kit";
import { AppTheme } from "./AppTheme";
import { DeadEnd } from "./DeadEnd";

/** Replaces the whole layout when a screen throws, so it brings its own theme. */
export function CrashPage({ retry }) {
    return (
        <AppTheme>
            <DeadEnd
                icon="construct-outline"
                label="Our fault"
                title="Something went wrong"
                message="Your drafts and unsent messages are still on this phone."
            >
                <Button icon="refresh" label="Try again" onPress={retry} />
            </DeadEnd>
        </AppTheme>
    );
}
