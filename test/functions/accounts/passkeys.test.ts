import { describe, expect, vi } from "vitest";
import { DAY_MS } from "../../../domain/time";
import { CHALLENGE_LIMIT, CHALLENGE_TTL_MS } from "../../../functions/src/passkeys/challenges";
import { MAX_PASSKEYS_PER_USER } from "../../../functions/src/passkeys/registration";
import { test } from "../../support/backendTest";
import { answerChallenge, createAuthenticator, registerPasskey } from "../../support/passkeys";
import { getTokenUserId } from "../../support/signIn";

vi.mock("firebase-functions/logger");

const INVALID_RESPONSES = [
  { origin: "https://other.test" },
  { relyingPartyId: "other.test" },
  { isUserVerified: false },
];

const finishSignIn = (backend, assertion) => backend.callAs(null, "finishPasskeySignIn", assertion);

async function signIn(backend, authenticator, overrides) {
  return finishSignIn(backend, await answerChallenge(backend, authenticator, overrides));
}

async function createAccountWithPasskey(backend) {
  const account = await backend.createAccount();
  return { account, authenticator: await registerPasskey(backend, account) };
}

describe("registration", () => {
  test("excludes the member's existing credentials", async ({ backend }) => {
    const { account, authenticator } = await createAccountWithPasskey(backend);
    const { excludeCredentials } = await backend.callAs(account, "beginPasskeyRegistration");
    expect(excludeCredentials).toEqual([{ type: "public-key", id: authenticator.credentialId }]);
  });

  test.for(INVALID_RESPONSES)("refuses a response with %j", async (overrides, { backend }) => {
    const registration = registerPasskey(backend, await backend.createAccount(), overrides);
    await expect(registration).rejects.toThrow("passkey_refused");
  });

  test("refuses an attestation certificate without parsing it", async ({ backend }) => {
    const overrides = { format: "packed", statement: new Map([["x5c", [new Uint8Array(8)]]]) };
    const registration = registerPasskey(backend, await backend.createAccount(), overrides);
    await expect(registration).rejects.toMatchObject({
      code: "passkey_refused",
      cause: { message: expect.stringContaining("carries a certificate") },
    });
  });

  test("refuses another member's challenge", async ({ backend }) => {
    const options = await backend.callAs(await backend.createAccount(), "beginPasskeyRegistration");
    const attestation = createAuthenticator().createAttestation(options);
    const stranger = await backend.createAccount();
    const registration = backend.callAs(stranger, "finishPasskeyRegistration", attestation);
    await expect(registration).rejects.toThrow("passkey_refused");
  });

  test("leaves a credential with its first owner", async ({ backend }) => {
    const { account, authenticator } = await createAccountWithPasskey(backend);
    const registration = registerPasskey(backend, await backend.createAccount(), { authenticator });

    await expect(registration).rejects.toThrow("passkey_exists");
    expect(getTokenUserId(await signIn(backend, authenticator))).toBe(account.userId);
  });

  test("enforces the maximum, also for a challenge issued below it", async ({ backend }) => {
    const account = await backend.createAccount();
    const options = await backend.callAs(account, "beginPasskeyRegistration");
    for (let count = 0; count < MAX_PASSKEYS_PER_USER; count++) {
      await registerPasskey(backend, account);
    }

    const attestation = createAuthenticator().createAttestation(options);
    const registration = backend.callAs(account, "finishPasskeyRegistration", attestation);
    await expect(registration).rejects.toThrow("too_many_passkeys");
    await expect(backend.callAs(account, "beginPasskeyRegistration")).rejects.toThrow(
      "too_many_passkeys",
    );
  });
});

