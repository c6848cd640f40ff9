import { zodResolver } from "@hookform/resolvers/zod";
import { getCalendars } from "expo-localization";
import { useForm } from "react-hook-form";
import { ERROR_MESSAGES } from "../../constants/errorMessages";
import { useServices } from "../../context/ServicesContext";
import { ageAndTermsSchema } from "../../domain/contract/accounts";
import { getErrorCode } from "../../domain/errors";
import { startAuthSession } from "../../networking/signIn";
import { useCallableMutation } from "../useCallable";

const isUnderageError = (error: unknown) => getErrorCode(error) === "underage";

/** The server checks the age, so that a wrong clock on the phone decides nothing. */
export function useAgeTermsForm(ticket: string) {
  const { backend } = useServices();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(ageAndTermsSchema),
    defaultValues: { birthDate: "", hasAcceptedTerms: false },
  });
  const createAccountMutation = useCallableMutation("createAccount", {
    meta: { isErrorShownInline: true },
    onSuccess: (result) => startAuthSession(backend, result),
    onError: (error) => {
      if (isUnderageError(error)) setError("birthDate", { message: ERROR_MESSAGES.underage });
    },
  });

  const submitForm = handleSubmit((values) =>
    createAccountMutation.mutate({
      ...values,
      ticket,
      timeZone: getCalendars()[0].timeZone ?? "UTC",
    }),
  );

  return {
    control,
    error: isUnderageError(createAccountMutation.error) ? null : createAccountMutation.error,
    isSubmitting: createAccountMutation.isPending,
    submitForm: () => void submitForm(),
  };
}
