import type { NotificationKind } from "../../../domain/notifications";
import type { Dependencies } from "../dependencies";
import { sendPushOnce } from "./sendPushOnce";

/** Sends a push to the owner of `profileId`, unless the profile has been deleted. */
export async function notifyProfile(
  dependencies: Dependencies,
  profileId: string,
  kind: NotificationKind,
  eventId: string,
): Promise<void> {
  const profile = (await dependencies.collections.profiles.doc(profileId).get()).data();
  if (profile) await sendPushOnce(dependencies, { userId: profile.userId, kind, eventId });
}
