import fc from "fast-check";
import { expect, test } from "vitest";
import { computeLookupKeys, isNearDuplicate, MAX_DUPLICATE_DISTANCE } from "./hashKeys";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const FIRESTORE_DISJUNCTION_LIMIT = 30;

const formatHash = (value) => value.toString(16).padStart(16, "0");
const hashes = fc.bigInt(0n, 2n ** 64n - 1n).map(formatHash);
const createBitIndexes = (constraints) => fc.uniqueArray(fc.bigInt(0n, 63n), constraints);

function flipBits(hash, bitIndexes) {
  return formatHash(
    bitIndexes.reduce((value, index) => value ^ (1n << index), BigInt(`0x${hash}`)),
  );
}

function hasSharedKey(hash, otherHash) {
  const keys = computeLookupKeys(hash);
  return computeLookupKeys(otherHash).some((key) => keys.includes(key));
}

test("every hash within the maximum distance shares a lookup key", () => {
  const bitIndexes = createBitIndexes({ maxLength: MAX_DUPLICATE_DISTANCE });
  fc.assert(
    fc.property(hashes, bitIndexes, (hash, indexes) => {
      expect(hasSharedKey(hash, flipBits(hash, indexes))).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test("hashes are near-duplicates up to exactly the maximum distance", () => {
  fc.assert(
    fc.property(hashes, createBitIndexes({ maxLength: 8 }), (hash, indexes) => {
      const isExpected = indexes.length <= MAX_DUPLICATE_DISTANCE;
      expect(isNearDuplicate(hash, flipBits(hash, indexes))).toBe(isExpected);
    }),
    PROPERTY_OPTIONS,
  );
});

test("a lookup matches none of 1,000 random hashes", () => {
  const [hash, ...otherHashes] = fc.sample(fc.noBias(hashes), { seed: 1, numRuns: 1001 });
  expect(otherHashes.filter((otherHash) => hasSharedKey(hash, otherHash))).toEqual([]);
});

test("the keys of a hash fit in one Firestore query", () => {
  expect(computeLookupKeys(formatHash(0n)).length).toBeLessThanOrEqual(FIRESTORE_DISJUNCTION_LIMIT);
});
