import { verifyAuthenticationResponse, verifyRegistrationResponse } from "@simplewebauthn/server";
import { decodeAttestationObject, isoBase64URL } from "@simplewebauthn/server/helpers";
import * as logger from "firebase-functions/logger";
import type { PasskeyAssertion, PasskeyAttestation } from "../../../domain/contract/passkeys";
import { DaylitError } from "../../../domain/errors";
import type { ServerSettings } from "../interfaces";
import type { PasskeyDocument } from "./passkeyDocument";

type Credential = Pick<PasskeyDocument, "credentialId" | "publicKey" | "signCount">;

function buildVerificationOptions<Response extends PasskeyAssertion | PasskeyAttestation>(
  { passkeys }: ServerSettings,
  response: Response,
) {
  const id = response.credentialId;
  return {
    response: { id, rawId: id, type: "public-key" as const, clientExtensionResults: {}, response },
    expectedChallenge: response.challenge,
    expectedOrigin: passkeys.origins,
    expectedRPID: passkeys.relyingPartyId,
    requireUserVerification: true,
  };
}

/** The log is how an operator finds a missing origin or a wrong relying party id. */
function toRefusal(error: unknown): DaylitError {
  logger.warn("WebAuthn verification failed", { reason: String(error) });
  return new DaylitError("passkey_refused", { cause: error });
}

/**
 * The library fetches the revocation URL in an attestation certificate, which the client chooses.
 * Daylit requests no attestation, so it accepts only the formats that carry no certificate.
 */
function assertNoCertificate(attestationObject: string): void {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(attestationObject));
  const format = attestation.get("fmt");
  const isSelfAttested = format === "packed" && !attestation.get("attStmt").get("x5c");
  if (format !== "none" && !isSelfAttested) {
    throw new Error(`Attestation format "${format}" carries a certificate`);
  }
}

/** Returns the credential that `attestation` creates. Throws `passkey_refused` if it is invalid. */
export async function verifyAttestation(
  settings: ServerSettings,
  attestation: PasskeyAttestation,
): Promise<Credential> {
  try {
    assertNoCertificate(attestation.attestationObject);
    const result = await verifyRegistrationResponse(
      buildVerificationOptions(settings, attestation),
    );
    if (!result.verified) throw new Error("Invalid attestation signature");
    const { id, publicKey, counter } = result.registrationInfo.credential;
    return { credentialId: id, publicKey: isoBase64URL.fromBuffer(publicKey), signCount: counter };
  } catch (error) {
    throw toRefusal(error);
  }
}

/** Returns the new `signCount` of `credential`. Throws `passkey_refused` if `assertion` is invalid. */
export async function verifyAssertion(
  settings: ServerSettings,
  assertion: PasskeyAssertion,
  { credentialId, publicKey, signCount }: Credential,
): Promise<number> {
  try {
    const result = await verifyAuthenticationResponse({
      ...buildVerificationOptions(settings, assertion),
      credential: {
        id: credentialId,
        publicKey: isoBase64URL.toBuffer(publicKey),
        counter: signCount,
      },
    });
    if (!result.verified) throw new Error("Invalid assertion signature");
    return result.authenticationInfo.newCounter;
  } catch (error) {
    throw toRefusal(error);
  }
}
