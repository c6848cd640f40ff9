import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { getErrorMessage } from "../../constants/errorMessages";
import { sanctionSearchSchema } from "../../domain/contract/moderation";
import { useCallableMutation } from "../useCallable";

export function useSanctionSearch() {
  const search = useCallableMutation("findSanctions", { meta: { isErrorShownInline: true } });
  const { control, handleSubmit } = useForm({ resolver: zodResolver(sanctionSearchSchema) });
  const { field, fieldState } = useController({ control, name: "email", defaultValue: "" });

  return {
    email: field.value,
    errorMessage: search.error ? getErrorMessage(search.error) : fieldState.error?.message,
    results: search.data,
    isSearching: search.isPending,
    changeEmail: (email: string) => {
      search.reset();
      field.onChange(email);
    },
    submitForm: () => void handleSubmit((values) => search.mutate(values))(),
  };
}
