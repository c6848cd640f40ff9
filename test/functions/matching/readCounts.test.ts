import { expect } from "vitest";
import { DAY_MS, HOUR_MS } from "../../../domain/time";
import { test as backendTest } from "../../support/backendTest";
import { attachMeter } from "../../support/firestoreMeter";
import { insertEligibleMembers, insertPasses } from "../../support/insertMembers";
import {
  callOnProfile,
  insertNudges,
  listProfileIds,
  openDiscover,
} from "../../support/matchingActions";

const test = backendTest.extend({
  measureUsage: ({ backend }, use) => use(attachMeter(backend.firestore)),
});

test("the meter counts a missed lookup and an empty query as one read each", async ({
  backend,
  measureUsage,
}) => {
  const { users, matches } = backend.collections;
  await insertEligibleMembers(backend, 3);
  const usage = await measureUsage(async () => {
    await Promise.all([users.doc("missing").get(), matches.get()]);
    await users.get();
  });

  expect(usage).toMatchObject({ docsRead: 5, roundTrips: 2 });
});

test("the day's first batch takes at most 60 reads and 5 round trips", async ({
  backend,
  measureUsage,
}) => {
  const [viewer] = await insertEligibleMembers(backend, 100);
  const usage = await measureUsage(() => openDiscover(backend, viewer));

  expect(usage.docsRead).toBeLessThanOrEqual(60);
  expect(usage.roundTrips).toBeLessThanOrEqual(5);
});

test("a second visit takes at most 30 reads with many unanswered Nudges", async ({
  backend,
  measureUsage,
}) => {
  const [viewer, ...nudgers] = await insertEligibleMembers(backend, 36);
  await insertNudges(backend, nudgers, viewer);
  await openDiscover(backend, viewer);

  const usage = await measureUsage(() => openDiscover(backend, viewer));
  expect(usage.docsRead).toBeLessThanOrEqual(30);
});

test.for([
  ["an hour", HOUR_MS, { docsRead: 5, docsWritten: 0 }],
  ["a day", DAY_MS, { docsRead: 6, docsWritten: 1 }],
])(
  "an exhausted pool is not read again after %s",
  async ([, delayMs, expectedUsage], { backend, measureUsage }) => {
    const [viewer, ...others] = await insertEligibleMembers(backend, 50);
    await insertPasses(backend, viewer, others);
    backend.clock.advanceTime(HOUR_MS);
    await openDiscover(backend, viewer);
    backend.clock.advanceTime(delayMs);

    expect(await measureUsage(() => openDiscover(backend, viewer))).toMatchObject(expectedUsage);
  },
);

test("a Nudge takes at most 12 reads", async ({ backend, measureUsage }) => {
  const [member, other] = await insertEligibleMembers(backend, 2);
  await openDiscover(backend, member);

  const usage = await measureUsage(() => callOnProfile(backend, member, "nudge", other));
  expect(usage.docsRead).toBeLessThanOrEqual(12);
});

test(
  "the last ten people are found after 2,000 passes, in calls of at most 1,000 reads",
  { timeout: 180_000 },
  async ({ backend, measureUsage }) => {
    const [viewer, ...others] = await insertEligibleMembers(backend, 2011, { maxDistanceKm: 5 });
    await insertPasses(backend, viewer, others.slice(10));

    let usage;
    do {
      usage = await measureUsage(() => backend.callAs(viewer, "buildBatch"));
      expect(usage.docsRead).toBeLessThanOrEqual(1000);
    } while (usage.result.isSearching);

    expect(listProfileIds(usage.result.cards).sort()).toEqual(
      listProfileIds(others.slice(0, 10)).sort(),
    );
  },
);
