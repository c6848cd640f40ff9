import type { Query } from "firebase-admin/firestore";

/**
 * Reads the first `pageSize` results of `query` that pass `isVisible`, and the one after them.
 * Hidden results affect neither the page's length nor `next`, so a cursor cannot reveal them.
 */
export async function readFilteredPage<Document>(
  query: Query<Document>,
  pageSize: number,
  isVisible: (document: Document) => boolean,
) {
  const documents: Document[] = [];
  let remainingQuery = query;
  while (documents.length <= pageSize) {
    const missingCount = pageSize + 1 - documents.length;
    const { docs } = await remainingQuery.limit(missingCount).get();
    documents.push(...docs.map((snapshot) => snapshot.data()).filter(isVisible));
    if (docs.length < missingCount) break;
    remainingQuery = query.startAfter(docs.at(-1));
  }
  return { documents: documents.slice(0, pageSize), next: documents[pageSize] };
}
