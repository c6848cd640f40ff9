import type { Transaction } from "firebase-admin/firestore";
import type { Access } from "../../domain/contract/defineCallable";
import type { UserDocument } from "../../domain/documents/user";
import { DaylitError } from "../../domain/errors";
import type { Dependencies } from "./dependencies";
import { requireData } from "./transactions";

type AccountAccess = Exclude<Access, "public">;

/** The claims of a verified ID token that authorization reads. */
export interface TokenClaims {
  uid: string;
  moderator?: unknown;
}

function assertAccess(user: UserDocument, access: AccountAccess): void {
  if (user.status === "deleted") throw new DaylitError("signed_out");
  if (access === "account") return;
  if (user.status === "banned") throw new DaylitError("account_banned");
  if (access === "unbanned") return;
  if (user.status === "suspended") throw new DaylitError("account_suspended");
  if (user.isUnderReview) throw new DaylitError("account_under_review");
  if (access === "moderator" && user.role !== "moderator") throw new DaylitError("forbidden");
}

/** Checks `access` against the live account, because an ID token outlives a sanction. */
export async function authorizeUser(
  { collections }: Dependencies,
  claims: TokenClaims | undefined,
  access: AccountAccess,
): Promise<UserDocument> {
  if (!claims) throw new DaylitError("signed_out");
  const user = requireData(await collections.users.doc(claims.uid).get(), "signed_out");
  assertAccess(user, access);
  if (access === "moderator" && claims.moderator !== true) throw new DaylitError("forbidden");
  return user;
}

/**
 * Reads the caller again inside `transaction`, so that a concurrent sanction, deletion or mode
 * switch commits wholly before or after it.
 */
export async function lockUser(
  { collections }: Dependencies,
  transaction: Transaction,
  userId: string,
  access: AccountAccess = "member",
): Promise<UserDocument> {
  const user = requireData(await transaction.get(collections.users.doc(userId)), "signed_out");
  assertAccess(user, access);
  return user;
}

export function requireActiveProfileId(user: UserDocument): string {
  if (user.activeProfileId === null) throw new DaylitError("profile_missing");
  return user.activeProfileId;
}
