import { addressOf } from "../../dev/server/sample/businesses.js";
import { seedNeighbourhood } from "../../dev/server/sample/seed.js";
import { openSession } from "../../server/actions/accounts/sessions.js";
import { createCaller } from "./caller.js";

const seedings = new WeakMap();

/** One of the sample neighbourhood's members, such as "maya". The first call on a server seeds it. */
export async function sampleMember(server, name) {
    if (!seedings.has(server)) seedings.set(server, seedNeighbourhood(server.context));
    await seedings.get(server);

    const { id, email } = await server.db.Account.findOne({ where: { email: addressOf(name) } });
    // Not by e-mail, since an address gets only five codes an hour.
    const { token } = await openSession(server.context, id);
    return { ...createCaller(server, token), id, email };
}
