import { reportSchema } from "@goodturn/rules/reports";
import { blockMember } from "../../../server/actions/members/blocks.js";
import { decideReport } from "../../../server/actions/moderation/decide.js";
import { fileReport } from "../../../server/actions/reports/fileReport.js";
import { item, swap } from "./script.js";

async function reports(context, { member }, story, fields) {
    const report = reportSchema.parse({ targetType: "post", targetId: story.post.id, ...fields });
    story.report = await fileReport(context, member, report);
}

async function reportsChat(context, actor, story, fields) {
    const { id: conversationId, responderId } = story.response;
    const messages = await context.db.Message.findAll({ where: { conversationId } });
    const messageIds = messages.map(({ id }) => id);
    await reports(context, actor, story, {
        ...fields,
        targetType: "member",
        targetId: responderId,
        messageIds,
    });
}

const decides = (context, { member }, story, decision) =>
    decideReport(context, member, story.report.id, decision);

const blocksAuthor = (context, { member }, story) => blockMember(context, member, story.post.authorId);

/** The street's two nuisances, and the moderator's work: Rex is suspended, and Vince is in the queue. */
// prettier-ignore
export const MODERATION_STORIES = [
    [
        ["12d", "rex", "publishes", item({
            title: "Free card machines, small deposit",
            description: "Brand new readers, absolutely free. Just transfer a £150 holding deposit today.",
            quantity: "40",
        })],
        ["11d 22h", "maya", reports, { reason: "unsafe", note: "He came in asking for the deposit in cash." }],
        ["11d 21h", "maya", blocksAuthor],
        ["11d 20h", "ruth", decides, { action: "hide", reason: "Things that are shared must be free." }],
        ["11d 19h", "ruth", decides, { action: "suspend", reason: "You asked neighbours for deposits on goods that never came." }],
    ],
    [
        ["7h", "vince", "publishes", swap({
            title: "500 five-star reviews, guaranteed",
            description: "Get to the top of every search by Friday. Packages from £99. Message me now!",
            offerText: "Five-star reviews in any quantity",
            wantText: "Your customer mailing list",
        })],
        ["6h", "hattie", reports, { reason: "unsafe", note: "Fake reviews, paid for with customers' details." }],
        ["5h", "dev", reports, { reason: "spam" }],
        ["3h", "amara", reports, { reason: "spam", note: "An advert, not a swap." }],
    ],
    [
        ["4d", "freya", "publishes", item({
            title: "Cork yoga blocks",
            description: "Chipped at the corners but sound. Good as display risers too.",
            quantity: "10",
        })],
        ["2d", "vince", "responds", "I'll take them."],
        ["1d 23h", "vince", "says", "While I have you, your studio needs my review package."],
        ["1d 22h", "freya", "says", "No thank you. Do you still want the blocks?"],
        ["1d 21h", "vince", "says", "Shame if some one-star reviews turned up instead."],
        ["1d 20h", "freya", reportsChat, { reason: "offensive", note: "This reads like a threat." }],
        ["1d 19h", "freya", "declines"],
    ],
];
