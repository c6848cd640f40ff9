import * as z from "zod";
import { defineCallable } from "./defineCallable";
import { idSchema, matchIdSchema } from "./fields";

/** The part of an `RTCConfiguration` that the server decides. */
export interface IceConfiguration {
  iceServers: { urls: string[]; username: string; credential: string }[];
  iceTransportPolicy: "relay" | "all";
}

export interface JoinedCall {
  callId: string;
  iceConfiguration: IceConfiguration;
}

const callReferenceSchema = z.object({ matchId: matchIdSchema, callId: idSchema });

export type CallReference = z.output<typeof callReferenceSchema>;

export const callsContract = {
  startCall: defineCallable(
    "member",
    z.object({ matchId: matchIdSchema }),
  ).withResult<JoinedCall>(),
  acceptCall: defineCallable("member", callReferenceSchema).withResult<JoinedCall>(),
  declineCall: defineCallable("account", callReferenceSchema).withResult<void>(),
  renewCall: defineCallable("member", callReferenceSchema).withResult<void>(),
  endCall: defineCallable("account", callReferenceSchema).withResult<void>(),
};
