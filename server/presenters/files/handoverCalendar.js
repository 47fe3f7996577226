import { HANDOVER_LENGTH } from "@goodturn/rules/handovers";
import { appLink } from "@goodturn/rules/links";
import { later, SECOND } from "@goodturn/rules/time";
import ical from "ical-generator";

/** Times are in UTC, which every calendar shows in its own zone, whichever side of a clock change they fall. */
export function handoverCalendar({ handover, response, member, serverUrl }) {
    const other = member.id === response.responderId ? response.author : response.responder;
    const event = {
        // The same id with a higher sequence tells a calendar that the event has moved.
        id: `${response.id}@${new URL(serverUrl).hostname}`,
        sequence: Math.floor((handover.confirmedAt - response.createdAt) / SECOND),
        stamp: handover.confirmedAt,
        start: handover.startsAt,
        end: later(handover.startsAt, HANDOVER_LENGTH),
        summary: `Handover with ${other.businessName}`,
        description: response.post.title,
        location: handover.place,
        url: appLink(serverUrl, `/chat/${response.id}`),
    };
    const calendar = ical({ prodId: { company: "Goodturn", product: "Handovers" }, events: [event] });
    return { name: "handover.ics", content: `${calendar}\r\n` };
}
