import type { PushText } from "../../domain/notifications";
import type { PhotoCheckResult } from "../../domain/photoFindings";

export interface PhotoChecker {
  /** Scores the original stored at `path` in the `MediaStore`. Rejects if it is unreachable. */
  check(path: string): Promise<PhotoCheckResult>;
}

export interface MediaStore {
  put(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns a private URL that expires within `MEDIA_URL_TTL_MINUTES`. */
  getUrl(path: string): Promise<string>;
  /** Succeeds if `path` does not exist. */
  delete(path: string): Promise<void>;
}

/** The server's half of `PushService`. The device's half is in `types/pushService.ts`. */
export interface PushService {
  send(userId: string, text: PushText): Promise<void>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface Clock {
  /** Returns the current time in epoch milliseconds. */
  now(): number;
}

export interface ServerSettings {
  /** The HMAC key of `computeKeyedHash`. */
  hashKey: string;
  passkeys: { relyingPartyId: string; origins: string[] };
  /** The TURN relay for calls. Null allows direct connections, which reveal IP addresses. */
  relay: { urls: string[]; secret: string } | null;
}

/** What an entry point hands to `createFunctions`. */
export interface ServerAdapters {
  photoChecker: PhotoChecker;
  mediaStore: MediaStore;
  pushService: PushService;
  mailer: Mailer;
  clock: Clock;
  settings: ServerSettings;
}
