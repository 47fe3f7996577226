import { cellsAround } from "@goodturn/rules/geohash";
import { appLink } from "@goodturn/rules/links";
import { DAY, earlier } from "@goodturn/rules/time";
import { NEW_POSTS_NEARBY } from "../../../db/queries/neighbourhood.js";
import { distanceFor } from "../../../presenters/mail/wording.js";
import { truePlaceOf } from "../../../presenters/members.js";

const POSTS_SHOWN = 10;
const TYPE_LABELS = { swap: "Swap", share: "Share", help: "Help" };

async function findWeeksPosts({ db }, { member, createdAt, now }) {
    const place = truePlaceOf(member);
    const found = await db.run(NEW_POSTS_NEARBY, {
        ...place,
        now,
        memberId: member.id,
        radiusKm: member.radiusKm,
        cells: cellsAround(place, member.radiusKm),
        since: earlier(createdAt, 7 * DAY),
        limit: POSTS_SHOWN,
    });
    const posts = await db.Post.findAll({
        where: { id: found.map(({ id }) => id) },
        include: "author",
        order: [["createdAt", "DESC"]],
    });
    return { posts, total: found[0]?.total };
}

async function digestContent(scene, context) {
    const { posts, total } = await findWeeksPosts(context, scene);
    if (posts.length === 0) return null;
    return {
        heading: `${total} new ${total === 1 ? "post" : "posts"} near you this week`,
        links: posts.map((post) => ({
            label: post.title,
            detail: [TYPE_LABELS[post.type], post.author.businessName, distanceFor(scene.member, post)].join(
                " · ",
            ),
            url: appLink(context.settings.PUBLIC_URL, `/post/${post.id}`),
        })),
    };
}

export const digestKinds = {
    digest: {
        toggle: "digest",
        isMailOnly: true,
        describe: ({ member }) => ({
            title: "New near you this week",
            body: `The latest within ${member.radiusKm} km`,
            href: "/",
        }),
        mail: { action: "See what's nearby", content: digestContent },
    },
};
