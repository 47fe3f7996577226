import { pick } from "@goodturn/rules/pick";

export const PASSKEY_FIELDS = ["createdAt", "id", "name", "lastUsedAt"];

export const presentPasskey = (passkey) => pick(passkey, PASSKEY_FIELDS);
