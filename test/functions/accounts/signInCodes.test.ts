import * as logger from "firebase-functions/logger";
import { describe, expect, vi } from "vitest";
import { MINUTE_MS } from "../../../domain/time";
import { hashVisitor } from "../../../functions/src/auth/hashVisitor";
import {
  ADDRESS_BURST_LIMIT,
  ADDRESS_DAILY_LIMIT,
  VISITOR_LIMIT,
} from "../../../functions/src/auth/sendSignInCode";
import { test } from "../../support/backendTest";
import {
  getIncorrectCode,
  getTokenUserId,
  requestCode,
  verifyAddress,
  verifyCode,
} from "../../support/signIn";
import { findPathsContaining, readStoredData } from "../../support/storedData";

vi.mock("firebase-functions/logger");

const EMAIL = "maya@daylit.test";
const IP_ADDRESS = "192.0.2.1";

/** Verifies `code` and returns the status, or the error code of a refusal. */
function getOutcome(backend, code) {
  return verifyCode(backend, EMAIL, code).then(
    (result) => result.status,
    (error) => error.code,
  );
}

async function requestCodes(backend, count) {
  for (let index = 0; index < count; index++) await requestCode(backend, EMAIL);
}

async function failAttempts(backend, code, count) {
  for (let index = 0; index < count; index++) {
    expect(await getOutcome(backend, getIncorrectCode(code))).toBe("code_incorrect");
  }
}

describe("sendSignInCode", () => {
  test("answers a known and an unknown address alike", async ({ backend }) => {
    const { email } = await backend.createAccount();
    expect(await backend.callAs(null, "sendSignInCode", { email })).toBeUndefined();
    expect(await backend.callAs(null, "sendSignInCode", { email: EMAIL })).toBeUndefined();

    const [known, unknown] = backend.sentMail.map(({ text }) => text.replace(/\d{6}/, ""));
    expect(known).toBe(unknown);
  });

  test("stores no code, e-mail address or IP address", async ({ backend }) => {
    const code = await requestCode(backend, EMAIL, IP_ADDRESS);
    const storedData = await readStoredData(backend);
    expect(findPathsContaining(storedData, [`"${code}"`, EMAIL, IP_ADDRESS])).toEqual([]);
  });

  test("limits a burst of codes to one address", async ({ backend }) => {
    await requestCodes(backend, ADDRESS_BURST_LIMIT.maxCount);
    await expect(requestCode(backend, EMAIL, IP_ADDRESS)).rejects.toThrow("too_many_codes");
    expect(backend.sentMail).toHaveLength(ADDRESS_BURST_LIMIT.maxCount);
  });

  test("limits a day's codes to one address", async ({ backend }) => {
    while (backend.sentMail.length < ADDRESS_DAILY_LIMIT.maxCount) {
      await requestCodes(backend, ADDRESS_BURST_LIMIT.maxCount);
      backend.clock.advanceTime(ADDRESS_BURST_LIMIT.windowMs);
    }
    await expect(requestCode(backend, EMAIL)).rejects.toThrow("too_many_codes");

    backend.clock.advanceTime(ADDRESS_DAILY_LIMIT.windowMs);
    expect(await requestCode(backend, EMAIL)).toMatch(/^\d{6}$/);
  });

  test("limits one caller across addresses without affecting another", async ({ backend }) => {
    await requestCode(backend, "first@daylit.test", IP_ADDRESS);
    const subject = hashVisitor(backend.settings, { ipAddress: IP_ADDRESS });
    const counters = await backend.collections.rateLimits.where("subject", "==", subject).get();
    await counters.docs[0].ref.update({ count: VISITOR_LIMIT.maxCount - 1 });
    await requestCode(backend, "last@daylit.test", IP_ADDRESS);

    await expect(requestCode(backend, EMAIL, IP_ADDRESS)).rejects.toThrow("too_many_requests");
    expect(await requestCode(backend, EMAIL, "192.0.2.2")).toMatch(/^\d{6}$/);
  });

  test("keeps the earlier code valid when a resend fails", async ({ backend }) => {
    const code = await requestCode(backend, EMAIL);
    vi.spyOn(backend.mailer, "send").mockRejectedValue(new Error("Connection refused"));

    await expect(requestCode(backend, EMAIL)).rejects.toThrow("mail_undeliverable");
    expect(await getOutcome(backend, code)).toBe("signUpRequired");
  });

  test("logs a mail failure without the code or the address", async ({ backend }) => {
    vi.spyOn(backend.mailer, "send").mockImplementation(async ({ to, text }) => {
      throw new Error(`550 <${to}> rejected: ${text}`);
    });
    await expect(requestCode(backend, EMAIL)).rejects.toThrow("mail_undeliverable");

    const [, { reason }] = logger.error.mock.lastCall;
    expect(reason).toContain("550 <[address]> rejected: Your Daylit code is [code]");
  });
});

