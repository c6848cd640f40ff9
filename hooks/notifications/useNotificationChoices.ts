import { useMutation } from "@tanstack/react-query";
import { useMemo } from "react";
import { useServices } from "../../context/ServicesContext";
import { useAccount } from "../../context/SessionContext";
import { DEFAULT_NOTIFICATION_CHOICES, type NotificationChoices } from "../../domain/notifications";
import {
  saveNotificationChoices,
  watchNotificationChoices,
} from "../../networking/notificationChoices";
import { useSubscription } from "../../util/useSubscription";

interface ChoicesEdit {
  choices: NotificationChoices;
  /** The listener's value when the edit was made. */
  baseline: NotificationChoices | null | undefined;
}

/** `choices` is undefined until loaded. An edit shows at once and is rolled back if it fails. */
export function useNotificationChoices() {
  const { backend } = useServices();
  const userId = useAccount().user.id;
  const stored = useSubscription(
    useMemo(() => watchNotificationChoices(backend, userId), [backend, userId]),
  );
  const save = useMutation({
    mutationFn: ({ choices }: ChoicesEdit) => saveNotificationChoices(backend, userId, choices),
    // Mutations of one scope run in order.
    scope: { id: "notificationChoices" },
  });

  const storedChoices = stored.data === null ? DEFAULT_NOTIFICATION_CHOICES : stored.data;
  const hasOptimisticValue =
    save.isPending || (save.isSuccess && save.variables.baseline === stored.data);
  return {
    choices: hasOptimisticValue ? save.variables.choices : storedChoices,
    error: stored.error,
    refetch: stored.refetch,
    saveChoices: (choices: NotificationChoices) => save.mutate({ choices, baseline: stored.data }),
  };
}
