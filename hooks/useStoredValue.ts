import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { readStoredValue, writeStoredValue } from "../util/deviceStorage";
import { showErrorToast } from "../util/toasts";

/** A value kept on the phone until sign-out. It is null while loading and if nothing is stored. */
export function useStoredValue<Value>(key: string) {
  const queryClient = useQueryClient();
  const { data, isPending } = useQuery({
    queryKey: ["storedValue", key],
    queryFn: () => readStoredValue<Value>(key),
    staleTime: Infinity,
  });

  const storeValue = useCallback(
    (value: Value | null) => {
      queryClient.setQueryData(["storedValue", key], value);
      writeStoredValue(key, value).catch(showErrorToast);
    },
    [queryClient, key],
  );

  return { value: data ?? null, isLoading: isPending, storeValue };
}
