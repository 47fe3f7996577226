import { redeemCode } from "./codes.js";
import { openSession } from "./sessions.js";

export async function signInByEmail(context, { email, code }) {
    await redeemCode(context, { email, code });
    const [account] = await context.db.Account.findCreateFind({
        where: { email },
        defaults: { createdAt: context.clock.now() },
    });
    return openSession(context, account.id);
}
