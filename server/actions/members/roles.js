import { emailAddress } from "@goodturn/rules/signIn";

/** For operators only: no route leads here. */
export async function setRole({ db, events }, address, role) {
    const email = emailAddress.catch("").parse(address);
    const member = await db.Member.findOne({ include: { association: "account", where: { email } } });
    if (!member)
        throw new Error(`No member has the address ${address}. They must sign in and save a profile first.`);

    await member.update({ role });
    events.send([member.id], { type: "member" });
    return `${email} is now a ${role}.`;
}
