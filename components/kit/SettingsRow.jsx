import { Switch, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { useIsCramped } from "../../hooks/useIsCramped";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Panel } from "./Panel";
import { Spinner } from "./Spinner";
import { Text } from "./Text";

const ROW = "min-h-16 flex-row flex-wrap content-center items-center gap-3";

function RowWords({ icon, tone, label, detail }) {
    const isCramped = useIsCramped();
    return (
        <>
            <IconTile icon={icon} tone={tone} />
            <View className={isCramped ? "shrink grow basis-3/4" : "flex-1"}>
                <Text variant="strong" tone={tone === "red" ? "red" : "ink"}>
                    {label}
                </Text>
                {detail ? (
                    <Text variant="small" tone="muted">
                        {detail}
                    </Text>
                ) : null}
            </View>
        </>
    );
}

/** With `onPress` the row is a button with a chevron; without, `children` end it. */
export function SettingsRow({ onPress, isBusy = false, children, ...words }) {
    if (!onPress) {
        return (
            <Panel className={ROW}>
                <RowWords {...words} />
                {children}
            </Panel>
        );
    }
    return (
        <Panel
            aria-label={words.label}
            aria-busy={isBusy}
            accessibilityHint={words.detail}
            disabled={isBusy}
            onPress={onPress}
            className={ROW}
        >
            <RowWords {...words} />
            {children}
            {isBusy ? <Spinner aria-hidden /> : <Icon name="chevron-forward" tone="muted" />}
        </Panel>
    );
}

/** The whole row is the switch. The system's own, at its end, only shows the state. */
export function SwitchRow({ value, onChange, ...words }) {
    const palette = usePalette();
    return (
        <Panel
            role="switch"
            aria-label={words.label}
            aria-checked={Boolean(value)}
            accessibilityHint={words.detail}
            onPress={() => onChange(!value)}
            className={ROW}
        >
            <RowWords {...words} />
            <View aria-hidden inert className="pointer-events-none">
                <Switch
                    value={value}
                    trackColor={{ false: palette["grey-edge"], true: palette["accent-fill"] }}
                    thumbColor={palette.white}
                    activeThumbColor={palette.white}
                />
            </View>
        </Panel>
    );
}
