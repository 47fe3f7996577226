/** How each type of post looks, and what responding to it is called. */
export const POST_KINDS = {
    swap: { label: "Swap", icon: "swap-horizontal", tone: "blue", respondLabel: "Propose swap" },
    share: { label: "Share", icon: "gift", tone: "green", respondLabel: "Request item" },
    help: { label: "Help", icon: "hand-left", tone: "amber", respondLabel: "Offer help" },
};

/** The type of post that a filter asks for, or null for "all". */
export const typeOfFilter = (filter) => (filter === "all" ? null : filter);

export const ITEM_KIND_LOOKS = {
    item: { label: "Item", icon: "cube-outline" },
    food: { label: "Food", icon: "restaurant-outline" },
};

export const URGENCY_LOOKS = {
    low: { label: "Low", icon: "leaf-outline" },
    normal: { label: "Normal", icon: "walk-outline" },
    urgent: { label: "Urgent", icon: "flash", tone: "red" },
};

// States are in the order that lists show them: what needs attention first.
export const POST_STATE_LOOKS = {
    hidden: { label: "Hidden", icon: "eye-off", tone: "red" },
    matched: { label: "Matched", icon: "people", tone: "purple" },
    open: { label: "Open", icon: "radio-button-on", tone: "green" },
    closed: { label: "Closed", icon: "lock-closed", tone: "grey" },
    expired: { label: "Expired", icon: "hourglass", tone: "grey" },
};

export const RESPONSE_STATE_LOOKS = {
    accepted: { label: "Accepted", icon: "checkmark", tone: "green" },
    pending: { label: "Pending", icon: "time", tone: "amber" },
    completed: { label: "Completed", icon: "checkmark-done", tone: "purple" },
    declined: { label: "Declined", icon: "close", tone: "grey" },
    withdrawn: { label: "Withdrawn", icon: "arrow-undo", tone: "grey" },
    ended: { label: "Ended", tone: "grey" },
};

/** One of the tables above as the options of a choice. */
export const optionsOf = (looks) =>
    Object.entries(looks).map(([value, { label, icon, tone }]) => ({ value, label, icon, tone }));
