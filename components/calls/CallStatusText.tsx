import { SECOND_MS } from "../../domain/time";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import type { CallPhase } from "../../util/calls/callState";
import { formatCallDuration } from "../../util/calls/formatCallDuration";
import AppText from "../kit/AppText";

const STATUS_TEXTS: Record<Exclude<CallPhase["status"], "connected">, string> = {
  incoming: "Incoming video call",
  authorizing: "Getting ready…",
  joining: "Getting ready…",
  outgoing: "Calling…",
  connecting: "Connecting…",
  reconnecting: "Reconnecting…",
};

function CallTimer({ connectedAtMs }: { connectedAtMs: number }) {
  const nowMs = useCurrentTime(SECOND_MS);
  return (
    <AppText role="timer" color="page" style={{ fontVariant: ["tabular-nums"] }}>
      {formatCallDuration(nowMs - connectedAtMs)}
    </AppText>
  );
}

export default function CallStatusText({ call }: { call: CallPhase }) {
  if (call.status === "connected") return <CallTimer connectedAtMs={call.connectedAtMs} />;
  return (
    <AppText role="status" aria-live="polite" color="page">
      {STATUS_TEXTS[call.status]}
    </AppText>
  );
}
