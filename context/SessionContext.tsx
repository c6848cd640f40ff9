import { createContext, use, useEffect, useMemo, type PropsWithChildren } from "react";
import type { ProfileDocument } from "../domain/documents/profile";
import { endAuthSession, watchAccount, watchUserId, type Account } from "../networking/session";
import { clearStoredValues } from "../util/deviceStorage";
import { clearPhotoCache } from "../util/photos/clearPhotoCache";
import { showErrorToast } from "../util/toasts";
import { useSubscription } from "../util/useSubscription";
import { useServices } from "./ServicesContext";

export type Session =
  | { status: "loading" }
  | { status: "signedOut" }
  | { status: "failed"; error: Error; retry: () => void }
  | ({ status: "signedIn" } & Account);

export const SessionContext = createContext<Session>({ status: "loading" });

export function SessionProvider({ children }: PropsWithChildren) {
  const { backend } = useServices();
  const { data: userId } = useSubscription(useMemo(() => watchUserId(backend), [backend]));
  const {
    data: account,
    error,
    refetch,
  } = useSubscription(
    useMemo(() => (userId ? watchAccount(backend, userId) : null), [backend, userId]),
  );

  const isAccountDeleted = account === null;
  useEffect(() => {
    if (isAccountDeleted) endAuthSession(backend).catch(showErrorToast);
  }, [backend, isAccountDeleted]);

  // However the session ended, nothing of the account stays on the phone.
  useEffect(() => {
    if (userId !== null) return;
    clearPhotoCache();
    clearStoredValues().catch(showErrorToast);
  }, [userId]);

  const session = useMemo((): Session => {
    if (userId === null) return { status: "signedOut" };
    if (error && account !== null) return { status: "failed", error, retry: refetch };
    return account ? { status: "signedIn", ...account } : { status: "loading" };
  }, [userId, account, error, refetch]);

  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  return use(SessionContext);
}

export function useAccount(): Account {
  const session = useSession();
  if (session.status !== "signedIn") {
    throw new Error(`useAccount requires status "signedIn", got "${session.status}"`);
  }
  return session;
}

export function useActiveProfile(): ProfileDocument {
  const { profile } = useAccount();
  if (profile === null) throw new Error("useActiveProfile requires an activeProfileId");
  return profile;
}
