import type { Clock, PushService } from "../../functions/src/interfaces";
import { appendRecord, readRecords } from "./recordLog";

export interface SentPush {
  userId: string;
  text: string;
  sentAtMs: number;
}

export function createRecordingPushService(logPath: string, clock: Clock): PushService {
  return {
    send(userId, text) {
      appendRecord(logPath, { userId, text, sentAtMs: clock.now() });
      return Promise.resolve();
    },
  };
}

export function readSentPushes(logPath: string): SentPush[] {
  return readRecords(logPath);
}
