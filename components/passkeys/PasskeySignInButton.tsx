import { getErrorMessage } from "../../constants/errorMessages";
import { usePasskeySignIn } from "../../hooks/passkeys/usePasskeySignIn";
import { arePasskeysSupported } from "../../util/devicePasskeys";
import Button from "../kit/Button";
import Notice from "../kit/Notice";

export default function PasskeySignInButton() {
  const { error, isPending, mutate: signIn } = usePasskeySignIn();

  if (!arePasskeysSupported()) return null;
  return (
    <>
      {error && <Notice tone="danger">{getErrorMessage(error)}</Notice>}
      <Button
        variant="secondary"
        icon="finger-print"
        label={error ? "Try the passkey again" : "Sign in with a passkey"}
        isLoading={isPending}
        onPress={signIn}
      />
    </>
  );
}
