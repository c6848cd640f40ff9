import type { ServerSettings } from "../interfaces";
import { computeKeyedHash } from "../keyedHash";
import type { Visitor } from "../serverModule";

/** Returns the rate-limit subject of `visitor`, so that no IP address is stored. */
export function hashVisitor(settings: ServerSettings, visitor: Visitor): string {
  return computeKeyedHash(settings, "visitor", visitor.ipAddress);
}
