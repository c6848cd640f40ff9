import { createHmac, randomUUID } from "node:crypto";
import type { IceConfiguration, JoinedCall } from "../../../domain/contract/calls";
import { SECOND_MS } from "../../../domain/time";
import type { Dependencies } from "../dependencies";

/** Covers ringing and connecting. Expiry prevents new allocations but ends no existing one. */
const CREDENTIAL_TTL_SECONDS = 300;

/** Issues a credential in the TURN REST API format, which coturn calls `use-auth-secret`. */
function buildIceConfiguration({ settings: { relay }, clock }: Dependencies): IceConfiguration {
  if (relay === null) return { iceServers: [], iceTransportPolicy: "all" };
  const expirySeconds = Math.floor(clock.now() / SECOND_MS) + CREDENTIAL_TTL_SECONDS;
  // The random name keeps the relay's logs from linking an IP address to a member or a call.
  const username = `${expirySeconds}:${randomUUID()}`;
  const credential = createHmac("sha1", relay.secret).update(username).digest("base64");
  return { iceServers: [{ urls: relay.urls, username, credential }], iceTransportPolicy: "relay" };
}

export function buildJoinedCall(dependencies: Dependencies, callId: string): JoinedCall {
  return { callId, iceConfiguration: buildIceConfiguration(dependencies) };
}
