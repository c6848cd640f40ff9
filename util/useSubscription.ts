import { useCallback, useEffect, useState } from "react";
import type { Subscribe } from "../types/subscription";

interface SubscriptionState<Value> {
  source: Subscribe<Value> | null;
  data: Value | undefined;
  error: Error | null;
}

/**
 * Returns the latest value of the memoized listener `subscribe`, in the shape of a query result.
 * An error keeps the last value, and `refetch` starts the listener again.
 */
export function useSubscription<Value>(subscribe: Subscribe<Value> | null) {
  const emptyState: SubscriptionState<Value> = { source: null, data: undefined, error: null };
  const [state, setState] = useState(emptyState);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(
    () =>
      subscribe?.({
        onValue: (data) => setState({ source: subscribe, data, error: null }),
        onError: (error) =>
          setState(({ source, data }) => ({
            source: subscribe,
            data: source === subscribe ? data : undefined,
            error,
          })),
      }),
    [subscribe, attemptCount],
  );

  const refetch = useCallback(() => {
    setState((previous) => ({ ...previous, error: null }));
    setAttemptCount((count) => count + 1);
  }, []);

  const { data, error } = state.source === subscribe ? state : emptyState;
  return { data, error, refetch };
}
