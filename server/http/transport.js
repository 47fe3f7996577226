import { notAllowed } from "@goodturn/rules/refusals";

/** Which connections the server admits, and any middleware that they need first. */
export const ENCRYPTED_ONLY = { admits: (request) => request.secure, middleware: [] };

export const whyNotAdmit = (transport, request) =>
    transport.admits(request) ? null : notAllowed("Goodturn can be reached only over https.");
