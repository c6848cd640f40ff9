import { createHash } from "node:crypto";
import type { Timestamp } from "firebase-admin/firestore";
import type { PasskeyPlatform } from "../../../domain/contract/passkeys";
import { getCollection } from "../collections";
import type { Dependencies } from "../dependencies";

/** `passkeys/{SHA-256 of credentialId}`. A credential id itself may not be a valid document id. */
export interface PasskeyDocument {
  userId: string;
  credentialId: string;
  /** A COSE key, base64url-encoded. */
  publicKey: string;
  signCount: number;
  platform: PasskeyPlatform;
  createdAt: Timestamp;
  lastUsedAt: Timestamp | null;
}

export function getPasskeys({ firestore }: Dependencies) {
  return getCollection<PasskeyDocument>(firestore, "passkeys");
}

export function getPasskeyReference(dependencies: Dependencies, credentialId: string) {
  return getPasskeys(dependencies).doc(createHash("sha256").update(credentialId).digest("hex"));
}

export function queryUserPasskeys(dependencies: Dependencies, userId: string) {
  return getPasskeys(dependencies).where("userId", "==", userId);
}
