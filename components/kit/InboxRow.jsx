import { Pressable } from "react-native";

/** A row that stands out in its `tone` while it is unread. */
export function InboxRow({ tone, isUnread, className = "", ...props }) {
    const box = isUnread ? `border-${tone}-edge bg-card` : "border-line bg-panel";
    return (
        <Pressable
            role="button"
            className={`flex-row gap-3 rounded-3xl border-2 p-4 active:opacity-70 ${box} ${className}`}
            {...props}
        />
    );
}
