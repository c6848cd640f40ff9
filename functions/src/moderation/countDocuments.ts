import type { Query } from "firebase-admin/firestore";
import { MAX_QUEUE_COUNT } from "../../../domain/reports";

/** Counts the results of `query` up to `MAX_QUEUE_COUNT`, for the cost of one read. */
export async function countDocuments(query: Query): Promise<number> {
  return (await query.limit(MAX_QUEUE_COUNT).count().get()).data().count;
}
