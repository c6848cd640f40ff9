import {
  createContext,
  use,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
} from "react";
import { sendMessage } from "../networking/messages";
import { restartConnection } from "../networking/restartConnection";
import { addResumeListener } from "../util/addResumeListener";
import { isPending, Outbox, type OutboxEntry } from "../util/chat/Outbox";
import { readStoredValue, writeStoredValue } from "../util/deviceStorage";
import { showErrorToast, showToast } from "../util/toasts";
import { useServices } from "./ServicesContext";
import { useAccount } from "./SessionContext";

const OutboxContext = createContext<Outbox | null>(null);

/** Keeps the signed-in account's outbox running on every screen. */
export function OutboxProvider({ children }: PropsWithChildren) {
  const { backend } = useServices();
  const storageKey = `outbox:${useAccount().user.id}`;
  const outbox = useMemo(
    () =>
      new Outbox({
        sendMessage: (message) => sendMessage(backend, message),
        readEntries: () => readStoredValue(storageKey),
        writeEntries: (entries) => writeStoredValue(storageKey, entries),
        onStorageError: () => showToast("We couldn't save unsent messages on this phone.", "error"),
      }),
    [backend, storageKey],
  );

  useEffect(() => {
    outbox.start();
    const removeResumeListener = addResumeListener(() => {
      restartConnection(backend).then(() => outbox.flushQueue(), showErrorToast);
    });
    return () => {
      removeResumeListener();
      outbox.stop();
    };
  }, [backend, outbox]);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export function useOutbox(): Outbox {
  const outbox = use(OutboxContext);
  if (outbox === null) throw new Error("useOutbox requires an OutboxProvider");
  return outbox;
}

export function useOutboxEntries(): OutboxEntry[] {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, outbox.getEntries);
}

/** Counts the messages that are still waiting to be sent, which a sign-out would discard. */
export function useUnsentMessageCount(): number {
  return useOutboxEntries().filter(isPending).length;
}
