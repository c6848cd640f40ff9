import { createHmac } from "node:crypto";
import type { ServerSettings } from "./interfaces";

/** Returns the hex HMAC of `value`. `purpose` keeps equal values in different roles unlinkable. */
export function computeKeyedHash(settings: ServerSettings, purpose: string, value: string): string {
  return createHmac("sha256", settings.hashKey).update(`${purpose}\0${value}`).digest("hex");
}
