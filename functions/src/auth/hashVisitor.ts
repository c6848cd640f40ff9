import ipaddr from "ipaddr.js";
import type { ServerSettings } from "../interfaces";
import { computeKeyedHash } from "../keyedHash";
import type { Visitor } from "../serverModule";

/** One subscriber controls a whole IPv6 /64. An IPv4 address is shorter than this prefix. */
const NETWORK_PREFIX_BYTE_COUNT = 8;

/** Returns the rate-limit subject of `visitor`, so that no IP address is stored. */
export function hashVisitor(settings: ServerSettings, { ipAddress }: Visitor): string {
  const network = ipaddr.isValid(ipAddress)
    ? ipaddr.process(ipAddress).toByteArray().slice(0, NETWORK_PREFIX_BYTE_COUNT).join(".")
    : "unknown";
  return computeKeyedHash(settings, "visitor", network);
}
