import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useServices } from "../../context/ServicesContext";
import { callFunction } from "../../networking/callFunction";
import { requestAttestation } from "../../util/devicePasskeys";
import { showToast } from "../../util/toasts";

export function useAddPasskey() {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: async () => {
      const options = await callFunction(backend, "beginPasskeyRegistration", {});
      const attestation = await requestAttestation(options);
      await callFunction(backend, "finishPasskeyRegistration", attestation);
    },
    onSuccess: async () => {
      await queryClient.invalidateQueries({ queryKey: ["listPasskeys"] });
      showToast("Passkey added.");
    },
  });
}
