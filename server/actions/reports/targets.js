import { KIND_SPECIFIC_FIELDS } from "@goodturn/rules/postFields";
import { hasPassed } from "@goodturn/rules/time";
import { notFound } from "../../errors.js";
import { hasLeft } from "../../presenters/members.js";
import { hidePost, liftAutoHide } from "../moderation/hiding.js";
import { hideReference } from "../moderation/references.js";
import { findVisiblePost } from "../posts/read.js";

/** How each of the rules' `REPORT_TARGETS` is found, copied and hidden. */
export const TARGETS = {
    post: {
        model: "Post",
        subjectField: "authorId",
        evidenceFields: ["type", "title", "description", "photoUrls", ...KIND_SPECIFIC_FIELDS, "updatedAt"],
        refuseUnseen: (context, reporter, post, transaction) =>
            findVisiblePost(context, reporter, post.id, { transaction }),
        // A decision stands until the post changes, so the same three cannot hide it over and over.
        isSettledBy: (report, post) => report.decidedAt >= post.updatedAt,
        hide: hidePost,
        liftAutoHide,
    },
    member: {
        model: "Member",
        subjectField: "id",
        evidenceFields: ["displayName", "businessName", "category", "servicesOffered", "photoUrl"],
        // A block is no obstacle, or blocking first would be a way to escape a report.
        refuseUnseen(_context, _reporter, member) {
            if (hasLeft(member)) throw notFound("member");
        },
        isSettledBy: () => false,
    },
    reference: {
        model: "Reference",
        subjectField: "authorId",
        evidenceFields: ["wouldDealAgain", "sentence"],
        async refuseUnseen({ clock }, _reporter, reference, transaction) {
            const isShown = !reference.isHidden && hasPassed(reference.shownAt, clock.now());
            if (!isShown || hasLeft(await reference.getAuthor({ transaction }))) throw notFound("reference");
        },
        // It cannot change once it is shown.
        isSettledBy: () => true,
        hide: hideReference,
    },
};

/** Reports and decisions on one target take turns on its row. */
export const lockTarget = ({ db }, { targetType, targetId }, transaction) =>
    db[TARGETS[targetType].model].findByPk(targetId, { lock: transaction.LOCK.NO_KEY_UPDATE, transaction });
