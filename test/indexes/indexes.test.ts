import { expect, test } from "vitest";
import { fieldOverrides, indexes } from "../../firestore.indexes.json";
import { extractQueries } from "./extractQueries";
import {
  formatRequirement,
  hasSingleFieldIndexes,
  needsCompositeIndex,
  servesQuery,
} from "./indexRequirements";

// The emulator runs any query without an index, so only these tests can find a missing one.
const SOURCE_DIRECTORIES = ["functions/src", "networking", "adapters", "scripts"];
const { queries, unattributedLocations } = extractQueries(SOURCE_DIRECTORIES);

test("every where and orderBy clause is attributed to a collection", () => {
  expect(unattributedLocations).toEqual([]);
});

test("every compound query has a composite index", () => {
  const unserved = queries
    .filter(needsCompositeIndex)
    .filter((query) => !indexes.some((index) => servesQuery(index, query)));
  expect(unserved.map(formatRequirement)).toEqual([]);
});

test("every other query has its single-field indexes", () => {
  const unserved = queries.filter(
    (query) => !needsCompositeIndex(query) && !hasSingleFieldIndexes(fieldOverrides, query),
  );
  expect(unserved.map(formatRequirement)).toEqual([]);
});

test("every composite index serves a query", () => {
  const unused = indexes.filter((index) => !queries.some((query) => servesQuery(index, query)));
  expect(unused).toEqual([]);
});
