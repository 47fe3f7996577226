import { Op } from "sequelize";
import { whereNotBlocked } from "../../db/conditions.js";
import { findPage } from "../../db/paging.js";
import { notFound } from "../../errors.js";
import { presentResponse } from "../../presenters/responses.js";
import { findVisiblePost } from "../posts/read.js";

const staying = (association) => ({ association, where: { status: { [Op.ne]: "deleting" } } });

/** Query options for the responses that a member is a party to and may see. */
const visibleResponses = (db, member, where) => ({
    where: {
        ...where,
        [Op.or]: { postAuthorId: member.id, responderId: member.id },
        ...whereNotBlocked(db, member, '"Response".post_author_id', '"Response".responder_id'),
    },
    include: ["post", staying("author"), staying("responder")],
});

export async function findVisibleResponse({ db }, member, id, transaction) {
    const response = await db.Response.findOne({ ...visibleResponses(db, member, { id }), transaction });
    if (!response) throw notFound("response");
    return response;
}

export async function readResponse(context, member, id) {
    const response = await findVisibleResponse(context, member, id);
    return presentResponse(response, response, context.clock.now());
}

const listResponses = ({ db, clock }, member, where, page) =>
    findPage(db.Response, visibleResponses(db, member, where), page, (response) =>
        presentResponse(response, response, clock.now()),
    );

export const listOwnResponses = (context, member, page) =>
    listResponses(context, member, { responderId: member.id }, page);

/** The author gets every response, and anyone else their own. */
export async function listPostResponses(context, member, postId, page) {
    await findVisiblePost(context, member, postId);
    return listResponses(context, member, { postId }, page);
}
