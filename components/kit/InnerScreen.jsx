import { InnerHeader } from "./InnerHeader";
import { Screen } from "./Screen";
import { ScrollBody } from "./ScrollBody";

/** The usual form or detail page: a back tile and heading, a scrolling body, and the main action in `footer`. */
export function InnerScreen({ label, title, fallback, actions, footer, children, ...body }) {
    return (
        <Screen footer={footer}>
            <InnerHeader label={label} title={title} fallback={fallback}>
                {actions}
            </InnerHeader>
            <ScrollBody {...body}>{children}</ScrollBody>
        </Screen>
    );
}
