import type { PropsWithChildren } from "react";
import { getErrorMessage } from "../../constants/errorMessages";
import { getErrorCode } from "../../domain/errors";
import Button from "./Button";
import EmptyState from "./EmptyState";

interface ErrorStateProps extends PropsWithChildren {
  error: unknown;
  onRetry: () => unknown;
}

export default function ErrorState({ error, onRetry, children }: ErrorStateProps) {
  const isOffline = getErrorCode(error) === "unreachable";
  return (
    <EmptyState
      icon={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
      title={isOffline ? "No connection" : "That didn't load"}
      description={getErrorMessage(error)}
    >
      <Button label="Try again" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
