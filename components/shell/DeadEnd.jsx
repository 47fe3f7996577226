import { Heading, IconTile, Screen, ScrollBody, Text } from "../kit";

/** A whole page that says why there is nothing to show. `children` are the ways out. */
export function DeadEnd({ icon, label, title, message, children }) {
    return (
        <Screen>
            <ScrollBody className="justify-center gap-6">
                <IconTile icon={icon} size={72} />
                <Heading label={label} title={title} variant="display" />
                <Text tone="muted">{message}</Text>
                {children}
            </ScrollBody>
        </Screen>
    );
}
