import ipaddr from "ipaddr.js";

/** What a caller's address shares with the rest of their network. One IPv6 network has a whole /64 to use. */
export function networkOf(address) {
    if (!ipaddr.isValid(address)) return address;
    const parsed = ipaddr.process(address);
    return String(parsed.kind() === "ipv6" ? parsed.parts.slice(0, 4) : parsed);
}
