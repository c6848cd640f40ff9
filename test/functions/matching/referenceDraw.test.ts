import { expect } from "vitest";
import { test } from "../../support/backendTest";
import { insertMembers, insertPasses } from "../../support/insertMembers";
import { listCardIds, listProfileIds } from "../../support/matchingActions";
import { generateMember, generatePosition, LONDON } from "../../support/population";
import { createRandom } from "../../support/random";
import { listEligibleMembers } from "../../support/referenceEligibility";

const MEMBER_COUNT = 150;
const VIEWER_COUNT = 8;
const RARE_PREFERENCES = { gender: "agender", interestedIn: ["agender"], ageMin: 18, ageMax: 99 };

const POPULATIONS = [
  { name: "in a dense city", center: LONDON, spreadKm: 4 },
  {
    name: "in the countryside at 300 km",
    center: { lat: -25, lng: 134 },
    spreadKm: 220,
    getOverrides: () => ({ maxDistanceKm: 300 }),
  },
  {
    name: "with rare preferences",
    center: LONDON,
    spreadKm: 2,
    getOverrides: (index) => (index < 13 ? RARE_PREFERENCES : {}),
  },
  { name: "across geohash and grid edges", center: { lat: 0, lng: 0 }, spreadKm: 15 },
  { name: "across the date line", center: { lat: -16.8, lng: 180 }, spreadKm: 15 },
  { name: "around the pole", center: { lat: 89.9, lng: 0 }, spreadKm: 20 },
];

function generatePopulation(random, { center, spreadKm, getOverrides }) {
  return Array.from({ length: MEMBER_COUNT }, (_, index) =>
    generateMember(random, {
      mode: index < 0.9 * MEMBER_COUNT ? "relationship" : "hookups",
      position: generatePosition(random, center, spreadKm),
      ...getOverrides?.(index),
    }),
  );
}

test.for(POPULATIONS)(
  "a batch holds only eligible people, and ten whenever ten exist, $name",
  async (population, { backend }) => {
    const random = createRandom(4);
    const members = await insertMembers(backend, generatePopulation(random, population));
    const batchSizes = [];

    for (const viewer of members.slice(0, VIEWER_COUNT)) {
      const eligible = listEligibleMembers(viewer, members, backend.clock.now());
      const passCount = random.nextInteger(0, 4);
      await insertPasses(backend, viewer, eligible.slice(0, passCount));
      const expectedIds = listProfileIds(eligible.slice(passCount));

      const cardIds = await listCardIds(backend, viewer);
      expect(expectedIds).toEqual(expect.arrayContaining(cardIds));
      expect(new Set(cardIds).size).toBe(Math.min(10, expectedIds.length));
      batchSizes.push(cardIds.length);
    }
    // The population must exercise both cases: only a short batch proves that nobody was missed.
    expect(Math.max(...batchSizes)).toBe(10);
    expect(Math.min(...batchSizes)).toBeLessThan(10);
  },
);
