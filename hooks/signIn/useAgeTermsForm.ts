import { zodResolver } from "@hookform/resolvers/zod";
import { getCalendars } from "expo-localization";
import { useForm } from "react-hook-form";
import { useServices } from "../../context/ServicesContext";
import { ageAndTermsSchema } from "../../domain/contract/accounts";
import { startAuthSession } from "../../networking/signIn";
import { useCallableMutation } from "../useCallable";

/** The server checks the age, so that a wrong clock on the phone decides nothing. */
export function useAgeTermsForm(ticket: string) {
  const { backend } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ageAndTermsSchema),
    defaultValues: { birthDate: "", hasAcceptedTerms: false },
  });
  const creation = useCallableMutation("createAccount", {
    meta: { isErrorShownInline: true },
    onSuccess: (result) => startAuthSession(backend, result),
  });

  const submitForm = handleSubmit((values) =>
    creation.mutate({ ...values, ticket, timeZone: getCalendars()[0].timeZone ?? "UTC" }),
  );

  return {
    control,
    error: creation.error,
    isSubmitting: creation.isPending,
    clearError: creation.reset,
    submitForm: () => void submitForm(),
  };
}
