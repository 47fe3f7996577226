import { isWithinRadius } from "@goodturn/rules/distance";
import { geohashOf, publicPoint } from "@goodturn/rules/geohash";
import {
    feedQuerySchema,
    KIND_SPECIFIC_FIELDS,
    postChangeSchema,
    postDeletionQuerySchema,
    postSchemaAt,
} from "@goodturn/rules/postFields";
import {
    expiryOf,
    isListed,
    whyConfirmDeletion,
    whyNotClose,
    whyNotEdit,
    whyNotManage,
    whyNotReopen,
} from "@goodturn/rules/postLife";
import { whyNotContribute } from "@goodturn/rules/refusals";
import { closing, deleting, reopening } from "@goodturn/rules/transitions";
import { randomUUID } from "node:crypto";
import { claimPhotos } from "./photoRoutes";
import { found, parse, refuseIf } from "./refusals";
import { feedPostView, isUnblocked, pageOf, postView, responsesTo } from "./views";

const ACTIONS = {
    close: { whyNot: whyNotClose, transition: closing, change: "closed" },
    reopen: { whyNot: whyNotReopen, transition: reopening, change: "reopened" },
};

const BLANK_FIELDS = Object.fromEntries(KIND_SPECIFIC_FIELDS.map((field) => [field, null]));

const existing = (db, member) =>
    db.posts.filter((post) => !post.isDeleted && isUnblocked({ db, member }, post.authorId));

export const findPost = ({ db, member, params }) =>
    found(existing(db, member).find(({ id }) => id === params.id));

export function announceResponse({ push }, { id, postId, state, postAuthorId, responderId }) {
    push([postAuthorId, responderId], { type: "response", id, postId, state });
}

/** Applies one row of the state table. */
export function settle(call, post, transition) {
    const { stage, updates } = transition({ post, responses: responsesTo(call.db, post), now: call.now });
    post.stage = stage;
    updates.forEach(({ response, changes }) => announceResponse(call, Object.assign(response, changes)));
}

function announcePost({ db, push }, post, change) {
    const responderIds = responsesTo(db, post).map(({ responderId }) => responderId);
    push([post.authorId, ...responderIds], { type: "post", id: post.id, change });
}

function fill(post, input, now) {
    const fields = parse(postSchemaAt(now), { ...post, ...input, type: post.type });
    const point = publicPoint(fields);
    Object.assign(post, BLANK_FIELDS, fields, point, { geohash: geohashOf(point) });
    return Object.assign(post, { expiresAt: expiryOf(post).toISOString(), updatedAt: now.toISOString() });
}

export const postRoutes = {
    "GET /posts": ({ db, member, query, now }) => {
        const { geohash, type, withinRadius } = parse(feedQuerySchema, query);
        const nearby = existing(db, member).filter(
            (post) =>
                isListed(post, now) &&
                geohash.some((prefix) => post.geohash.startsWith(prefix)) &&
                (!type || post.type === type) &&
                (!withinRadius || isWithinRadius(member, post)),
        );
        return pageOf(nearby, query, (post) => feedPostView(db, post));
    },

    "GET /members/me/posts": ({ db, member, query }) => {
        const own = existing(db, member).filter(({ authorId }) => authorId === member.id);
        return pageOf(own, query, (post) => postView(db, post));
    },

    "GET /members/:id/posts": ({ db, member, params, query, now }) => {
        const open = existing(db, member).filter(
            (post) => post.authorId === params.id && isListed(post, now),
        );
        return pageOf(open, query, (post) => feedPostView(db, post));
    },

    "POST /posts": ({ db, member, email, body, now }) => {
        refuseIf(whyNotContribute(member));
        claimPhotos({ db, email }, "photoUrls", body.photoUrls ?? []);
        const { id: authorId, lat, lng, atHome } = member;
        const life = { stage: "open", isHidden: false, isDeleted: false, createdAt: now.toISOString() };
        const post = fill(
            { id: randomUUID(), type: body.type, authorId, lat, lng, atHome, ...life },
            body,
            now,
        );
        db.posts.unshift(post);
        return postView(db, post);
    },

    "GET /posts/:id": (call) => postView(call.db, findPost(call)),

    "PATCH /posts/:id": (call) => {
        const post = findPost(call);
        const action = ACTIONS[parse(postChangeSchema, call.body).action];
        refuseIf((action?.whyNot ?? whyNotEdit)(call.member, postView(call.db, post), call.now));
        claimPhotos(call, "photoUrls", call.body.photoUrls ?? []);
        if (action) settle(call, post, action.transition);
        else fill(post, call.body, call.now);
        announcePost(call, post, action?.change ?? "edited");
        return postView(call.db, post);
    },

    "DELETE /posts/:id": (call) => {
        const post = findPost(call);
        const { confirm } = parse(postDeletionQuerySchema, call.query);
        refuseIf(whyNotManage(call.member, post));
        refuseIf(!confirm && whyConfirmDeletion(postView(call.db, post)));
        post.isDeleted = true;
        settle(call, post, deleting);
        announcePost(call, post, "deleted");
    },
};
