import { useMutation } from "@tanstack/react-query";
import { useServices } from "../../context/ServicesContext";
import { endAuthSession } from "../../networking/session";
import { useRemovePushToken } from "../notifications/usePushToken";

/** Removes the push token, then ends the session. After a failed removal, `signOut` skips it. */
export function useSignOut() {
  const { backend } = useServices();
  const sessionEnd = useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: () => endAuthSession(backend),
  });
  const tokenRemoval = useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: useRemovePushToken(),
    onSuccess: () => sessionEnd.mutate(),
  });

  return {
    error: sessionEnd.error,
    hasTokenRemovalFailed: tokenRemoval.isError,
    isSigningOut: tokenRemoval.isPending || sessionEnd.isPending,
    signOut: () => (tokenRemoval.isError ? sessionEnd.mutate() : tokenRemoval.mutate()),
  };
}
