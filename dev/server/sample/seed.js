import { profileSchema } from "@goodturn/rules/members";
import { DAY, earlier } from "@goodturn/rules/time";
import { Op } from "sequelize";
import { authenticate, openSession, signOut } from "../../../server/actions/accounts/sessions.js";
import { saveProfile } from "../../../server/actions/members/profile.js";
import { setRole } from "../../../server/actions/members/roles.js";
import { addressOf, BUSINESSES, MODERATOR } from "./businesses.js";
import { CAFE_STORIES } from "./cafeStories.js";
import { DEEDS } from "./deeds.js";
import { EXCHANGE_STORIES } from "./exchangeStories.js";
import { MATCH_STORIES } from "./matchStories.js";
import { MODERATION_STORIES } from "./moderationStories.js";
import { OPEN_POSTS } from "./openPosts.js";
import { PROFILE_DRAWINGS, uploadDrawing } from "./photos.js";
import { spanOf } from "./script.js";
import { SEARCH_STORIES } from "./searchStories.js";
import { STREET_STORIES } from "./streetStories.js";

/**
 * A story is the life of one post, as lines of `[how long ago, who, deed, detail]`. A deed is a name in
 * DEEDS, or a function of the same shape.
 */
const STORIES = [
    ...CAFE_STORIES,
    ...STREET_STORIES,
    ...OPEN_POSTS,
    ...MATCH_STORIES,
    ...EXCHANGE_STORIES,
    ...SEARCH_STORIES,
    ...MODERATION_STORIES,
];

async function enrol(context, name) {
    const account = await context.db.Account.create({
        email: addressOf(name),
        createdAt: context.clock.now(),
    });
    const session = { accountId: account.id };
    const photoUrl =
        name in PROFILE_DRAWINGS ? await uploadDrawing(context, session, PROFILE_DRAWINGS[name]) : null;
    await saveProfile(context, session, profileSchema.parse({ ...BUSINESSES[name], photoUrl }));
    const { token } = await openSession(context, account.id);
    return authenticate(context, token);
}

/** Plays the high street's last few months through the server's own actions, so that every rule holds. */
export async function seedNeighbourhood(context) {
    const today = context.clock.now();
    const backThen = (age) => ({ ...context, clock: { now: () => earlier(today, age) } });

    const cast = {};
    for (const [index, name] of Object.keys(BUSINESSES).entries()) {
        cast[name] = await enrol(backThen((170 - index * 4) * DAY), name);
    }
    await setRole(context, addressOf(MODERATOR), "moderator");
    cast[MODERATOR].member.role = "moderator";

    const timeline = STORIES.flatMap((lines) => {
        const story = { cast };
        return lines.map(([ago, who, deed, detail]) => ({ age: spanOf(ago), who, deed, detail, story }));
    }).sort((a, b) => b.age - a.age);
    for (const { age, who, deed, detail, story } of timeline) {
        await (DEEDS[deed] ?? deed)(backThen(age), cast[who], story, detail);
    }

    // Everyone last looked at their updates yesterday.
    await context.db.Notice.update(
        { isRead: true },
        { where: { createdAt: { [Op.lt]: earlier(today, DAY) } } },
    );
    await Promise.all(Object.values(cast).map(({ session }) => signOut(context, session)));
}
