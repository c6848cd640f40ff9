import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { getErrorMessage } from "../../constants/errorMessages";
import { authContract } from "../../domain/contract/auth";
import { getErrorCode } from "../../domain/errors";
import { showErrorToast } from "../../util/toasts";
import { useCallableMutation } from "../useCallable";

/** Sends a sign-in code, then calls `onCodeSent` with the normalized address. */
export function useEmailForm(onCodeSent: (email: string) => void) {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(authContract.sendSignInCode.input),
    defaultValues: { email: "" },
  });
  const { field, fieldState } = useController({ control, name: "email" });
  const sendCodeMutation = useCallableMutation("sendSignInCode", {
    meta: { isErrorShownInline: true },
    onSuccess: (_result, { email }) => onCodeSent(email),
    onError: (error, { email }) => {
      if (getErrorCode(error) === "too_many_codes") {
        // The latest code can still be valid, even if someone else requested it.
        showErrorToast(error);
        onCodeSent(email);
      } else {
        setError("email", { message: getErrorMessage(error) });
      }
    },
  });

  function submitForm() {
    // The keyboard's return key stays enabled while the button is loading.
    if (!sendCodeMutation.isPending)
      void handleSubmit((values) => sendCodeMutation.mutate(values))();
  }

  return {
    email: field.value,
    errorMessage: fieldState.error?.message,
    isSending: sendCodeMutation.isPending,
    changeEmail: field.onChange,
    submitForm,
  };
}
