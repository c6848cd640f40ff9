import { execa } from "execa";
import { expect } from "vitest";
import { setRole } from "../../../functions/src/moderation/setRole";
import { test } from "./fixtures";

async function readRole(backend, account) {
  const { customClaims } = await backend.auth.getUser(account.userId);
  return { role: (await backend.readUser(account)).role, claim: customClaims?.moderator };
}

test("the command grants the role and the claim", async ({ backend }) => {
  const account = await backend.createAccount();
  const options = ["--project", backend.projectId, "--email", account.email.toUpperCase()];
  await execa({ preferLocal: true })`tsx scripts/setRole.ts ${options} --role moderator`;

  expect(await readRole(backend, account)).toEqual({ role: "moderator", claim: true });
});

test("revoking clears the role and the claim", async ({ backend, moderator }) => {
  await setRole(backend, moderator.email, "member");
  expect(await readRole(backend, moderator)).toEqual({ role: "member", claim: false });
});

test("a token that still holds the claim is refused after revoking", async ({
  backend,
  moderator,
}) => {
  await setRole(backend, moderator.email, "member");
  await expect(backend.callAs(moderator, "listReports")).rejects.toThrow("forbidden");
});

test("an unverified address is refused", async ({ backend, reported }) => {
  await backend.auth.updateUser(reported.userId, { emailVerified: false });
  await expect(setRole(backend, reported.email, "moderator")).rejects.toThrow(reported.email);
});

test("revokes the role of a moderator who deleted their Auth record", async ({
  backend,
  reporter,
}) => {
  await setRole(backend, reporter.email, "moderator");
  await backend.auth.deleteUser(reporter.userId);
  await setRole(backend, reporter.email, "member");
  expect((await backend.readUser(reporter)).role).toBe("member");
});
