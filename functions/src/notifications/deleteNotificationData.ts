import type { UserDocument } from "../../../domain/documents/user";
import { deleteQueryResults } from "../deleteQueryResults";
import type { Dependencies } from "../dependencies";

/** Push receipts are left to their TTL policy: they hold no user id. */
export async function deleteNotificationData(
  { collections }: Dependencies,
  user: UserDocument,
): Promise<void> {
  await deleteQueryResults(collections.pushTokens.where("userId", "==", user.id));
  await collections.notificationChoices.doc(user.id).delete();
}
