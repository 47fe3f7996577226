import { DAY, earlier } from "@goodturn/rules/time";
import { Op } from "sequelize";

// Leaves time for the sweep that tells an author of the expiry, also after an outage.
const GRACE = 3 * DAY;

/** Takes long-expired posts out of the feed's index. They already read as expired, so no member sees a change. */
export const retireExpiredPosts = ({ db, clock }) =>
    db.Post.update(
        { stage: "expired" },
        { where: { stage: "open", expiresAt: { [Op.lt]: earlier(clock.now(), GRACE) } } },
    );
