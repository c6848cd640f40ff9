import { useMutation } from "@tanstack/react-query";
import { useServices } from "../../context/ServicesContext";
import { endAuthSession } from "../../networking/session";

export function useSignOut() {
  const { backend } = useServices();
  return useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: () => endAuthSession(backend),
  });
}
