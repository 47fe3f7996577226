// Every colour of the app. Each key is also a Tailwind colour: `bg-panel`, `text-muted`, `border-green-edge`.

const GROUNDS = {
    light: {
        page: "#ffffff",
        card: "#ffffff",
        panel: "#f8fafc",
        track: "#eef2f7",
        line: "#e2e8f0",
        ink: "#0f172a",
        muted: "#64748b",
    },
    dark: {
        page: "#0a0a0a",
        card: "#111111",
        panel: "#111111",
        track: "#1a1f29",
        line: "#1e293b",
        ink: "#ffffff",
        muted: "#94a3b8",
    },
};

const FIXED = { white: "#ffffff", black: "#000000", scrim: "#00000099", shadow: "#0000002e" };

// `fill` goes under white text; `light` and `dark` are the hue as text in each scheme; tints come from `wash`.
const HUES = {
    blue: { fill: "#2563eb", light: "#2563eb", dark: "#60a5fa", wash: "#3b82f6" },
    purple: { fill: "#9333ea", light: "#7e22ce", dark: "#c084fc", wash: "#a855f7" },
    green: { fill: "#047857", light: "#047857", dark: "#34d399", wash: "#10b981" },
    amber: { fill: "#b45309", light: "#a84d08", dark: "#fbbf24", wash: "#f59e0b" },
    orange: { fill: "#c2410c", light: "#c2410c", dark: "#f97316", wash: "#f97316" },
    red: { fill: "#dc2626", light: "#b91c1c", dark: "#f87171", wash: "#ef4444" },
    grey: { fill: "#64748b", light: "#475569", dark: "#94a3b8", wash: "#64748b" },
};

export const TONES = ["accent", ...Object.keys(HUES)];

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));

// Tints are opaque, so text on them keeps its contrast whatever lies beneath.
function mix(colour, ground, share) {
    const beneath = channels(ground);
    const mixed = channels(colour).map((value, i) => Math.round(value * share + beneath[i] * (1 - share)));
    return `#${mixed.map((value) => value.toString(16).padStart(2, "0")).join("")}`;
}

/** The colours for a scheme. The accent is blue, and orange while offline. */
export function createPalette(scheme, { isOffline = false } = {}) {
    const grounds = GROUNDS[scheme];
    const hues = { ...HUES, accent: isOffline ? HUES.orange : HUES.blue };
    const tones = Object.entries(hues).flatMap(([tone, hue]) => [
        [tone, hue[scheme]],
        [`${tone}-fill`, hue.fill],
        [`${tone}-tint`, mix(hue.wash, grounds.card, 0.1)],
        [`${tone}-edge`, mix(hue.wash, grounds.card, 0.25)],
    ]);
    return { ...FIXED, ...grounds, ...Object.fromEntries(tones) };
}
