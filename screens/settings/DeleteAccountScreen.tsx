import { useState } from "react";
import AppText from "../../components/kit/AppText";
import Button from "../../components/kit/Button";
import ConfirmSheet from "../../components/kit/ConfirmSheet";
import InfoRow from "../../components/kit/InfoRow";
import Screen from "../../components/kit/Screen";
import { useCallableMutation } from "../../hooks/useCallable";
import { showToast } from "../../util/toasts";

export default function DeleteAccountScreen() {
  const [isConfirming, setIsConfirming] = useState(false);
  // The session signs out by itself when it sees the account's new status.
  const deleteAccountMutation = useCallableMutation("deleteAccount", {
    meta: { isErrorShownInline: true },
    onSuccess: () => showToast("Your account has been deleted."),
  });

  return (
    <Screen
      title="Delete account"
      footer={
        <Button variant="danger" label="Delete my account" onPress={() => setIsConfirming(true)} />
      }
    >
      <AppText role="heading" variant="headline" color="accent">
        Before you go
      </AppText>
      <InfoRow
        icon="eye-off-outline"
        title="You disappear at once"
        description="Nobody can see you in either mode, and you're signed out on every device."
      />
      <InfoRow
        icon="trash-outline"
        title="We erase your account"
        description="Your profiles, photos, location, Nudges, blocks, passkeys and e-mail address go for good."
      />
      <InfoRow
        icon="chatbubble-outline"
        title="Current matches keep the chat"
        description="They can read it, but can't reply. Your messages show as from “Deleted user”."
      />
      <InfoRow
        icon="shield-checkmark-outline"
        title="Reports stay"
        description="We keep reports by you or about you, with their evidence. Joining again doesn't clear a ban, a suspension or an open report."
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete your account?"
          description="This can't be undone."
          confirmLabel="Delete for good"
          cancelLabel="Keep my account"
          isDestructive
          isLoading={deleteAccountMutation.isPending}
          error={deleteAccountMutation.error}
          onConfirm={() => deleteAccountMutation.mutate({ isConfirmed: true })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
