import { describe, expect } from "vitest";
import { DAY_MS } from "../../../domain/time";
import { test } from "../../support/backendTest";
import { editProfile, moveMember } from "../../support/matchingActions";

function moveToLatitude(backend, member, lat) {
  return moveMember(backend, member, { lat, lng: 10 });
}

describe("chooseMode", () => {
  test("creates a hidden profile and starts no cooldown", async ({ backend }) => {
    const account = await backend.createAccount();
    await backend.callAs(account, "chooseMode", { mode: "hookups" });

    const user = await backend.readUser(account);
    expect(user).toMatchObject({ activeMode: "hookups", lastModeSwitchAt: null });
    const profile = await backend.readProfile({ profileId: user.activeProfileId });
    expect(profile).toMatchObject({ mode: "hookups", visible: false });
  });

  test("returns to the same profile when the member changes their mind twice", async ({
    backend,
  }) => {
    const account = await backend.createAccount();
    await backend.callAs(account, "chooseMode", { mode: "hookups" });
    const { activeProfileId } = await backend.readUser(account);
    await backend.callAs(account, "chooseMode", { mode: "relationship" });
    await backend.callAs(account, "chooseMode", { mode: "hookups" });

    expect(await backend.readUser(account)).toMatchObject({ activeProfileId });
  });

  test("cannot bypass the switch cooldown after onboarding", async ({ backend }) => {
    const member = await backend.createMember();
    const choice = backend.callAs(member, "chooseMode", { mode: "hookups" });
    await expect(choice).rejects.toThrow("mode_already_chosen");
  });
});

describe("saveProfile", () => {
  test("stores pasted text in normalized form", async ({ backend }) => {
    const member = await backend.createMember();
    await editProfile(backend, member, {
      displayName: " Ine\u0302s\u00a0 M\u202e ",
      bio: "a\r\nb ",
    });
    expect(await backend.readProfile(member)).toMatchObject({ displayName: "Inês M", bio: "a\nb" });
  });

  test("counts an emoji as one character", async ({ backend }) => {
    const member = await backend.createMember();
    await editProfile(backend, member, { bio: "🌞".repeat(500) });
    expect((await backend.readProfile(member)).bio).toBe("🌞".repeat(500));
  });

  test.for([
    ["an invisible name", { displayName: "\u200d\u3164" }],
    ["a 41-character name", { displayName: "a".repeat(41) }],
    ["a 501-character bio", { bio: "a".repeat(501) }],
    ["no gender of interest", { interestedIn: [] }],
    ["a minimum age of 17", { ageMin: 17 }],
    ["an inverted age range", { ageMin: 40, ageMax: 30 }],
    ["a distance between two bands", { maxDistanceKm: 37 }],
    ["a distance of 301 km", { maxDistanceKm: 301 }],
  ])("refuses %s", async ([, changes], { backend }) => {
    const member = await backend.createMember();
    await expect(editProfile(backend, member, changes)).rejects.toThrow("invalid_input");
  });

  test("ignores a client-supplied visibility", async ({ backend }) => {
    const member = await backend.createMember({ pictures: [] });
    await editProfile(backend, member, { visible: true });
    expect((await backend.readProfile(member)).visible).toBe(false);
  });

  test("refuses another member's profile", async ({ backend }) => {
    const [member, other] = await Promise.all([backend.createMember(), backend.createMember()]);
    const saving = editProfile(backend, { ...member, profileId: other.profileId }, {});
    await expect(saving).rejects.toThrow("profile_missing");
  });
});

describe("saveLocation", () => {
  test("rounds coordinates to 2 decimals", async ({ backend }) => {
    const member = await backend.createMember();
    await backend.callAs(member, "saveLocation", { lat: 51.50735, lng: -0.12776, source: "gps" });
    expect((await backend.readProfile(member)).position).toEqual({ lat: 51.51, lng: -0.13 });
  });

  test("refuses the eleventh move until a day has passed", async ({ backend }) => {
    const member = await backend.createMember();
    for (let lat = 1; lat <= 10; lat++) await moveToLatitude(backend, member, lat);

    await expect(moveToLatitude(backend, member, 11)).rejects.toThrow("too_many_moves");
    backend.clock.advanceTime(DAY_MS);
    await expect(moveToLatitude(backend, member, 11)).resolves.toBeUndefined();
  });

  test("does not count an unchanged position as a move", async ({ backend }) => {
    const member = await backend.createMember();
    for (let index = 0; index < 11; index++) await moveToLatitude(backend, member, 1);
    await expect(moveToLatitude(backend, member, 2)).resolves.toBeUndefined();
  });
});
