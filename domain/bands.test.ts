import fc from "fast-check";
import { expect, test } from "vitest";
import { getDistanceBand } from "./bands";

test.for([
  [0, "under 2 km"],
  [1.99, "under 2 km"],
  [2, "5 km"],
  [3.4, "5 km"],
  [5, "5 km"],
  [5.01, "10 km"],
  [100, "100 km"],
  [100.01, "100+ km"],
])("%d km is shown as %s", ([distanceKm, band]) => {
  expect(getDistanceBand(distanceKm)).toBe(band);
});

test("a band is the smallest limit that covers the distance", () => {
  const property = fc.property(fc.integer({ min: 2000, max: 100_000 }), (distanceMeters) => {
    const coveringLimits = [5, 10, 25, 50, 100].filter((km) => km * 1000 >= distanceMeters);
    expect(getDistanceBand(distanceMeters / 1000)).toBe(`${Math.min(...coveringLimits)} km`);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
