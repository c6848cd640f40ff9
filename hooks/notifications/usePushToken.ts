import { useQuery } from "@tanstack/react-query";
import { useServices, type Services } from "../../context/ServicesContext";
import { HOUR_MS } from "../../domain/time";
import { callFunction } from "../../networking/callFunction";
import { DEVICE_PLATFORM } from "../../util/devicePlatform";
import { readStoredValue, writeStoredValue } from "../../util/deviceStorage";
import { usePushPermission } from "./usePushPermission";

const TOKEN_KEY = "registeredPushToken";
const REGISTRATION_RETRY_COUNT = 3;

async function registerPushToken({ backend, pushService }: Services): Promise<string> {
  const token = await pushService.register();
  // Stored first, so that sign-out also removes a token whose acknowledgement was lost.
  await writeStoredValue(TOKEN_KEY, token);
  await callFunction(backend, "registerPushToken", { token, platform: DEVICE_PLATFORM });
  return token;
}

async function removePushToken({ backend, pushService }: Services): Promise<void> {
  const token = await readStoredValue<string>(TOKEN_KEY);
  if (token === null) return;
  const [serverResult, deviceResult] = await Promise.allSettled([
    callFunction(backend, "removePushToken", { token }),
    pushService.unregister(),
  ]);
  // Either step alone stops the pushes.
  if (serverResult.status === "rejected" && deviceResult.status === "rejected") {
    throw serverResult.reason;
  }
}

/** Registers this device once it has permission, and again over time because tokens rotate. */
export function usePushTokenRegistration(): void {
  const services = useServices();
  const { permission } = usePushPermission();
  useQuery({
    queryKey: ["registerPushToken"],
    queryFn: () => registerPushToken(services),
    enabled: permission === "granted",
    staleTime: HOUR_MS,
    retry: REGISTRATION_RETRY_COUNT,
  });
}

/** Returns the function to await before signing out. It rejects if pushes could still arrive. */
export function useRemovePushToken(): () => Promise<void> {
  const services = useServices();
  return () => removePushToken(services);
}
