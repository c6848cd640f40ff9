import { useMutation } from "@tanstack/react-query";
import { useServices } from "../../context/ServicesContext";
import { endAuthSession } from "../../networking/session";
import { useRemovePushToken } from "../notifications/usePushToken";

/** Removes the push token, then ends the session. After a failed removal, `signOut` skips it. */
export function useSignOut() {
  const { backend } = useServices();
  const endSessionMutation = useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: () => endAuthSession(backend),
  });
  const removeTokenMutation = useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: useRemovePushToken(),
    onSuccess: () => endSessionMutation.mutate(),
  });

  return {
    error: endSessionMutation.error,
    hasTokenRemovalFailed: removeTokenMutation.isError,
    isSigningOut: removeTokenMutation.isPending || endSessionMutation.isPending,
    signOut: () =>
      removeTokenMutation.isError ? endSessionMutation.mutate() : removeTokenMutation.mutate(),
  };
}
