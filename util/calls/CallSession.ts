import type { JoinedCall } from "../../domain/contract/calls";
import type { CallDocument } from "../../domain/documents/call";
import { getErrorCode } from "../../domain/errors";
import type { CallDependencies } from "../../types/calls";
import type { CallMedia, ConnectionEvent } from "../../types/callTransport";
import { CallScope } from "./CallScope";
import {
  getFailureEnding,
  getRemoteEnding,
  IDLE_STATE,
  PHASE_TIMEOUTS,
  type CallEnding,
  type CallPhase,
  type CallState,
} from "./callState";
import { connectMedia } from "./connectMedia";
import { createMediaControls, type MediaControls } from "./mediaControls";

interface CallSessionOptions extends CallDependencies {
  matchId: string;
  profileId: string;
  onState: (state: CallState) => void;
}

/** The state machine of one call on this device. Every exit goes through `finishCall`. */
export class CallSession {
  /** Null until the call rings or the server has created it. */
  callId: string | null = null;
  /** Null unless the camera and microphone are open. */
  controls: MediaControls | null = null;

  private readonly scope = new CallScope();
  private phase: CallPhase = { status: "authorizing" };
  private phaseTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: CallSessionOptions) {}

  startCall(): void {
    const { server, matchId } = this.options;
    void this.joinCall(() => server.startCall(matchId));
  }

  receiveCall(callId: string): void {
    this.callId = callId;
    this.enterPhase({ status: "incoming" });
  }

  acceptCall(): void {
    const { server, matchId } = this.options;
    const { callId, phase } = this;
    if (callId === null || phase.status !== "incoming") return;
    void this.joinCall(() => server.acceptCall({ matchId, callId }));
  }

  leaveCall(): void {
    const { server, matchId, onError } = this.options;
    const { callId, phase } = this;
    const isUnaccepted = ["incoming", "authorizing", "joining"].includes(phase.status);
    if (callId !== null && isUnaccepted) server.declineCall({ matchId, callId }).catch(onError);
    this.finishCall(null);
  }

  handleRemoteEnd(): void {
    this.finishCall(getRemoteEnding(this.phase));
  }

  private async joinCall(sendRequest: () => Promise<JoinedCall>): Promise<void> {
    const media = await this.openMedia().catch(() =>
      this.finishCall({ reason: "mediaUnavailable" }),
    );
    if (!media) return;
    await sendRequest().then(
      (joinedCall) => this.watchCall(media, joinedCall),
      (error) => this.finishCall({ reason: "requestFailed", errorCode: getErrorCode(error) }),
    );
  }

  /** Resolves with null if the call finishes first. */
  private async openMedia(): Promise<CallMedia | null> {
    this.enterPhase({ status: "authorizing" });
    const permissions = await this.options.requestPermissions();
    if (permissions.length > 0) this.finishCall({ reason: "permissionDenied", permissions });
    if (this.scope.isClosed) return null;

    this.enterPhase({ status: "joining" });
    const media = await this.options.transport.openMedia();
    this.scope.addCleanup(media.releaseMedia);
    if (this.scope.isClosed) return null;

    this.controls = createMediaControls(media, () => this.emitState());
    this.emitState();
    return media;
  }

  private watchCall(media: CallMedia, { callId, iceConfiguration }: JoinedCall): void {
    const { server, matchId, profileId } = this.options;
    const reference = { matchId, callId };
    const onEvent = (event: ConnectionEvent) => this.handleConnectionEvent(event);
    const onError = (error: unknown) => this.handleServerError(error);
    const onValue = (call: CallDocument | null) => {
      if (!call || call.endedAt) return this.handleRemoteEnd();
      if (this.phase.status !== "joining" && this.phase.status !== "outgoing") return;
      if (call.state === "ringing") return this.enterPhase({ status: "outgoing" });
      this.enterPhase({ status: "connecting" });
      this.scope.addCleanup(
        connectMedia({ server, media, call, profileId, iceConfiguration, onEvent, onError }),
      );
    };

    this.callId = callId;
    // If this request is lost, the other side's timeout or the server's deadline ends the call.
    this.scope.addCleanup(() => void server.endCall(reference).catch(onError));
    this.scope.addCleanup(server.watchCall(reference)({ onValue, onError }));
  }

  private handleConnectionEvent(event: ConnectionEvent): void {
    const { phase } = this;
    if (event.type === "failed") {
      this.finishCall(getFailureEnding(phase));
    } else if (event.type === "connected") {
      const connectedAtMs = "connectedAtMs" in phase ? phase.connectedAtMs : Date.now();
      this.enterPhase({ status: "connected", remoteStream: event.remoteStream, connectedAtMs });
    } else if (phase.status === "connected") {
      this.enterPhase({ ...phase, status: "reconnecting" });
    }
  }

  /** A refusal means that the call or its match is gone. An outage is left to the timeouts. */
  private handleServerError(error: unknown): void {
    const errorCode = getErrorCode(error);
    if (errorCode !== "unreachable" && errorCode !== "internal") this.handleRemoteEnd();
  }

  private enterPhase(phase: CallPhase): void {
    if (this.scope.isClosed) return;
    if (phase.status !== this.phase.status) this.restartPhaseTimer(phase);
    this.phase = phase;
    this.emitState();
  }

  private restartPhaseTimer({ status }: CallPhase): void {
    const timeout = PHASE_TIMEOUTS[status];
    clearTimeout(this.phaseTimer);
    if (!timeout) return;
    this.phaseTimer = setTimeout(() => this.finishCall(timeout.ending), timeout.durationMs);
  }

  private emitState(): void {
    if (this.scope.isClosed) return;
    const { matchId, onState } = this.options;
    onState({ ...this.phase, matchId, selfView: this.controls?.getSelfView() ?? null });
  }

  private finishCall(ending: CallEnding | null): void {
    if (this.scope.isClosed) return;
    const { matchId, onState } = this.options;
    clearTimeout(this.phaseTimer);
    this.controls = null;
    this.scope.releaseResources();
    onState(ending ? { status: "ended", matchId, ending } : IDLE_STATE);
  }
}
