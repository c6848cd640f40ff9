const ARRAY_OPERATORS = ["array-contains", "array-contains-any"];
const EQUALITY_OPERATORS = ["==", "in", ...ARRAY_OPERATORS];
const ORDER_BY_DIRECTION = { asc: "ASCENDING", desc: "DESCENDING" };

function formatIndexField({ fieldPath, order, arrayConfig }) {
  return `${fieldPath} ${order ?? arrayConfig}`;
}

/** Firestore sorts by the explicit orders, then by the other range fields in alphabetical order. */
function listSortFields({ filters, orders }) {
  const rangeFields = filters
    .filter(({ operator }) => !EQUALITY_OPERATORS.includes(operator))
    .map(({ field }) => field);
  const implicitOrders = [...new Set(rangeFields)]
    .filter((field) => !orders.some((order) => order.field === field))
    .sort()
    .map((field) => ({ field, direction: orders.at(-1)?.direction ?? "asc" }));
  return [...orders, ...implicitOrders]
    .filter(({ field }) => field !== "__name__")
    .map(({ field, direction }) => ({ fieldPath: field, order: ORDER_BY_DIRECTION[direction] }));
}

function listEqualityFields({ filters }) {
  return filters
    .filter(({ field, operator }) => field !== "__name__" && EQUALITY_OPERATORS.includes(operator))
    .map(({ field, operator }) =>
      ARRAY_OPERATORS.includes(operator)
        ? { fieldPath: field, arrayConfig: "CONTAINS" }
        : { fieldPath: field, order: "ASCENDING" },
    );
}

function listIndexFields(query) {
  return [...listEqualityFields(query), ...listSortFields(query)];
}

export function formatRequirement(query) {
  const fields = listIndexFields(query).map(formatIndexField).join(", ");
  return `${query.location} needs ${query.collectionGroup} (${fields})`;
}

/** Scalar equality filters alone need no composite index: Firestore merges single-field indexes. */
export function needsCompositeIndex(query) {
  const fields = listIndexFields(query);
  const isMergeable = listSortFields(query).length === 0 && fields.every(({ order }) => order);
  return fields.length > 1 && !isMergeable;
}

/** True if `index` has the equality fields of `query` in any order, then its sort fields. */
export function servesQuery(index, query) {
  const indexFields = index.fields.map(formatIndexField);
  const equalityFields = listEqualityFields(query).map(formatIndexField);
  const sortFields = listSortFields(query).map(formatIndexField);
  return (
    index.collectionGroup === query.collectionGroup &&
    index.queryScope === query.queryScope &&
    indexFields.slice(0, equalityFields.length).sort().join() === equalityFields.sort().join() &&
    indexFields.slice(equalityFields.length).join() === sortFields.join()
  );
}

/** Single-field indexes are automatic for collection scope, unless an override replaces them. */
export function hasSingleFieldIndexes(fieldOverrides, query) {
  return listIndexFields(query).every(({ fieldPath, order, arrayConfig }) => {
    const override = fieldOverrides.find(
      (candidate) =>
        candidate.collectionGroup === query.collectionGroup &&
        `${fieldPath}.`.startsWith(`${candidate.fieldPath}.`),
    );
    if (!override) return query.queryScope === "COLLECTION";
    return override.indexes.some(
      (index) =>
        index.queryScope === query.queryScope &&
        index.order === order &&
        index.arrayConfig === arrayConfig,
    );
  });
}
