import { useState } from "react";
import { useServices } from "../../context/ServicesContext";
import { getErrorCode } from "../../domain/errors";
import { SIGN_IN_CODE_LENGTH } from "../../domain/limits";
import { startAuthSession } from "../../networking/signIn";
import { useCallableMutation } from "../useCallable";

/** Verifies the code sent to `email` as soon as it is complete. A new address gets `onTicket`. */
export function useCodeEntry(email: string, onTicket: (ticket: string) => void) {
  const { backend } = useServices();
  const [code, setCode] = useState("");

  const verifyCodeMutation = useCallableMutation("verifySignInCode", {
    meta: { isErrorShownInline: true },
    onSuccess: (result) =>
      result.status === "signedIn" ? startAuthSession(backend, result) : onTicket(result.ticket),
    onError: (error) => {
      if (getErrorCode(error) === "code_incorrect") setCode("");
    },
  });

  function changeCode(nextCode: string) {
    if (verifyCodeMutation.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH)
      verifyCodeMutation.mutate({ email, code: nextCode });
    else verifyCodeMutation.reset();
  }

  function clearCode() {
    setCode("");
    verifyCodeMutation.reset();
  }

  return {
    code,
    error: verifyCodeMutation.error,
    isComplete: code.length === SIGN_IN_CODE_LENGTH,
    isVerifying: verifyCodeMutation.isPending,
    changeCode,
    clearCode,
    verifyCode: () => verifyCodeMutation.mutate({ email, code }),
  };
}
