import { networkInterfaces } from "node:os";
import qrcode from "qrcode-terminal";
import { codeIn } from "./mailCatcher.js";
import { addressOf, MODERATOR } from "./sample/businesses.js";

// Containers, virtual machines and VPNs add interfaces that a phone cannot reach.
const VIRTUAL_INTERFACE =
    /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|u?tun|tap|tailscale|wg|zt)/i;

/** This machine's address on the local network, if it is on one. */
export const findLanAddress = (interfaces = networkInterfaces()) =>
    Object.entries(interfaces)
        .flatMap(([name, addresses]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
        .find(
            ({ family, internal, address }) =>
                family === "IPv4" && !internal && !address.startsWith("169.254."),
        )?.address;

function printPhoneSteps(ports) {
    const host = process.env.LAN_ADDRESS || findLanAddress();
    if (!host)
        return console.log("\nThis machine is on no network, so only its own browser can open the app.");

    const link = `exp://${host}:${ports.app}`;
    qrcode.generate(link, { small: true }, (picture) => console.log(`\n${picture}`));
    console.log(`On a phone with Expo Go, on the same network, scan this or open ${link}`);
    console.log(`The phone finds the API at http://${host}:${ports.api}`);
}

export function printWelcome(ports) {
    printPhoneSteps(ports);
    console.log(`
Goodturn is running. Ctrl-C stops it.

  App     http://localhost:${ports.app}
  Inbox   http://localhost:${ports.inbox}
  API     http://localhost:${ports.api}

The sample high street is in Bristol. To see it from anywhere, sign in as one of its members:

  ${addressOf("maya")}    a café, with posts and chats in every state
  ${addressOf("jonah")}   a photographer at home, waiting for Maya's answer
  ${addressOf(MODERATOR)}    a bookshop, and the moderator

Any other address joins as a new member. No mail leaves this machine: codes appear here and in the inbox.
`);
}

export function printCode(mail) {
    const code = codeIn(mail);
    if (code) console.log(`Sign-in code for ${mail.recipient}: ${code}`);
}
