import { doc } from "firebase/firestore";
import type { NotificationChoices } from "../domain/notifications";
import type { Backend } from "./backend";
import { commitDocument } from "./commitDocument";
import { watchDocument } from "./listeners";

export function watchNotificationChoices(backend: Backend, userId: string) {
  return watchDocument<NotificationChoices>(backend, `notificationChoices/${userId}`);
}

export function saveNotificationChoices(
  { firestore }: Backend,
  userId: string,
  choices: NotificationChoices,
): Promise<void> {
  return commitDocument(doc(firestore, "notificationChoices", userId), choices);
}