describe("sign-in", () => {
  test("returns a token for the owner of the passkey", async ({ backend }) => {
    const { account, authenticator } = await createAccountWithPasskey(backend);
    expect(getTokenUserId(await signIn(backend, authenticator))).toBe(account.userId);
  });

  test.for(INVALID_RESPONSES)("refuses a response with %j", async (overrides, { backend }) => {
    const { authenticator } = await createAccountWithPasskey(backend);
    await expect(signIn(backend, authenticator, overrides)).rejects.toThrow("passkey_refused");
  });

  test("refuses a signature by another key", async ({ backend }) => {
    const { authenticator } = await createAccountWithPasskey(backend);
    const assertion = await answerChallenge(backend, createAuthenticator());
    const attempt = finishSignIn(backend, {
      ...assertion,
      credentialId: authenticator.credentialId,
    });
    await expect(attempt).rejects.toThrow("passkey_refused");
  });

  test("refuses a sign count that did not increase", async ({ backend }) => {
    const { authenticator } = await createAccountWithPasskey(backend);
    await signIn(backend, authenticator, { signCount: 7 });
    await expect(signIn(backend, authenticator, { signCount: 7 })).rejects.toThrow(
      "passkey_refused",
    );
  });
});

describe("a challenge", () => {
  test("works once", async ({ backend }) => {
    const { authenticator } = await createAccountWithPasskey(backend);
    const assertion = await answerChallenge(backend, authenticator);
    await finishSignIn(backend, assertion);
    await expect(finishSignIn(backend, assertion)).rejects.toThrow("passkey_refused");
  });

  test("expires", async ({ backend }) => {
    const { authenticator } = await createAccountWithPasskey(backend);
    const assertion = await answerChallenge(backend, authenticator);
    backend.clock.advanceTime(CHALLENGE_TTL_MS);
    await expect(finishSignIn(backend, assertion)).rejects.toThrow("passkey_refused");
  });

  test("must be the one that was signed", async ({ backend }) => {
    const { authenticator } = await createAccountWithPasskey(backend);
    const assertion = await answerChallenge(backend, authenticator);
    const { challenge } = await backend.callAs(null, "beginPasskeySignIn");
    await expect(finishSignIn(backend, { ...assertion, challenge })).rejects.toThrow(
      "passkey_refused",
    );
  });

  test("is refused to a caller at the limit", async ({ backend }) => {
    await backend.callAs(null, "beginPasskeySignIn");
    const counters = await backend.collections.rateLimits.get();
    await counters.docs[0].ref.update({ count: CHALLENGE_LIMIT.maxCount });
    await expect(backend.callAs(null, "beginPasskeySignIn")).rejects.toThrow("too_many_requests");
  });
});

describe("managing passkeys", () => {
  test("lists the member's own, newest first, with their last use", async ({ backend }) => {
    await createAccountWithPasskey(backend);
    const { account, authenticator } = await createAccountWithPasskey(backend);
    const nowMs = backend.clock.advanceTime(DAY_MS);
    await signIn(backend, authenticator);
    await registerPasskey(backend, account);

    expect(await backend.callAs(account, "listPasskeys")).toEqual([
      { id: expect.any(String), platform: "ios", createdAtMs: nowMs, lastUsedAtMs: null },
      { id: expect.any(String), platform: "ios", createdAtMs: nowMs - DAY_MS, lastUsedAtMs: nowMs },
    ]);
  });

  test("a removed passkey no longer signs in", async ({ backend }) => {
    const { account, authenticator } = await createAccountWithPasskey(backend);
    const [{ id }] = await backend.callAs(account, "listPasskeys");
    await backend.callAs(account, "removePasskey", { passkeyId: id });
    await expect(signIn(backend, authenticator)).rejects.toThrow("passkey_refused");
  });

  test("a stranger cannot remove a passkey", async ({ backend }) => {
    const { account } = await createAccountWithPasskey(backend);
    const [{ id }] = await backend.callAs(account, "listPasskeys");
    await backend.callAs(await backend.createAccount(), "removePasskey", { passkeyId: id });
    expect(await backend.callAs(account, "listPasskeys")).toHaveLength(1);
  });
});
