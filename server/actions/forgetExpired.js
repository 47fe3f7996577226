import { Op } from "sequelize";

/** Removes rows that no longer count. Every read checks expiry itself, so this only frees space. */
export async function forgetExpired({ db, clock }) {
    for (const Model of [
        db.SignInCode,
        db.Session,
        db.Allowance,
        db.IdempotencyKey,
        db.Notice,
        db.PasskeyChallenge,
        db.AddressRestriction,
    ]) {
        await Model.destroy({ where: { expiresAt: { [Op.lte]: clock.now() } } });
    }
}
