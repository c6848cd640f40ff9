import { useMutation } from "@tanstack/react-query";
import type { RefreshControlProps } from "react-native";
import { colors } from "../constants/theme";

/** Returns the props of a `RefreshControl` that spins for a pull, but not for a background fetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): RefreshControlProps {
  const refresh = useMutation({ mutationFn: () => refetch() });
  return {
    refreshing: refresh.isPending,
    onRefresh: () => refresh.mutate(),
    tintColor: colors.accent,
    colors: [colors.accent],
  };
}
