import { useEffect } from "react";
import { useAddPasskey } from "../../hooks/passkeys/useAddPasskey";
import { useCallableQuery } from "../../hooks/useCallable";
import { arePasskeysSupported } from "../../util/devicePasskeys";
import ConfirmSheet from "../kit/ConfirmSheet";

interface PasskeyOfferProps {
  onDone: () => void;
}

/** If the passkeys fail to load, the offer stays hidden until they load. */
export default function PasskeyOffer({ onDone }: PasskeyOfferProps) {
  const isSupported = arePasskeysSupported();
  const { data: passkeys } = useCallableQuery("listPasskeys", {}, { enabled: isSupported });
  const addPasskeyMutation = useAddPasskey();
  const isDone = !isSupported || (passkeys !== undefined && passkeys.length > 0);

  useEffect(() => {
    if (isDone) onDone();
  }, [isDone, onDone]);

  if (isDone || passkeys === undefined) return null;
  return (
    <ConfirmSheet
      title="Skip the code next time"
      description="A passkey signs you in with your face, fingerprint or screen lock. It's saved under the name Daylit in your password manager."
      confirmLabel="Add a passkey"
      cancelLabel="Not now"
      isLoading={addPasskeyMutation.isPending}
      error={addPasskeyMutation.error}
      onConfirm={addPasskeyMutation.mutate}
      onClose={onDone}
    />
  );
}
