import fc from "fast-check";
import { distanceBetween } from "geofire-common";
import { expect, test } from "vitest";
import { getFilterBox } from "./grid";
import { listCandidatePartitions, listViewerPartitions } from "./poolEntry";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 3000 };

/** fast-check favours the bounds, which are the poles and the date line. */
function createDegreesArbitrary(maxDegrees) {
  return fc.integer({ min: -100 * maxDegrees, max: 100 * maxDegrees }).map((value) => value / 100);
}

function buildProfile(position, maxDistanceKm) {
  return { mode: "hookups", gender: "man", interestedIn: ["man"], position, maxDistanceKm };
}

const positions = fc.record({ lat: createDegreesArbitrary(90), lng: createDegreesArbitrary(180) });
const distanceLimits = fc.integer({ min: 5, max: 300 });
const offsets = fc.oneof(createDegreesArbitrary(0.5), createDegreesArbitrary(3));

const nearbyPairs = fc
  .tuple(positions, offsets, fc.oneof(offsets, createDegreesArbitrary(180)))
  .map(([from, latOffset, lngOffset]) => {
    const lat = Math.max(-90, Math.min(90, from.lat + latOffset));
    const lng = ((from.lng + lngOffset + 540) % 360) - 180;
    const distanceKm = Math.ceil(distanceBetween([from.lat, from.lng], [lat, lng]));
    return { from, to: { lat, lng }, distanceKm: Math.max(5, distanceKm) };
  })
  .filter(({ distanceKm }) => distanceKm <= 300);

test("a viewer's partition lists every candidate within both distance limits", () => {
  const property = fc.property(
    nearbyPairs,
    distanceLimits,
    distanceLimits,
    ({ from, to, distanceKm }, viewerLimitKm, candidateLimitKm) => {
      const viewer = buildProfile(from, Math.max(distanceKm, viewerLimitKm));
      const candidate = buildProfile(to, Math.max(distanceKm, candidateLimitKm));
      expect(listCandidatePartitions(candidate)).toContain(listViewerPartitions(viewer)[0]);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a filter box contains every position within its radius", () => {
  const property = fc.property(nearbyPairs, ({ from, to, distanceKm }) => {
    const { south, north, west, east } = getFilterBox(from, distanceKm);
    expect(south <= to.lat && to.lat <= north && west <= to.lng && to.lng <= east).toBe(true);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a profile is in at most 16 partitions per gender of interest", () => {
  const property = fc.property(positions, distanceLimits, (position, limitKm) => {
    expect(listCandidatePartitions(buildProfile(position, limitKm)).length).toBeLessThanOrEqual(16);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
