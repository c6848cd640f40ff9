import AppText from "../../components/kit/AppText";
import Button from "../../components/kit/Button";
import Notice from "../../components/kit/Notice";
import Screen from "../../components/kit/Screen";
import CodeField from "../../components/signIn/CodeField";
import ResendCodeButton from "../../components/signIn/ResendCodeButton";
import { getErrorMessage } from "../../constants/errorMessages";
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from "../../domain/limits";
import { useCodeEntry } from "../../hooks/signIn/useCodeEntry";
import type { ScreenProps } from "../../types/navigation";

export default function CodeEntryScreen({ navigation, route }: ScreenProps<"CodeEntry">) {
  const { email } = route.params;
  const entry = useCodeEntry(email, (ticket) => navigation.replace("AgeTerms", { ticket }));

  return (
    <Screen
      title="Sign in"
      footer={
        <Button
          label="Continue"
          isDisabled={!entry.isComplete}
          isLoading={entry.isVerifying}
          onPress={entry.verifyCode}
        />
      }
    >
      <AppText role="heading" variant="headline" color="accent">
        Check your e-mail
      </AppText>
      <AppText color="muted">
        We sent a {SIGN_IN_CODE_LENGTH}-digit code to <AppText variant="bodyBold">{email}</AppText>
      </AppText>
      <CodeField
        value={entry.code}
        error={entry.error ? getErrorMessage(entry.error) : undefined}
        onChange={entry.changeCode}
      />
      <ResendCodeButton email={email} onSent={entry.clearCode} />
      <Notice icon="mail-unread-outline">
        A code works for {SIGN_IN_CODE_TTL_MINUTES} minutes. Nothing yet? Look in your spam folder,
        or go back and check the address.
      </Notice>
    </Screen>
  );
}
