import { expect } from "vitest";
import { listAccounts } from "../../dev/samples/listAccounts";
import { SAMPLES } from "../../dev/samples/samples";
import { OPEN_PREFERENCES, seedSamples } from "../../dev/samples/seedSamples";
import { sendSampleNudges } from "../../dev/samples/sendSampleNudges";
import { profileDetailsSchema } from "../../domain/contract/profiles";
import { test } from "../support/backendTest";

function seedMode(backend, mode, sampleCount) {
  const samples = SAMPLES.filter((sample) => sample.mode === mode);
  return seedSamples(backend.dependencies, samples.slice(0, sampleCount));
}

test("every sample passes the profile form's validation", () => {
  const invalidSamples = SAMPLES.filter(
    (sample) => !profileDetailsSchema.safeParse({ ...sample, ...OPEN_PREFERENCES }).success,
  );
  expect(invalidSamples).toEqual([]);
});

test("seeding again adds only the missing samples", async ({ backend }) => {
  await seedMode(backend, "relationship", 1);
  await seedMode(backend, "relationship", 2);
  expect((await listAccounts(backend.dependencies)).map(({ email }) => email)).toEqual([
    "maya@daylit.test",
    "moderator@daylit.test",
    "theo@daylit.test",
  ]);
});

test.for([
  {
    mode: "relationship",
    interestedIn: ["agender"],
    ageMin: 99,
    position: { lat: -16.8, lng: 180 },
  },
  { mode: "hookups", gender: "other", ageMax: 18, position: { lat: 90, lng: 0 } },
])(
  "samples Nudge a $mode member whose preferences fit none of them",
  async (options, { backend }) => {
    await seedMode(backend, options.mode, 3);
    const member = await backend.createMember({ ...options, maxDistanceKm: 5 });

    await sendSampleNudges(backend.dependencies, await backend.readProfile(member));

    const { cards } = await backend.callAs(member, "buildBatch");
    expect(cards).toHaveLength(3);
    await backend.callAs(member, "nudge", { profileId: cards[0].profileId });
    expect((await backend.collections.matches.get()).size).toBe(1);
  },
);

test("each request uses samples who have not Nudged yet", async ({ backend }) => {
  await seedMode(backend, "relationship", 4);
  const profile = await backend.readProfile(await backend.createMember());
  expect(await sendSampleNudges(backend.dependencies, profile)).toBe(3);
  expect(await sendSampleNudges(backend.dependencies, profile)).toBe(1);
});
