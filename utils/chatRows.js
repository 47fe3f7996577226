import { isSameDay } from "date-fns/isSameDay";

/**
 * A chat's rows, newest first, as `{id, message, isFirstOfDay}`.
 * `openedAt` is the time of the offer that stands above them, when it is in view.
 */
export function chatRowsOf(messages, openedAt) {
    return messages
        .map((message, index) => {
            const previousAt = messages[index - 1]?.sentAt ?? openedAt;
            return {
                id: message.id,
                message,
                isFirstOfDay: !previousAt || !isSameDay(previousAt, message.sentAt),
            };
        })
        .reverse();
}
