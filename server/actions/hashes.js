import { createHmac, hash, timingSafeEqual } from "node:crypto";

/** For values too random to guess, such as tokens. */
export const plainHash = (value) => hash("sha256", value, "base64url");

/** For values that could be guessed from a plain hash. The purpose keeps one use from serving another. */
export const keyedHash = ({ settings }, purpose, value) =>
    createHmac("sha256", settings.SECRET_KEY).update(`${purpose}\n${value}`).digest("base64url");

export const hashOfEmail = (context, email) => keyedHash(context, "email", email);

/** Takes as long however much of it is right. */
export function isSameHash(given, expected) {
    const [one, other] = [given, expected].map((text) => Buffer.from(text));
    return one.length === other.length && timingSafeEqual(one, other);
}
