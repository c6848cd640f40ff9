import { Controller } from "react-hook-form";
import AppText from "../../components/kit/AppText";
import Button from "../../components/kit/Button";
import Notice from "../../components/kit/Notice";
import Screen from "../../components/kit/Screen";
import OnboardingProgress from "../../components/onboarding/OnboardingProgress";
import AgePreview from "../../components/signIn/AgePreview";
import BirthDateField from "../../components/signIn/BirthDateField";
import TermsField from "../../components/signIn/TermsField";
import { getErrorMessage } from "../../constants/errorMessages";
import { getErrorCode } from "../../domain/errors";
import { useAgeTermsForm } from "../../hooks/signIn/useAgeTermsForm";
import type { ScreenProps } from "../../types/navigation";

export default function AgeTermsScreen({ navigation, route }: ScreenProps<"AgeTerms">) {
  const { control, error, isSubmitting, submitForm } = useAgeTermsForm(route.params.ticket);

  const footer = (
    <>
      {error && <Notice tone="danger">{getErrorMessage(error)}</Notice>}
      {getErrorCode(error) === "ticket_expired" ? (
        <Button label="Get a new code" onPress={() => navigation.popTo("Welcome")} />
      ) : (
        <Button label="Create my account" isLoading={isSubmitting} onPress={submitForm} />
      )}
    </>
  );

  return (
    <Screen title="Your age" footer={footer}>
      <OnboardingProgress step="age" />
      <AppText role="heading" variant="headline" color="accent">
        When were you born?
      </AppText>
      <AppText color="muted">
        People see your age, never your birthday. You can&apos;t change it later.
      </AppText>
      <Controller
        control={control}
        name="birthDate"
        render={({ field, fieldState }) => (
          <>
            <BirthDateField
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
            <AgePreview birthDate={field.value} />
          </>
        )}
      />
      <Controller
        control={control}
        name="hasAcceptedTerms"
        render={({ field, fieldState }) => (
          <TermsField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </Screen>
  );
}
