import { useCallback } from "react";
import { useStoredValue } from "../hooks/useStoredValue";
import NotificationPrompt from "./notifications/NotificationPrompt";
import PasskeyOffer from "./passkeys/PasskeyOffer";

type PromptStep = "notifications" | "passkey" | "done";

/** Shows each one-time offer in turn after a sign-in on this phone. */
export default function FirstRunPrompts() {
  const { value, isLoading, storeValue } = useStoredValue<PromptStep>("promptStep");
  const showPasskeyOffer = useCallback(() => storeValue("passkey"), [storeValue]);
  const finishPrompts = useCallback(() => storeValue("done"), [storeValue]);
  const step = value ?? "notifications";

  if (isLoading || step === "done") return null;
  if (step === "notifications") return <NotificationPrompt onDone={showPasskeyOffer} />;
  return <PasskeyOffer onDone={finishPrompts} />;
}
