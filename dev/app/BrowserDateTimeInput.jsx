import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

const MODES = {
    date: { type: "date", pattern: "yyyy-MM-dd" },
    datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm" },
};

const STYLE = {
    height: 52,
    padding: "0 16px",
    background: "none",
    color: "var(--ink)",
    colorScheme: "light dark",
    font: "16px SpaceGrotesk_400Regular",
};

/** Stands in for the phone's date picker with the browser's own. */
export function BrowserDateTimeInput({ label, mode, value, onChange, minimumDate, maximumDate }) {
    const { type, pattern } = MODES[mode];
    const toText = (instant) => (instant ? lightFormat(instant, pattern) : "");

    function handleChange({ target }) {
        const instant = parseISO(target.value);
        onChange(Number.isNaN(instant.getTime()) ? null : instant);
    }

    return (
        <input
            type={type}
            aria-label={label}
            value={toText(value)}
            min={toText(minimumDate)}
            max={toText(maximumDate)}
            onChange={handleChange}
            style={STYLE}
        />
    );
}
