// The app's colours and type, for the mail and web pages that the server writes.

export const LIGHT = {
    page: "#f8fafc",
    card: "#ffffff",
    line: "#e2e8f0",
    ink: "#0f172a",
    muted: "#64748b",
    accent: "#2563eb",
    danger: "#b91c1c",
};

export const DARK = {
    page: "#0a0a0a",
    card: "#111111",
    line: "#1e293b",
    ink: "#ffffff",
    muted: "#94a3b8",
    accent: "#60a5fa",
    danger: "#f87171",
};

// Unquoted, so that the list passes unchanged through the template's escaping.
export const TYPEFACES = "Space Grotesk, -apple-system, Segoe UI, Roboto, Helvetica, Arial, sans-serif";
