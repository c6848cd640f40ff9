import { useMutation } from "@tanstack/react-query";
import { useServices } from "../../context/ServicesContext";
import { callFunction } from "../../networking/callFunction";
import { startAuthSession } from "../../networking/signIn";
import { requestAssertion } from "../../util/devicePasskeys";

export function usePasskeySignIn() {
  const { backend } = useServices();
  return useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: async () => {
      const options = await callFunction(backend, "beginPasskeySignIn", {});
      const assertion = await requestAssertion(options);
      const result = await callFunction(backend, "finishPasskeySignIn", assertion);
      await startAuthSession(backend, result);
    },
  });
}
