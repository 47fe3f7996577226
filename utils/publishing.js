import { pick } from "@goodturn/rules/pick";
import { isListed } from "@goodturn/rules/postLife";
import { hasPassed, HOUR, later } from "@goodturn/rules/time";
import { nullIfAbsent } from "./apiError";
import { placeOf } from "./postForm";

/** An edit that names no place would leave the post where it is, so the business is named outright. */
const withPlace = (member, fields) => ({ ...placeOf(member), ...fields });

/** Those of a post's `fields` that come from the form's `edited` inputs. */
export function editedFields(member, fields, edited) {
    const names = edited.flatMap((name) => (name === "place" ? Object.keys(placeOf(member)) : name));
    return pick(withPlace(member, fields), names);
}

// A draft that is found days later and rewritten must not replace the post that it once made.
function isCorrectionOf(post, fields, now) {
    const isRecent = !hasPassed(later(post.createdAt, HOUR), now);
    return post.type === fields.type && isListed(post, now) && (isRecent || post.title === fields.title);
}

/**
 * Publishes a draft once, however many replies are lost. If an earlier try went through, changes made
 * since are applied to that post. If they make it another post, the first is returned as `earlierPost`.
 */
export async function publishOnce(send, member, fields, { key, renewKey }) {
    const create = (idempotencyKey) => send("POST", "/posts", fields, { idempotencyKey });
    try {
        return { post: await create(key) };
    } catch (error) {
        const earlierPost = error.recordId
            ? await send("GET", `/posts/${error.recordId}`).catch(nullIfAbsent)
            : nullIfAbsent(error);
        return earlierPost && isCorrectionOf(earlierPost, fields, new Date())
            ? { post: await send("PATCH", `/posts/${earlierPost.id}`, withPlace(member, fields)) }
            : { post: await create(renewKey()), earlierPost };
    }
}
