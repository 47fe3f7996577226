import { STATUS_CODES } from "node:http";
import { STATUS_BY_CODE } from "@goodturn/rules/refusals";
import { authenticate } from "../actions/accounts/sessions.js";
import { notFound, refuseIf } from "../errors.js";
import { bearerTokenOf, whyNoProfile } from "../http/access.js";
import { explainFailure } from "../http/failures.js";
import { whyNotAdmit } from "../http/transport.js";

// A browser cannot set a header on the handshake, so it offers the subprotocols "bearer, TOKEN".
export const TOKEN_PROTOCOL = "bearer";

export function tokenOf(request) {
    const [protocol, token] = request.headers["sec-websocket-protocol"]?.split(/,\s*/) ?? [];
    return bearerTokenOf(request) ?? (protocol === TOKEN_PROTOCOL ? token : undefined);
}

/** The session of a handshake that may go ahead. */
export async function admit(context, { api, transport }, request) {
    // Express never sees an upgrade. Its prototype gives `secure`, under the same trust in proxies.
    Object.setPrototypeOf(request, api.request);
    refuseIf(whyNotAdmit(transport, request));
    if (request.path !== "/ws") throw notFound("page");

    const { session, member } = await authenticate(context, tokenOf(request));
    refuseIf(whyNoProfile(member));
    return session;
}

export function turnAway(context, connection, error) {
    const status = STATUS_BY_CODE[explainFailure(context, error).code];
    connection.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () =>
        connection.destroy(),
    );
}
