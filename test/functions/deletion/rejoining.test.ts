import { describe, expect, vi } from "vitest";
import { sweepDeletions } from "../../../functions/src/accounts/finishDeletion";
import { test } from "../../support/backendTest";
import { deleteAccount, interruptDeletion } from "../../support/deletion";
import { sanctionMember } from "../../support/moderation";
import { answerChallenge, registerPasskey } from "../../support/passkeys";
import { signUp } from "../../support/signIn";

vi.mock("firebase-functions/logger");

describe("while a deletion is unfinished", () => {
  test("the profile is already hidden", async ({ backend }) => {
    const member = await backend.createMember();
    await interruptDeletion(backend, member);
    expect(await backend.readProfile(member)).toMatchObject({ visible: false });
  });

  test("a passkey no longer signs in", async ({ backend }) => {
    const account = await backend.createAccount();
    const authenticator = await registerPasskey(backend, account);
    await interruptDeletion(backend, account);

    const assertion = await answerChallenge(backend, authenticator);
    await expect(backend.callAs(null, "finishPasskeySignIn", assertion)).rejects.toThrow(
      "signed_out",
    );
  });

  test("the address can join again, and the sweep leaves the new account", async ({ backend }) => {
    const formerAccount = await backend.createAccount();
    await interruptDeletion(backend, formerAccount);
    const account = await signUp(backend, formerAccount.email);
    await sweepDeletions(backend);

    expect(await backend.readUser(formerAccount)).toBeUndefined();
    expect(await backend.readUser(account)).toMatchObject({ status: "active" });
    expect(await backend.auth.getUserByEmail(account.email)).toMatchObject({ uid: account.userId });
  });
});

test("a ban applies to a new account with the same address", async ({ backend }) => {
  const member = await backend.createMember();
  await sanctionMember(backend, member, { action: "ban" });
  await deleteAccount(backend, member);

  const account = await signUp(backend, member.email.toUpperCase());
  expect(await backend.readUser(account)).toMatchObject({ status: "banned" });
});
