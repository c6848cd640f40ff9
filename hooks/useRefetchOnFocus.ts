import { useFocusEffect } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import type { CallableName } from "../domain/contract";

/** Refetches the callable `name` in the background whenever the screen gains focus. */
export function useRefetchOnFocus(name: CallableName): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey: [name] }, { cancelRefetch: false });
    }, [queryClient, name]),
  );
}
