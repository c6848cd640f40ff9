import * as z from "zod";
import type { SignInToken } from "./auth";
import { defineCallable, noInputSchema } from "./defineCallable";
import { platformSchema } from "./fields";

const MAX_FIELD_LENGTH = 16_384;

export type PasskeyPlatform = z.output<typeof platformSchema>;

export interface PasskeySummary {
  id: string;
  /** Where the passkey was created. It may since have synced to other devices. */
  platform: PasskeyPlatform;
  createdAtMs: number;
  lastUsedAtMs: number | null;
}

/** The fields of WebAuthn's `PublicKeyCredentialCreationOptionsJSON` that Daylit sets. */
export interface PasskeyCreationOptions {
  challenge: string;
  rp: { id: string; name: string };
  user: { id: string; name: string; displayName: string };
  pubKeyCredParams: { type: "public-key"; alg: number }[];
  excludeCredentials: { type: "public-key"; id: string }[];
  authenticatorSelection: {
    residentKey: "required";
    requireResidentKey: true;
    userVerification: "required";
  };
  attestation: "none";
  timeout: number;
}

/** The fields of WebAuthn's `PublicKeyCredentialRequestOptionsJSON` that Daylit sets. */
export interface PasskeyRequestOptions {
  challenge: string;
  rpId: string;
  userVerification: "required";
  timeout: number;
}

/** The WebAuthn library decodes and validates these base64url fields. */
const encodedBytesSchema = z.string().min(1).max(MAX_FIELD_LENGTH);

const attestationSchema = z.object({
  challenge: encodedBytesSchema,
  credentialId: encodedBytesSchema,
  clientDataJSON: encodedBytesSchema,
  attestationObject: encodedBytesSchema,
  platform: platformSchema,
});

const assertionSchema = z.object({
  challenge: encodedBytesSchema,
  credentialId: encodedBytesSchema,
  clientDataJSON: encodedBytesSchema,
  authenticatorData: encodedBytesSchema,
  signature: encodedBytesSchema,
});

export type PasskeyAttestation = z.output<typeof attestationSchema>;
export type PasskeyAssertion = z.output<typeof assertionSchema>;

export const passkeysContract = {
  beginPasskeyRegistration: defineCallable(
    "member",
    noInputSchema,
  ).withResult<PasskeyCreationOptions>(),
  finishPasskeyRegistration: defineCallable("member", attestationSchema).withResult<void>(),
  beginPasskeySignIn: defineCallable("public", noInputSchema).withResult<PasskeyRequestOptions>(),
  finishPasskeySignIn: defineCallable("public", assertionSchema).withResult<SignInToken>(),
  listPasskeys: defineCallable("account", noInputSchema).withResult<PasskeySummary[]>(),
  removePasskey: defineCallable(
    "account",
    z.object({ passkeyId: z.hash("sha256") }),
  ).withResult<void>(),
};
