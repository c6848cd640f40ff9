import {
  focusManager,
  MutationCache,
  QueryClient,
  QueryClientProvider,
} from "@tanstack/react-query";
import { useEffect, useState, type PropsWithChildren } from "react";
import { AppState } from "react-native";
import { showErrorToast } from "../util/toasts";

function createQueryClient(): QueryClient {
  // Connectivity reports are only hints, so every request is attempted.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        if (!mutation.meta?.isErrorShownInline) showErrorToast(error);
      },
    }),
  });
}

/** Holds one account's server data. Give it a `key` per account. */
export function QueryProvider({ children }: PropsWithChildren) {
  const [client] = useState(createQueryClient);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
