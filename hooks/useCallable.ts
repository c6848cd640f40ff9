import {
  useMutation,
  useQuery,
  type UseMutationOptions,
  type UseQueryOptions,
} from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext";
import { useAccount } from "../context/SessionContext";
import type { CallableInput, CallableName, CallableResult } from "../domain/contract";
import { callFunction } from "../networking/callFunction";

/** Reads through the callable `name`. Its query key starts with `name`, for invalidation. */
export function useCallableQuery<Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
  options?: Omit<UseQueryOptions<CallableResult<Name>>, "queryKey" | "queryFn">,
) {
  const { backend } = useServices();
  const { user } = useAccount();
  return useQuery({
    // The profile id keeps one mode's results from showing in the other.
    queryKey: [name, user.activeProfileId, input],
    queryFn: () => callFunction(backend, name, input),
    ...options,
  });
}

/** Writes through the callable `name`. A failure is a toast, unless `meta.isErrorShownInline`. */
export function useCallableMutation<Name extends CallableName>(
  name: Name,
  options?: UseMutationOptions<CallableResult<Name>, Error, CallableInput<Name>>,
) {
  const { backend } = useServices();
  return useMutation({ mutationFn: (input) => callFunction(backend, name, input), ...options });
}
