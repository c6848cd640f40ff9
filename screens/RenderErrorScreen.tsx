import type { FallbackProps } from "react-error-boundary";
import ErrorState from "../components/kit/ErrorState";
import Screen from "../components/kit/Screen";

/** Replaces the app after an exception in a render. A retry reopens it with its stored data. */
export default function RenderErrorScreen({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
}
