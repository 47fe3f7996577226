const SYMBOLS = {
    response: { icon: "swap-horizontal", tone: "blue" },
    accepted: { icon: "checkmark", tone: "green" },
    ended: { icon: "close", tone: "grey" },
    completed: { icon: "checkmark-done", tone: "purple" },
    message: { icon: "chatbubbles", tone: "purple" },
    help: { icon: "hand-left", tone: "amber" },
    urgent: { icon: "flash", tone: "red" },
    food: { icon: "restaurant", tone: "green" },
    digest: { icon: "newspaper", tone: "blue" },
    reminder: { icon: "hourglass", tone: "amber" },
    moderation: { icon: "shield-checkmark", tone: "orange" },
    match: { icon: "git-compare", tone: "blue" },
    search: { icon: "search", tone: "blue" },
    invitation: { icon: "mail-open", tone: "purple" },
    handover: { icon: "calendar", tone: "green" },
    reference: { icon: "ribbon", tone: "amber" },
};

// A server may be newer than the app, and name a symbol that it does not know.
const ANY_NOTICE = { icon: "notifications", tone: "blue" };

export const lookOfSymbol = (symbol) => SYMBOLS[symbol] ?? ANY_NOTICE;
