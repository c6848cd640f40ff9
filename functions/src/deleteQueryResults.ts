import type { Query } from "firebase-admin/firestore";

const DELETE_PAGE_SIZE = 400;

export async function deleteQueryResults(query: Query): Promise<void> {
  for (;;) {
    const page = await query.select().limit(DELETE_PAGE_SIZE).get();
    if (page.empty) return;
    const writes = query.firestore.batch();
    for (const snapshot of page.docs) writes.delete(snapshot.ref);
    await writes.commit();
  }
}
