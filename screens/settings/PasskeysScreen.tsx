import Button from "../../components/kit/Button";
import EmptyState from "../../components/kit/EmptyState";
import Notice from "../../components/kit/Notice";
import QueryView from "../../components/kit/QueryView";
import Screen from "../../components/kit/Screen";
import Section from "../../components/kit/Section";
import PasskeyRow from "../../components/passkeys/PasskeyRow";
import { ERROR_MESSAGES, getErrorMessage } from "../../constants/errorMessages";
import { useAddPasskey } from "../../hooks/passkeys/useAddPasskey";
import { useCallableQuery } from "../../hooks/useCallable";
import { arePasskeysSupported } from "../../util/devicePasskeys";

function AddPasskeyButton() {
  const { error, isPending, mutate: addPasskey } = useAddPasskey();

  if (!arePasskeysSupported()) return <Notice>{ERROR_MESSAGES.passkey_unsupported}</Notice>;
  return (
    <>
      {error && <Notice tone="danger">{getErrorMessage(error)}</Notice>}
      <Button icon="add" label="Add a passkey" isLoading={isPending} onPress={addPasskey} />
    </>
  );
}

export default function PasskeysScreen() {
  const query = useCallableQuery("listPasskeys", {});
  return (
    <Screen title="Passkeys" footer={query.data && <AddPasskeyButton />}>
      <QueryView query={query}>
        {(passkeys) =>
          passkeys.length === 0 ? (
            <EmptyState
              icon="finger-print"
              title="No passkeys yet"
              description="A passkey signs you in with your face, fingerprint or screen lock, with no code to wait for."
            />
          ) : (
            <Section title="Your passkeys">
              {passkeys.map((passkey) => (
                <PasskeyRow key={passkey.id} passkey={passkey} />
              ))}
            </Section>
          )
        }
      </QueryView>
    </Screen>
  );
}
