import { isModerating } from "@goodturn/rules/moderation";
import { VISIBLE_PHOTO } from "../../db/queries/photos.js";
import { notFound } from "../../errors.js";
import { readFile } from "./files.js";

/** A photo's JPEG, for anyone who may see something that shows it. To all others it does not exist. */
export async function readPhoto(context, { session, member }, { id, size }) {
    const [photo] = await context.db.run(VISIBLE_PHOTO, {
        id,
        viewerId: session.accountId,
        hasProfile: Boolean(member),
        isModerator: Boolean(member) && isModerating(member),
    });
    if (!photo) throw notFound("photo");

    const jpeg = await readFile(context, id, size);
    if (!jpeg) throw notFound("photo");
    return jpeg;
}
