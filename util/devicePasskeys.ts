import * as Passkeys from "react-native-passkeys";
import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from "../domain/contract/passkeys";
import { DaylitError } from "../domain/errors";
import { DEVICE_PLATFORM } from "./devicePlatform";
import { toPasskeyError } from "./passkeyErrors";

/** The library's own response types import a package that it does not declare as a dependency. */
interface DeviceCredential<Field extends string> {
  id: string;
  response: Record<"clientDataJSON" | Field, string>;
}

export function arePasskeysSupported(): boolean {
  return Passkeys.isSupported();
}

async function awaitCredential<Field extends string>(
  prompt: Promise<DeviceCredential<Field> | null>,
) {
  const credential = await prompt.catch((error: unknown) => Promise.reject(toPasskeyError(error)));
  if (credential === null) throw new DaylitError("passkey_cancelled");
  return credential;
}

/** Opens the system's prompt to create a passkey. Rejects with a `DaylitError`. */
export async function requestAttestation(
  options: PasskeyCreationOptions,
): Promise<PasskeyAttestation> {
  const { id, response } = await awaitCredential<"attestationObject">(Passkeys.create(options));
  return {
    challenge: options.challenge,
    credentialId: id,
    clientDataJSON: response.clientDataJSON,
    attestationObject: response.attestationObject,
    platform: DEVICE_PLATFORM,
  };
}

/** Opens the system's prompt to sign in with a passkey. Rejects with a `DaylitError`. */
export async function requestAssertion(options: PasskeyRequestOptions): Promise<PasskeyAssertion> {
  const { id, response } = await awaitCredential<"authenticatorData" | "signature">(
    Passkeys.get(options),
  );
  return {
    challenge: options.challenge,
    credentialId: id,
    clientDataJSON: response.clientDataJSON,
    authenticatorData: response.authenticatorData,
    signature: response.signature,
  };
}