describe("verifySignInCode", () => {
  test("gives a member a token for their account", async ({ backend }) => {
    const { email, userId } = await backend.createAccount();
    expect(getTokenUserId(await verifyAddress(backend, email))).toBe(userId);
  });

  test("gives a new address a ticket and no token", async ({ backend }) => {
    const result = await verifyAddress(backend, EMAIL);
    expect(result).toEqual({ status: "signUpRequired", ticket: expect.any(String) });
  });

  test("accepts an address in any case and a code with spaces", async ({ backend }) => {
    const { userId } = await backend.createAccount({ email: EMAIL });
    const code = await requestCode(backend, "  Maya@Daylit.TEST ");
    const result = await verifyCode(backend, "MAYA@daylit.test\n", ` ${[...code].join(" ")}\n`);

    expect(backend.sentMail[0].to).toBe(EMAIL);
    expect(getTokenUserId(result)).toBe(userId);
  });

  test.for([
    [10 * MINUTE_MS - 1, "signUpRequired"],
    [10 * MINUTE_MS, "code_expired"],
  ])("answers a code that is %i ms old with %s", async ([ageMs, expected], { backend }) => {
    const code = await requestCode(backend, EMAIL);
    backend.clock.advanceTime(ageMs);
    expect(await getOutcome(backend, code)).toBe(expected);
  });

  test("refuses the code of another address", async ({ backend }) => {
    const code = await requestCode(backend, "theo@daylit.test");
    expect(await getOutcome(backend, code)).toBe("code_expired");
  });

  test.for([
    [4, "signUpRequired"],
    [5, "code_attempts_exceeded"],
  ])(
    "answers the correct code after %i failures with %s",
    async ([count, expected], { backend }) => {
      const code = await requestCode(backend, EMAIL);
      await failAttempts(backend, code, count);
      expect(await getOutcome(backend, code)).toBe(expected);
    },
  );

  test("allows new attempts for a new code", async ({ backend }) => {
    await failAttempts(backend, await requestCode(backend, EMAIL), 5);
    expect(await getOutcome(backend, await requestCode(backend, EMAIL))).toBe("signUpRequired");
  });

  test("finds the account after a client deleted its own Auth record", async ({ backend }) => {
    const { email, userId } = await backend.createAccount();
    await backend.auth.deleteUser(userId);

    expect(getTokenUserId(await verifyAddress(backend, email))).toBe(userId);
    expect(await backend.auth.getUser(userId)).toMatchObject({ email });
  });

  test("ignores an Auth record that claims the address", async ({ backend }) => {
    const { userId } = await backend.createAccount();
    await backend.auth.updateUser(userId, { email: EMAIL, emailVerified: false });
    expect(await verifyAddress(backend, EMAIL)).toMatchObject({ status: "signUpRequired" });
  });
});

describe.concurrent("concurrent attempts", () => {
  test("compare at most five guesses", async ({ backend }) => {
    const guess = getIncorrectCode(await requestCode(backend, EMAIL));
    const outcomes = await Promise.all(Array.from({ length: 7 }, () => getOutcome(backend, guess)));
    expect(outcomes.sort()).toEqual([
      ...Array(2).fill("code_attempts_exceeded"),
      ...Array(5).fill("code_incorrect"),
    ]);
  });

  test("use a correct code once", async ({ backend }) => {
    const code = await requestCode(backend, EMAIL);
    const outcomes = await Promise.all([getOutcome(backend, code), getOutcome(backend, code)]);
    expect(outcomes.sort()).toEqual(["code_expired", "signUpRequired"]);
  });
});
