import { SIGN_IN_CODE_LENGTH } from "../../domain/limits";
import type { Clock, Mail, Mailer } from "../../functions/src/interfaces";
import { appendRecord, readRecords } from "./recordLog";

const SIGN_IN_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface SentMail extends Mail {
  sentAtMs: number;
}

export function createRecordingMailer(logPath: string, clock: Clock): Mailer {
  return {
    send(mail) {
      appendRecord(logPath, { ...mail, sentAtMs: clock.now() });
      return Promise.resolve();
    },
  };
}

export function readSentMail(logPath: string): SentMail[] {
  return readRecords(logPath);
}

export function findSignInCode(mail: Pick<Mail, "text">): string | undefined {
  return SIGN_IN_CODE_PATTERN.exec(mail.text)?.[0];
}
