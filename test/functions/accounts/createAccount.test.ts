import { describe, expect, vi } from "vitest";
import { TICKET_TTL_MS } from "../../../functions/src/auth/signUpTickets";
import { test } from "../../support/backendTest";
import { deleteAccount } from "../../support/deletion";
import { getTokenUserId, redeemTicket, signUp, verifyAddress } from "../../support/signIn";
import { findPathsContaining, readStoredData } from "../../support/storedData";

const EMAIL = "maya@daylit.test";

test("creates a member and a verified Auth user with the same id", async ({ backend }) => {
  const account = await signUp(backend, EMAIL, { timeZone: "Europe/Lisbon", role: "moderator" });

  expect(await backend.readUser(account)).toMatchObject({
    authSubject: account.userId,
    birthDate: "1996-05-14",
    timeZone: "Europe/Lisbon",
    role: "member",
    status: "active",
  });
  const authUser = await backend.auth.getUser(account.userId);
  expect(authUser).toMatchObject({ email: EMAIL, emailVerified: true });
});

test("lets a member sign in after creating the Auth user failed", async ({ backend }) => {
  vi.spyOn(backend.auth, "createUser").mockRejectedValueOnce(new Error("Auth is unavailable"));
  await expect(signUp(backend, EMAIL)).rejects.toThrow("Auth is unavailable");

  const userId = getTokenUserId(await verifyAddress(backend, EMAIL));
  expect(await backend.auth.getUser(userId)).toMatchObject({ email: EMAIL });
});

describe("the age check", () => {
  test("stores nothing about someone under 18", async ({ backend }) => {
    const { ticket } = await verifyAddress(backend, EMAIL);
    const storedData = await readStoredData(backend);
    const creation = redeemTicket(backend, ticket, { birthDate: "2010-01-06" });

    await expect(creation).rejects.toThrow("underage");
    expect(await readStoredData(backend)).toEqual(storedData);
    expect(findPathsContaining(storedData, [EMAIL])).toEqual([]);
  });

  test.for([
    ["2009-01-07", "UTC", "2027-01-07T00:00:00Z"],
    ["2009-01-07", "Pacific/Auckland", "2027-01-06T11:00:00Z"],
    ["2009-01-07", "America/Los_Angeles", "2027-01-07T08:00:00Z"],
    ["2008-02-29", "UTC", "2026-03-01T00:00:00Z"],
  ])(
    "admits someone born on %s in %s from %s",
    async ([birthDate, timeZone, time], { backend }) => {
      backend.clock.setTime(Date.parse(time) - 1);
      const { ticket } = await verifyAddress(backend, EMAIL);
      const createAccount = () => redeemTicket(backend, ticket, { birthDate, timeZone });
      await expect(createAccount()).rejects.toThrow("underage");

      backend.clock.advanceTime(1);
      expect(await createAccount()).toHaveProperty("token");
    },
  );

  test.for([
    { birthDate: "1997-02-29" },
    { birthDate: "1996-05-14T00:00:00Z" },
    { birthDate: "0096-05-14" },
    { hasAcceptedTerms: false },
    { timeZone: "Mars/Olympus_Mons" },
  ])("refuses %j and keeps the ticket valid", async (changes, { backend }) => {
    const { ticket } = await verifyAddress(backend, EMAIL);
    await expect(redeemTicket(backend, ticket, changes)).rejects.toThrow("invalid_input");
    expect(await redeemTicket(backend, ticket)).toHaveProperty("token");
  });
});

describe("a ticket", () => {
  test("expires", async ({ backend }) => {
    const { ticket } = await verifyAddress(backend, EMAIL);
    backend.clock.advanceTime(TICKET_TTL_MS);
    await expect(redeemTicket(backend, ticket)).rejects.toThrow("ticket_expired");
  });

  test("works once, even if its account is deleted", async ({ backend }) => {
    const { ticket } = await verifyAddress(backend, EMAIL);
    const userId = getTokenUserId(await redeemTicket(backend, ticket));
    await deleteAccount(backend, { userId });
    await expect(redeemTicket(backend, ticket)).rejects.toThrow("ticket_expired");
  });

  test("is valid for its own address only", async ({ backend }) => {
    const { ticket } = await verifyAddress(backend, EMAIL);
    const alteredTicket = ticket.replace(EMAIL, "theo@daylit.test");
    await expect(redeemTicket(backend, alteredTicket)).rejects.toThrow("ticket_expired");
  });

  test("creates no second account and changes no birth date", async ({ backend }) => {
    const { ticket } = await verifyAddress(backend, EMAIL);
    await signUp(backend, EMAIL);
    const creation = redeemTicket(backend, ticket, { birthDate: "1980-01-01" });

    await expect(creation).rejects.toThrow("ticket_expired");
    const users = await backend.collections.users.get();
    expect(users.docs.map((snapshot) => snapshot.get("birthDate"))).toEqual(["1996-05-14"]);
  });
});
