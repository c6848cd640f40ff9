import {
  createContext,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from "react";
import { createCallServer } from "../networking/calls";
import { createCallController, type CallController } from "../util/calls/callController";
import { requestCallPermissions } from "../util/calls/callPermissions";
import type { CallState } from "../util/calls/callState";
import { showErrorToast } from "../util/toasts";
import { useServices } from "./ServicesContext";
import { useAccount } from "./SessionContext";

const CallContext = createContext<CallController | null>(null);

export function CallProvider({ children }: PropsWithChildren) {
  const { backend, callTransport } = useServices();
  const { liveCall, activeProfileId } = useAccount().user;
  const [controller] = useState(() =>
    createCallController({
      server: createCallServer(backend),
      transport: callTransport,
      requestPermissions: requestCallPermissions,
      onError: showErrorToast,
    }),
  );

  // Each snapshot of the user has a new `liveCall` object, so the effect depends on its fields.
  const { matchId, callId } = liveCall ?? {};
  useEffect(() => {
    if (!matchId || !callId || !activeProfileId) return;
    return controller.watchLiveCall({ matchId, callId }, activeProfileId);
  }, [controller, matchId, callId, activeProfileId]);

  return <CallContext value={controller}>{children}</CallContext>;
}

export function useCallController(): CallController {
  const controller = use(CallContext);
  if (controller === null) throw new Error("useCallController requires a CallProvider");
  return controller;
}

export function useCallState(): CallState {
  const { subscribe, getState } = useCallController();
  return useSyncExternalStore(subscribe, getState);
}
