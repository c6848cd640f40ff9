import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "../../context/ServicesContext";

const QUERY_KEY = ["pushPermission"];

/** The system's permission, read again whenever the app returns to the foreground. */
export function usePushPermission() {
  const { pushService } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: () => pushService.getPermission() });
  const request = useMutation({
    mutationFn: () => pushService.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
  });
  return { permission: query.data, isLoading: query.isPending, request };
}
