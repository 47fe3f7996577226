import { RESTRICTION_LIFETIME } from "@goodturn/rules/account";
import { later } from "@goodturn/rules/time";
import { Op } from "sequelize";
import { keyedHash } from "../hashes.js";

const CARRIED_REASON = "An earlier account with this e-mail address was suspended.";

const hashOf = (context, { email }) => keyedHash(context, "restricted address", email);

/** Keeps a leaver's suspension and the blocks against them, under a hash of their address. */
export async function rememberRestrictions(context, account, transaction) {
    const { db, clock } = context;
    const member = await db.Member.findByPk(account.id, { lock: true, transaction });
    const blocks = await db.Block.findAll({ where: { blockedId: account.id }, transaction });
    const blockerIds = [...blocks.map(({ blockerId }) => blockerId), ...(member?.suspendedAt ? [null] : [])];
    const kept = { emailHash: hashOf(context, account), expiresAt: later(clock.now(), RESTRICTION_LIFETIME) };
    await db.AddressRestriction.bulkCreate(
        blockerIds.map((blockerId) => ({ ...kept, blockerId })),
        { transaction },
    );
}

/** Puts them back on a new member with the same address. From then on they are lifted in the usual ways. */
export async function restoreRestrictions(context, member, transaction) {
    const { db, clock, events } = context;
    const now = clock.now();
    const emailHash = hashOf(context, await member.getAccount({ transaction }));
    const where = { emailHash, expiresAt: { [Op.gt]: now } };

    for (const restriction of await db.AddressRestriction.findAll({ where, transaction })) {
        const { blockerId } = restriction;
        if (blockerId) {
            await db.Block.create({ blockerId, blockedId: member.id, createdAt: now }, { transaction });
            events.send([blockerId], { type: "member" }, transaction);
        } else {
            await member.update(
                { status: "suspended", suspendedAt: now, suspensionReason: CARRIED_REASON },
                { transaction },
            );
        }
        await restriction.destroy({ transaction });
    }
}
