import { useState } from "react";
import Button from "../components/kit/Button";
import ErrorState from "../components/kit/ErrorState";
import Notice from "../components/kit/Notice";
import Screen from "../components/kit/Screen";
import { useSignOut } from "../hooks/settings/useSignOut";

interface SessionErrorScreenProps {
  error: Error;
  onRetry: () => void;
}

export default function SessionErrorScreen({ error, onRetry }: SessionErrorScreenProps) {
  const { signOut, isSigningOut, hasTokenRemovalFailed } = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen>
      <ErrorState error={error} onRetry={onRetry}>
        {isConfirming ? (
          <>
            <Notice tone="waiting">
              {hasTokenRemovalFailed
                ? "We couldn't turn off notifications, so some may still reach this phone."
                : "Signing out deletes any messages that haven't been sent."}
            </Notice>
            <Button
              label="Sign out anyway"
              variant="dangerOutline"
              isLoading={isSigningOut}
              onPress={signOut}
            />
          </>
        ) : (
          <Button label="Sign out" variant="text" onPress={() => setIsConfirming(true)} />
        )}
      </ErrorState>
    </Screen>
  );
}
